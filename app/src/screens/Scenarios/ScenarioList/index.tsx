import type { ScenarioList } from '@droplight/core/contract/scenarios';
import { useState, type ReactElement } from 'react';
import { PageHeading, SectionHeading, SegmentedSwitch } from '../../../components/molecules';
import { TabLayout } from '../../../components/templates';
import { useRefresh } from '../../../hooks/useRefresh';
import { useGetScenariosQuery } from '../../../store/api/scenariosApi';
import { DailyDiagnosisCard } from '../../shared/DailyDiagnosisCard';
import { TabHeader } from '../../shared/TabHeader';
import { ScenarioFallback } from '../components/ScenarioFallback';
import { AllowanceRow } from './components/AllowanceRow';
import { PastRuns } from './components/PastRuns';
import { RunList } from './components/RunList';
import { ScenariosByArea } from './components/ScenariosByArea';

const SEGMENTS = [
  { value: 'cases', label: 'Cases' },
  { value: 'history', label: 'Past runs' },
] as const;

function ListContent({ list }: { list: ScenarioList }): ReactElement {
  const { scenarios, ungradedRuns, freeCasesLeft } = list;
  const [segment, setSegment] = useState<'cases' | 'history'>('cases');
  return (
    <>
      {freeCasesLeft !== null && <AllowanceRow freeCasesLeft={freeCasesLeft} />}
      {ungradedRuns.length > 0 && (
        <>
          <SectionHeading title="In your bay" />
          <RunList runs={ungradedRuns} />
        </>
      )}
      <SegmentedSwitch label="Show" segments={SEGMENTS} value={segment} onChange={setSegment} />
      {segment === 'cases' ? (
        <ScenariosByArea scenarios={scenarios} />
      ) : (
        <PastRuns onBrowse={() => setSegment('cases')} />
      )}
    </>
  );
}

export function ScenarioListScreen(): ReactElement {
  const refreshData = useRefresh();
  const listQuery = useGetScenariosQuery();
  return (
    <TabLayout header={<TabHeader />} onRefresh={refreshData}>
      <PageHeading title="Diagnostic cases" subtitle="Find the fault and prove it." />
      <DailyDiagnosisCard />
      {listQuery.data ? (
        <ListContent list={listQuery.data} />
      ) : (
        <ScenarioFallback query={listQuery} />
      )}
    </TabLayout>
  );
}
