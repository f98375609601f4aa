import type { ScenarioRun } from '@droplight/core/contract/scenarios';
import { GRADING_TIMEOUT_MS, sumShopMinutes } from '@droplight/core/rules/scenarioRuns';
import { formatCount } from '@droplight/core/rules/text';
import { SECOND_MS } from '@droplight/core/rules/time';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { AppText, Card, Column, IconTile } from '../../../../components/atoms';
import { InsetPanel, MessageStrip } from '../../../../components/molecules';
import { useInk } from '../../../../theme';

const STATUS_TEXTS = {
  grading: {
    title: 'Grading your work',
    message: `This takes ${GRADING_TIMEOUT_MS / SECOND_MS} seconds at most. You can leave, and the grade will be in Past runs.`,
  },
  grade_failed: {
    title: "Grading didn't finish",
    message: "Your work is saved. Trying again doesn't use a free case.",
  },
};

interface UngradedRunViewProps {
  run: ScenarioRun & { status: keyof typeof STATUS_TEXTS };
  isUnreachable: boolean;
}

export function UngradedRunView({ run, isUnreachable }: UngradedRunViewProps): ReactElement {
  const spinnerColor = useInk('accent');
  const { title, message } = STATUS_TEXTS[run.status];
  const isGrading = run.status === 'grading';
  const shopMinutes = sumShopMinutes(run.stepsTaken);

  return (
    <Card padding={20} gap={20}>
      <Column aria-live="polite" align="center" gap={10}>
        {isGrading ? (
          <ActivityIndicator
            accessible
            accessibilityLabel="Grading"
            size="large"
            color={spinnerColor}
          />
        ) : (
          <IconTile icon="alert" tone="warning" size={64} isRound />
        )}
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText align="center">{message}</AppText>
      </Column>
      {isGrading && isUnreachable && (
        <MessageStrip
          tone="warning"
          icon="offline"
          message="Your grade will show as soon as you have a signal."
        />
      )}
      <InsetPanel title="Your diagnosis">
        <AppText variant="heading">{run.chosenCause}</AppText>
        <AppText variant="caption">
          {`${formatCount(run.stepsTaken.length, 'test')} · ${formatCount(shopMinutes, 'shop minute')}`}
        </AppText>
      </InsetPanel>
    </Card>
  );
}
