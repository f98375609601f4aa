import type { OpenRun } from '@droplight/core/contract/scenarios';
import { sumShopMinutes } from '@droplight/core/rules/scenarioRuns';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row, Tag, Touchable } from '../../../../components/atoms';
import { DividedCard } from '../../../../components/molecules/DividedCard';
import { BottomSheet } from '../../../../components/organisms';
import { formatMinutes } from '../../../../formatting/scenarios';
import { useAppDispatch } from '../../../../store/hooks';
import { testSelected } from '../../../../store/scenarios/scenarioDraftsSlice';
import { TOOLS } from '../../tools';
import { listRemainingTests } from '../listRemainingTests';
import { EvidenceSummary } from './EvidenceSummary';

export function TestSheet({ run, onClose }: { run: OpenRun; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const remainingTests = listRemainingTests(run);
  const toolGroups = Object.entries(TOOLS)
    .map(([tool, info]) => ({
      ...info,
      tests: remainingTests.filter((test) => test.tool === tool),
    }))
    .filter(({ tests }) => tests.length > 0);

  function selectTest(testId: string): void {
    dispatch(testSelected({ runId: run.id, testId }));
    onClose();
  }

  return (
    <BottomSheet
      title="What do you test next?"
      subtitle={`${formatMinutes(sumShopMinutes(run.stepsTaken))} on the shop clock`}
      icon="wrench"
      onClose={onClose}
    >
      {toolGroups.map(({ label, icon, tests }) => (
        <Column key={label} gap={6}>
          <Row gap={6}>
            <Icon name={icon} size={16} color="link" />
            <AppText role="heading" variant="label" isFlexible>
              {label}
            </AppText>
          </Row>
          <DividedCard>
            {tests.map((test) => (
              <Touchable
                key={test.testId}
                onPress={() => selectTest(test.testId)}
                style={styles.row}
              >
                <AppText variant="option" isFlexible>
                  {test.label}
                </AppText>
                <Tag label={formatMinutes(test.minutes)} />
              </Touchable>
            ))}
          </DividedCard>
        </Column>
      ))}
      <EvidenceSummary steps={run.stepsTaken} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingHorizontal: 14,
  },
});
