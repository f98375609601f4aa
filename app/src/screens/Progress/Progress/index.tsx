import type { ReactElement } from 'react';
import { QueryView, SectionHeading, TitleBar } from '../../../components/molecules';
import { ScreenLayout, ScreenScroll } from '../../../components/templates';
import { useRefresh } from '../../../hooks/useRefresh';
import { useToday } from '../../../hooks/useToday';
import type { ScreenProps } from '../../../navigation/routes';
import { useGetProgressQuery } from '../../../store/api/progressApi';
import { AchievementSection } from './components/AchievementSection';
import { HistoryDay } from './components/HistoryDay';
import { HistoryStatus } from './components/HistoryStatus';
import { ScoreSection } from './components/ScoreSection';
import { StreakCard } from './components/StreakCard';
import { TotalsGrid } from './components/TotalsGrid';
import { useAttemptHistory } from './hooks/useAttemptHistory';

function HistorySection(): ReactElement {
  const history = useAttemptHistory();
  const today = useToday();
  return (
    <>
      <SectionHeading title="History" />
      {history.days.map((day) => (
        <HistoryDay key={day.date} {...day} today={today} />
      ))}
      <HistoryStatus history={history} />
    </>
  );
}

export function ProgressScreen({ navigation }: ScreenProps<'Progress'>): ReactElement {
  const progressQuery = useGetProgressQuery();
  const refreshData = useRefresh();
  return (
    <ScreenLayout header={<TitleBar title="Progress" onBack={navigation.goBack} />}>
      <ScreenScroll onRefresh={refreshData}>
        <QueryView query={progressQuery}>
          {({ totals, areas, achievements }) => (
            <>
              <TotalsGrid totals={totals} />
              <ScoreSection areas={areas} />
              <SectionHeading title="Streak" />
              <StreakCard />
              <AchievementSection achievements={achievements} />
              <HistorySection />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </ScreenLayout>
  );
}
