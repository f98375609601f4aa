import type { ReactElement } from 'react';
import { Card, Divider } from '../../../components/atoms';
import { QueryView, SectionHeading } from '../../../components/molecules';
import { TabLayout } from '../../../components/templates';
import { useRefresh } from '../../../hooks/useRefresh';
import { useGetProfileQuery } from '../../../store/api/accountApi';
import { useGetProgressQuery } from '../../../store/api/progressApi';
import { DailyDiagnosisCard } from '../../shared/DailyDiagnosisCard';
import { TabHeader } from '../../shared/TabHeader';
import { Greeting } from './components/Greeting';
import { NextActionPanel } from './components/NextActionPanel';
import { PlanRow } from './components/PlanRow';
import { ReadinessSection } from './components/ReadinessSection';
import { RecommendationSection } from './components/RecommendationSection';
import { ShortcutGrid } from './components/ShortcutGrid';
import { WeekCard } from './components/WeekCard';

export function HomeScreen(): ReactElement | null {
  const refreshData = useRefresh();
  const progressQuery = useGetProgressQuery();
  const { data: profile } = useGetProfileQuery();
  if (!profile) return null;
  const { targetAreas } = profile;

  return (
    <TabLayout header={<TabHeader />} onRefresh={refreshData}>
      <Card gap={14}>
        <Greeting profile={profile} />
        <Divider />
        <NextActionPanel targetAreas={targetAreas} />
      </Card>
      <DailyDiagnosisCard />
      <QueryView query={progressQuery} loadingCardCount={2}>
        {(progress) => (
          <>
            <WeekCard progress={progress} />
            <ReadinessSection
              areas={progress.areas.filter(({ areaCode }) => targetAreas.includes(areaCode))}
            />
            <RecommendationSection />
          </>
        )}
      </QueryView>
      <SectionHeading title="Ways to study" />
      <ShortcutGrid />
      <PlanRow targetAreas={targetAreas} />
    </TabLayout>
  );
}
