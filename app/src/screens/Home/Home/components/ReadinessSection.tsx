import type { AreaProgress } from '@droplight/core/contract/progress';
import type { AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { Card, Row } from '../../../../components/atoms';
import { SectionHeading } from '../../../../components/molecules';
import { ReadinessCell } from './ReadinessCell';
import { ReadinessDetail } from './ReadinessDetail';
import { ReadinessSheet } from './ReadinessSheet';

export function ReadinessSection({ areas }: { areas: AreaProgress[] }): ReactElement {
  const [selectedCode, setSelectedCode] = useState<AreaCode | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedArea =
    areas.find(({ areaCode }) => areaCode === selectedCode) ??
    areas.find(({ readinessPct }) => readinessPct !== null) ??
    areas[0];

  return (
    <>
      <SectionHeading
        title="Exam readiness"
        link={{ label: 'How it works', onPress: () => setIsSheetOpen(true) }}
      />
      <Card gap={16}>
        {areas.length > 1 && (
          <Row role="tablist" gap={8} align="stretch" isWrapping>
            {areas.map((area) => (
              <ReadinessCell
                key={area.areaCode}
                area={area}
                isSelected={area === selectedArea}
                onPress={() => setSelectedCode(area.areaCode)}
              />
            ))}
          </Row>
        )}
        {selectedArea && <ReadinessDetail area={selectedArea} />}
      </Card>
      {isSheetOpen && <ReadinessSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
