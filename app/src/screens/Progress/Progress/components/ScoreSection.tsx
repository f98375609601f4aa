import type { AreaProgress } from '@droplight/core/contract/progress';
import { sortTargetAreasFirst, type AreaCode } from '@droplight/core/rules/areas';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip, SectionHeading } from '../../../../components/molecules';
import { useGetProfileQuery } from '../../../../store/api/accountApi';
import { GUTTER } from '../../../../theme';
import { ScoreTrendCard } from './ScoreTrendCard';

/** Areas with scores come first, and target areas first within each group. */
function sortAreas(areas: AreaProgress[], targetAreas: AreaCode[]): AreaProgress[] {
  const codes = sortTargetAreasFirst(targetAreas);
  return [...areas].sort(
    (left, right) =>
      Number(right.scores.length > 0) - Number(left.scores.length > 0) ||
      codes.indexOf(left.areaCode) - codes.indexOf(right.areaCode),
  );
}

export function ScoreSection({ areas }: { areas: AreaProgress[] }): ReactElement {
  const { data: profile } = useGetProfileQuery();
  const [selectedCode, setSelectedCode] = useState<AreaCode | null>(null);
  const sortedAreas = sortAreas(areas, profile?.targetAreas ?? []);
  const selectedArea = areas.find(({ areaCode }) => areaCode === selectedCode) ?? sortedAreas[0];

  return (
    <>
      <SectionHeading title="Scores over time" />
      <ScrollView
        role="radiogroup"
        aria-label="Area"
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.chipScroll}
        contentContainerStyle={styles.chips}
      >
        {sortedAreas.map(({ areaCode }) => (
          <Chip
            key={areaCode}
            label={areaCode}
            dotColor={areaCode}
            isSelected={areaCode === selectedArea?.areaCode}
            onPress={() => setSelectedCode(areaCode)}
          />
        ))}
      </ScrollView>
      {selectedArea && <ScoreTrendCard area={selectedArea} />}
    </>
  );
}

const styles = StyleSheet.create({
  chipScroll: { marginHorizontal: -GUTTER },
  chips: { gap: 6, paddingHorizontal: GUTTER },
});
