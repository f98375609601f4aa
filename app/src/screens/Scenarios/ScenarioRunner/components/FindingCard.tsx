import type { TakenStep } from '@droplight/core/contract/scenarios';
import { quoteText } from '@droplight/core/rules/gradeWording';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../../../../components/atoms';
import { InsetPanel } from '../../../../components/molecules';
import { FigureView } from '../../../../components/organisms';
import { StepHeading } from '../../components/StepHeading';

export const FindingCard = memo(function FindingCard({
  index,
  step,
}: {
  index: number;
  step: TakenStep;
}): ReactElement {
  return (
    <Card role="article" aria-label={`Step ${index + 1}`}>
      <StepHeading index={index} test={step} tone="primary" />
      {step.justification !== '' && (
        <AppText variant="caption">{`Your reason: ${quoteText(step.justification)}`}</AppText>
      )}
      <InsetPanel title="Finding">
        <AppText variant="option">{step.finding}</AppText>
      </InsetPanel>
      {step.figure && (
        <View style={styles.figure}>
          <FigureView figure={step.figure} />
        </View>
      )}
    </Card>
  );
});

// The figure ends in a button whose touch target already provides bottom padding.
const styles = StyleSheet.create({ figure: { marginBottom: -10 } });
