import type { Area } from '@droplight/core/contract/areas';
import type { AreaCode } from '@droplight/core/rules/areas';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Row } from '../../../../components/atoms';
import { Chip } from '../../../../components/molecules';
import { GUTTER } from '../../../../theme';

interface AreaFilterProps {
  areas: Area[];
  selectedCode: AreaCode | undefined;
  onSelect: (areaCode: AreaCode | undefined) => void;
}

export function AreaFilter({ areas, selectedCode, onSelect }: AreaFilterProps): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <Row role="radiogroup" aria-label="Area" gap={8} style={styles.chips}>
        <Chip label="All areas" isSelected={!selectedCode} onPress={() => onSelect(undefined)} />
        {areas.map(({ code, name }) => (
          <Chip
            key={code}
            label={code}
            accessibleLabel={`${code} ${name}`}
            dotColor={code}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 0, marginHorizontal: -GUTTER },
  chips: { paddingHorizontal: GUTTER },
});
