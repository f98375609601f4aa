import type { AreaProgress } from '@droplight/core/contract/progress';
import { sortTargetAreasFirst, type AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../../components/atoms';
import { SectionHeading } from '../../../../components/molecules';
import { AreaTabs } from '../../../../components/molecules/AreaTabs';
import { useGetProfileQuery } from '../../../../store/api/accountApi';
import { ScoreTrend } from './ScoreTrend';

export function ScoreSection({ areas }: { areas: AreaProgress[] }): ReactElement | null {
  const { data: profile } = useGetProfileQuery();
  const [selectedCode, setSelectedCode] = useState<AreaCode | null>(null);
  const areasByPriority = sortTargetAreasFirst(profile?.targetAreas ?? []).flatMap((code) =>
    areas.filter(({ areaCode }) => areaCode === code),
  );
  const firstScoredArea = areasByPriority.find(({ scores }) => scores.length > 0);
  const selectedArea =
    areas.find(({ areaCode }) => areaCode === selectedCode) ??
    firstScoredArea ??
    areasByPriority[0];
  if (!selectedArea) return null;

  return (
    <>
      <SectionHeading title="Scores over time" />
      <Card gap={16}>
        {firstScoredArea && (
          <AreaTabs
            valueLabel="Latest score"
            tabs={areas.map(({ areaCode, scores }) => ({
              areaCode,
              percent: scores.at(-1)?.scorePct ?? null,
            }))}
            selectedCode={selectedArea.areaCode}
            onSelect={setSelectedCode}
          />
        )}
        <ScoreTrend area={selectedArea} />
      </Card>
    </>
  );
}
