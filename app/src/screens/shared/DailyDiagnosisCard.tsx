import type { DailyDiagnosis, RunStatus } from '@droplight/core/contract/scenarios';
import type { ReactElement } from 'react';
import { Card, GhostBlock } from '../../components/atoms';
import { SpotlightCard } from '../../components/molecules';
import { formatHoursAndMinutes, formatRunStatus } from '../../formatting/scenarios';
import { useRemainingMs } from '../../hooks/useRemainingMs';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useGetDailyDiagnosisQuery } from '../../store/api/scenariosApi';
import { selectIsOnline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/hooks';
import { useGradePolling } from './scenarios/useGradePolling';
import { useRolloverRefresh } from './scenarios/useRolloverRefresh';
import { useScenarioNavigation } from './scenarios/useScenarioNavigation';

const BADGE = 'Daily Diagnosis';

const RUN_SUBTITLES: Record<RunStatus, string> = {
  in_progress: 'Pick up where you left off.',
  grading: 'Your grade is on its way.',
  grade_failed: "Grading didn't finish. Your work is saved.",
  graded: 'See your feedback.',
};

function StartedCard({ daily }: { daily: DailyDiagnosis & { status: 'started' } }): ReactElement {
  const { run, nextAvailableAt } = daily;
  const { openRun } = useScenarioNavigation();
  const timeLeft = formatHoursAndMinutes(useRemainingMs(nextAvailableAt));
  useGradePolling(run);
  return (
    <SpotlightCard
      badge={BADGE}
      secondaryBadge={formatRunStatus(run)}
      title={run.title}
      subtitle={`${RUN_SUBTITLES[run.status]}\nNext free case in ${timeLeft}.`}
      icon={run.status === 'graded' ? 'check' : 'arrowRight'}
      onPress={() => openRun(run)}
    />
  );
}

function LoadedCard({ daily }: { daily: DailyDiagnosis }): ReactElement {
  const navigation = useStackNavigation();
  const { openScenario } = useScenarioNavigation();
  useRolloverRefresh(daily.expiresAt);

  switch (daily.status) {
    case 'started':
      return <StartedCard daily={daily} />;
    case 'ready':
      return (
        <SpotlightCard
          badge={BADGE}
          secondaryBadge={daily.scenario.openRunId ? 'Resume' : `${daily.scenario.areaCode} · Free`}
          title={daily.scenario.title}
          subtitle={daily.scenario.vehicle}
          onPress={() => openScenario(daily.scenario)}
        />
      );
    case 'unavailable':
      return (
        <SpotlightCard
          badge={BADGE}
          title="No case today"
          subtitle="Check back tomorrow, or pick one from the list."
          onPress={() => navigation.navigate('Tabs', { screen: 'Diagnose' })}
        />
      );
  }
}

export function DailyDiagnosisCard(): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const { data: daily, error, isFetching, refetch } = useGetDailyDiagnosisQuery();
  if (daily) return <LoadedCard daily={daily} />;

  if (error && !isFetching) {
    return (
      <SpotlightCard
        badge={BADGE}
        title={isOnline ? "Today's case didn't load" : "Today's case needs a signal"}
        subtitle="Tap to try again."
        icon="refresh"
        onPress={() => void refetch()}
      />
    );
  }
  return (
    <Card accessible role="progressbar" aria-label="Loading the Daily Diagnosis" padding={20}>
      <GhostBlock width={110} height={24} />
      <GhostBlock width="70%" height={20} />
      <GhostBlock width="90%" height={16} />
    </Card>
  );
}
