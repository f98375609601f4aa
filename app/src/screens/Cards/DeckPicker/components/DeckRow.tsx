import type { AreaCode } from '@droplight/core/rules/areas';
import type { DeckCounts } from '@droplight/core/rules/decks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Card,
  Column,
  Icon,
  IconTile,
  Touchable,
  type IconName,
} from '../../../../components/atoms';
import { CountTags } from '../../shared/CountTags';

interface DeckRowProps {
  title: string;
  icon: IconName;
  areaCode: AreaCode;
  counts: DeckCounts;
  onPress: () => void;
}

export function DeckRow({
  title,
  icon,
  areaCode,
  counts,
  onPress,
}: DeckRowProps): ReactElement | null {
  if (counts.cardCount === 0) return null;
  return (
    <Card padding={0}>
      <Touchable onPress={onPress} style={styles.row}>
        <IconTile icon={icon} tone={areaCode} size={40} />
        <Column isFlexible gap={6}>
          <AppText variant="strong">{title}</AppText>
          <CountTags counts={counts} />
        </Column>
        <Icon name="chevronRight" size={16} color="muted" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
});
