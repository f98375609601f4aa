import type { GradedRun, RivalDebrief } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Row, Tag } from '../../../../components/atoms';
import { DividedCard } from '../../components/DividedCard';

function OutcomeTag({ rival, isProved }: { rival: RivalDebrief; isProved: boolean }): ReactElement {
  if (rival.stepIndex !== null) {
    return <Tag label={`Ruled out at step ${rival.stepIndex + 1}`} tone="success" icon="check" />;
  }
  return isProved ? (
    <Tag label="Ruled out by your proof" icon="check" />
  ) : (
    <Tag label="Left open" tone="warning" />
  );
}

export function RivalList({ run }: { run: GradedRun }): ReactElement {
  const isProved = run.debrief.steps.some(({ isProof }) => isProof);
  return (
    <DividedCard>
      {run.debrief.rivals.map((rival) => (
        <Column key={rival.cause} gap={6} style={styles.row}>
          <AppText variant="strong">{rival.cause}</AppText>
          <Row gap={6} isWrapping>
            {rival.cause === run.chosenCause && (
              <Tag label="Your call" tone="danger" icon="close" />
            )}
            <OutcomeTag rival={rival} isProved={isProved} />
          </Row>
          <AppText>{rival.interpretation}</AppText>
          <AppText variant="caption">
            {`${rival.stepIndex === null ? 'The test that would show it' : 'Your test'}: ${rival.testLabel}`}
          </AppText>
        </Column>
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({ row: { padding: 16 } });
