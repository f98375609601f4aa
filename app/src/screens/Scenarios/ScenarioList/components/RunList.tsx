import type { RunSummary } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, IconTile, Tag, Touchable } from '../../../../components/atoms';
import { DividedCard } from '../../../../components/molecules/DividedCard';
import { formatCalendarDate } from '../../../../formatting/dates';
import { formatRunStatus, getGradeTone } from '../../../../formatting/scenarios';
import { getDeviceDate } from '../../../../formatting/getDeviceDate';
import type { ToneName } from '../../../../theme';
import { useGradePolling } from '../../../shared/scenarios/useGradePolling';
import { useScenarioNavigation } from '../../../shared/scenarios/useScenarioNavigation';

function getStatusTone({ status, grade }: RunSummary): ToneName {
  if (grade !== null) return getGradeTone(grade);
  return status === 'in_progress' ? 'primary' : 'warning';
}

function RunRow({ run }: { run: RunSummary }): ReactElement {
  const { openRun } = useScenarioNavigation();
  useGradePolling(run);
  const startDate = formatCalendarDate(getDeviceDate(run.createdAt));
  return (
    <Touchable onPress={() => openRun(run)} style={styles.row}>
      <IconTile icon={run.areaCode} tone={run.areaCode} />
      <Column isFlexible gap={2}>
        <AppText variant="strong">{run.title}</AppText>
        <AppText variant="caption">{`${run.areaCode}${run.isDaily ? ' daily' : ''} · ${startDate}`}</AppText>
      </Column>
      <Tag label={formatRunStatus(run)} tone={getStatusTone(run)} />
    </Touchable>
  );
}

export function RunList({ runs }: { runs: RunSummary[] }): ReactElement {
  return (
    <DividedCard>
      {runs.map((run) => (
        <RunRow key={run.id} run={run} />
      ))}
    </DividedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
});
