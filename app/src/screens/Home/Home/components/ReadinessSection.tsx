import type { AreaProgress } from '@droplight/core/contract/progress';
import type { AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { Card } from '../../../../components/atoms';
import { SectionHeading } from '../../../../components/molecules';
import { AreaTabs } from '../../../../components/molecules/AreaTabs';
import { ReadinessDetail } from './ReadinessDetail';
import { ReadinessSheet } from './ReadinessSheet';

export function ReadinessSection({ areas }: { areas: AreaProgress[] }): ReactElement | null {
  const [selectedCode, setSelectedCode] = useState<AreaCode | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedArea =
    areas.find(({ areaCode }) => areaCode === selectedCode) ??
    areas.find(({ readinessPct }) => readinessPct !== null) ??
    areas[0];
  if (!selectedArea) return null;

  return (
    <>
      <SectionHeading
        title="Exam readiness"
        link={{ label: 'How it works', onPress: () => setIsSheetOpen(true) }}
      />
      <Card gap={16}>
        {areas.length > 1 && (
          <AreaTabs
            valueLabel="Readiness"
            tabs={areas.map(({ areaCode, readinessPct }) => ({ areaCode, percent: readinessPct }))}
            selectedCode={selectedArea.areaCode}
            onSelect={setSelectedCode}
          />
        )}
        <ReadinessDetail area={selectedArea} />
      </Card>
      {isSheetOpen && <ReadinessSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
