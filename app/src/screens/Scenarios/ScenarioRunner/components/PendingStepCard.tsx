import { MAX_JUSTIFICATION_LENGTH } from '@droplight/core/rules/scenarioRuns';
import { countCharacters } from '@droplight/core/rules/text';
import type { ReactElement } from 'react';
import { Card } from '../../../../components/atoms';
import { TextField } from '../../../../components/molecules';
import { createThemedStyles } from '../../../../theme';
import { StepHeading } from '../../components/StepHeading';
import type { PendingStep } from '../hooks/usePendingStep';

export function PendingStepCard({
  index,
  step,
}: {
  index: number;
  step: PendingStep;
}): ReactElement {
  const styles = useStyles();
  const counter = `${countCharacters(step.justification)} of ${MAX_JUSTIFICATION_LENGTH} characters`;
  return (
    <Card style={styles.card}>
      <StepHeading index={index} test={step.test} tone="strong" />
      <TextField
        label="Why this test?"
        placeholder="What does it check, and what would the result tell you?"
        multiline
        value={step.justification}
        onChangeText={step.setJustification}
        hint={counter}
        error={step.isTooLong ? `Too long: ${counter}.` : null}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { borderWidth: 1.5, borderColor: colors.accent, backgroundColor: tones.selected.tint },
}));
