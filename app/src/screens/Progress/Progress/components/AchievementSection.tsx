import type { Achievement } from '@droplight/core/contract/progress';
import { listEarned } from '@droplight/core/rules/achievements';
import { calculatePercent } from '@droplight/core/rules/marking';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText, Card, ProgressBar, Row, Touchable } from '../../../../components/atoms';
import { LabeledBar, SectionHeading } from '../../../../components/molecules';
import { AchievementBadge } from './AchievementBadge';
import { AchievementSheet } from './AchievementSheet';

const MAX_COLUMN_COUNT = 4;
const MIN_WINDOW_WIDTH_PER_COLUMN = 90;

function AchievementTile({
  achievement,
  onPress,
}: {
  achievement: Achievement;
  onPress: () => void;
}): ReactElement {
  const { title, rule, currentCount, goalCount, earnedAt } = achievement;
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = Math.floor(width / (MIN_WINDOW_WIDTH_PER_COLUMN * fontScale));
  const columnCount = Math.max(1, Math.min(fittingCount, MAX_COLUMN_COUNT));

  return (
    <Touchable
      aria-label={`${title}. ${rule} ${earnedAt ? 'Earned' : `${currentCount} of ${goalCount}`}`}
      onPress={onPress}
      style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
    >
      <AchievementBadge achievement={achievement} size={56} />
      <AppText variant="tag" color={earnedAt ? 'heading' : 'muted'} align="center">
        {title}
      </AppText>
      {earnedAt === null && (
        <View style={styles.progress}>
          <ProgressBar percent={calculatePercent(currentCount, goalCount)} height={4} />
        </View>
      )}
    </Touchable>
  );
}

export function AchievementSection({
  achievements,
}: {
  achievements: Achievement[];
}): ReactElement {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selected = achievements.find(({ id }) => id === selectedId);
  const earnedCount = listEarned(achievements).length;

  return (
    <>
      <SectionHeading title="Achievements" />
      <Card>
        <LabeledBar
          label="Badges earned"
          valueText={`${earnedCount} of ${achievements.length}`}
          percent={calculatePercent(earnedCount, achievements.length)}
        />
        <Row align="flex-start" justify="center" isWrapping style={styles.grid}>
          {achievements.map((achievement) => (
            <AchievementTile
              key={achievement.id}
              achievement={achievement}
              onPress={() => setSelectedId(achievement.id)}
            />
          ))}
        </Row>
      </Card>
      {selected && <AchievementSheet achievement={selected} onClose={() => setSelectedId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -10, marginBottom: -6 },
  tile: { alignItems: 'center', gap: 5, paddingVertical: 8, paddingHorizontal: 2 },
  progress: { width: 44 },
});
