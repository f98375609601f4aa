import type { Confirmation } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { Card } from '../../../../components/atoms';
import { FigureView } from '../../../../components/organisms';
import { EvidenceDetails } from './EvidenceDetails';

export function ConfirmationCard({ confirmation }: { confirmation: Confirmation }): ReactElement {
  return (
    <Card gap={4}>
      {confirmation.figure && <FigureView figure={confirmation.figure} />}
      <EvidenceDetails evidence={confirmation} />
    </Card>
  );
}
