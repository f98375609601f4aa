import type { ScenarioSummary } from '@droplight/core/contract/scenarios';
import { sortTargetAreasFirst } from '@droplight/core/rules/areas';
import { groupBy } from '@droplight/core/rules/collections';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../../components/molecules';
import { useGetProfileQuery } from '../../../../store/api/accountApi';
import { AreaSection } from './AreaSection';

export function ScenariosByArea({ scenarios }: { scenarios: ScenarioSummary[] }): ReactNode {
  const { data: profile } = useGetProfileQuery();
  if (scenarios.length === 0) {
    return <EmptyState icon="wrench" title="No cases yet" message="Check back soon." />;
  }

  const scenariosByArea = groupBy(scenarios, ({ areaCode }) => areaCode);
  return sortTargetAreasFirst(profile?.targetAreas ?? [])
    .filter((areaCode) => scenariosByArea.has(areaCode))
    .map((areaCode, index) => (
      <AreaSection
        key={areaCode}
        areaCode={areaCode}
        scenarios={scenariosByArea.get(areaCode) ?? []}
        isInitiallyExpanded={index === 0}
      />
    ));
}
