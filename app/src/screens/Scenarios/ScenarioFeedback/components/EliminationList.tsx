import type { GradedRun } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row, Tag } from '../../../../components/atoms';
import { DividedCard } from '../../../../components/molecules/DividedCard';
import { EvidenceDetails } from './EvidenceDetails';

export function EliminationList({ run }: { run: GradedRun }): ReactElement {
  return (
    <DividedCard>
      {run.debrief.eliminations.map((elimination, index) => (
        <Column key={index} gap={8} style={styles.group}>
          {elimination.causes.map((cause) => (
            <Row key={cause} gap={8}>
              <Icon name="strike" size={18} color="muted" />
              <AppText variant="strong" isFlexible>
                {cause}
              </AppText>
              {cause === run.chosenCause && <Tag label="Your call" tone="danger" />}
            </Row>
          ))}
          <EvidenceDetails evidence={elimination} />
        </Column>
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({ group: { padding: 16 } });
