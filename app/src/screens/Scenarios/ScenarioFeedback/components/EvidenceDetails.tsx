import type { Evidence } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { AppText } from '../../../../components/atoms';
import { InsetPanel } from '../../../../components/molecules';

/** Omits the finding of a test that the learner ran, because its step card already shows it. */
export function EvidenceDetails({ evidence }: { evidence: Evidence }): ReactElement {
  const { stepIndex, testLabel, finding, interpretation } = evidence;
  const wasRun = stepIndex !== null;
  return (
    <InsetPanel
      title={wasRun ? `Your step ${stepIndex + 1}` : "A test you didn't run"}
      titleColor={wasRun ? 'success' : 'muted'}
    >
      <AppText variant="captionStrong">{testLabel}</AppText>
      {!wasRun && <AppText>{finding}</AppText>}
      <AppText variant={wasRun ? 'body' : 'option'}>{interpretation}</AppText>
    </InsetPanel>
  );
}
