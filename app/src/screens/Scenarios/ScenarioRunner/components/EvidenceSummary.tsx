import type { TakenStep } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { AppText, Column } from '../../../../components/atoms';
import { InsetPanel } from '../../../../components/molecules';

/** Repeats the findings inside a sheet, which covers their cards. */
export function EvidenceSummary({ steps }: { steps: TakenStep[] }): ReactElement | null {
  if (steps.length === 0) return null;
  return (
    <InsetPanel title="Evidence so far">
      <Column gap={10}>
        {steps.map(({ testId, label, finding }, index) => (
          <Column key={testId} gap={2}>
            <AppText variant="captionStrong">{`${index + 1}. ${label}`}</AppText>
            <AppText variant="caption" color="body">
              {finding}
            </AppText>
          </Column>
        ))}
      </Column>
    </InsetPanel>
  );
}
