import type { AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { MenuRow, PageHeading, QueryView } from '../../../components/molecules';
import { TabLayout } from '../../../components/templates';
import { useRefresh } from '../../../hooks/useRefresh';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { useGetTestSummaryQuery } from '../../../store/api/testsApi';
import { selectOpenTests } from '../../../store/attempts/selectOpenTests';
import { useAppSelector } from '../../../store/hooks';
import { TabHeader } from '../../shared/TabHeader';
import { useTestLauncher } from '../../shared/tests/useTestLauncher';
import { AreaCard } from './components/AreaCard';
import { ResumeCard } from './components/ResumeCard';
import { TargetSheet } from './components/TargetSheet';

export function TestPickerScreen(): ReactElement {
  const navigation = useStackNavigation();
  const launcher = useTestLauncher();
  const refreshData = useRefresh();
  const summaryQuery = useGetTestSummaryQuery();
  const openTests = useAppSelector(selectOpenTests);
  const [sheetAreaCode, setSheetAreaCode] = useState<AreaCode | null>(null);

  return (
    <TabLayout header={<TabHeader />} onRefresh={refreshData}>
      <PageHeading title="Practice tests" subtitle="Tap an area for a 5-question warm-up." />
      {openTests.map((test) => (
        <ResumeCard key={test.id} test={test} onPress={() => launcher.resumeAttempt(test.id)} />
      ))}
      <QueryView query={summaryQuery} loadingCardCount={4}>
        {({ areas }) =>
          areas.map((summary) => (
            <AreaCard
              key={summary.areaCode}
              summary={summary}
              isFullTestLocked={launcher.isFullTestLocked(summary.areaCode)}
              onWarmup={() => launcher.startPractice(summary.areaCode, null)}
              onFullTest={() => launcher.requestFullTest(summary.areaCode)}
              onTargeted={() => setSheetAreaCode(summary.areaCode)}
            />
          ))
        }
      </QueryView>
      <MenuRow
        icon="chart"
        tone="soft"
        title="Focus analysis"
        detail="See where you lose points"
        onPress={() => navigation.navigate('FocusAnalysis')}
      />
      {sheetAreaCode && (
        <TargetSheet
          areaCode={sheetAreaCode}
          onClose={() => setSheetAreaCode(null)}
          onPick={(target) => {
            setSheetAreaCode(null);
            launcher.startPractice(sheetAreaCode, target);
          }}
        />
      )}
      {launcher.dialog}
    </TabLayout>
  );
}
