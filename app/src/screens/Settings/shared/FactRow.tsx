import type { ReactElement } from 'react';
import { AppText, Column, IconTile, Row, type IconName } from '../../../components/atoms';
import type { ToneName } from '../../../theme';

interface FactRowProps {
  icon: IconName;
  tone?: ToneName;
  title: string;
  detail: string;
}

/** A read-only counterpart of `MenuRow`. */
export function FactRow({ icon, tone = 'neutral', title, detail }: FactRowProps): ReactElement {
  return (
    <Row gap={12} align="flex-start">
      <IconTile icon={icon} tone={tone} size={40} />
      <Column isFlexible gap={2}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{detail}</AppText>
      </Column>
    </Row>
  );
}
