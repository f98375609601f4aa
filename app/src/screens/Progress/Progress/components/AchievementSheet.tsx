import type { Achievement } from '@droplight/core/contract/progress';
import { tracksPersonalBest } from '@droplight/core/rules/achievements';
import { calculatePercent } from '@droplight/core/rules/marking';
import type { ReactElement } from 'react';
import { AppText, Button, Column, Tag } from '../../../../components/atoms';
import { LabeledBar } from '../../../../components/molecules';
import { BottomSheet } from '../../../../components/organisms';
import { formatCalendarDate } from '../../../../formatting/dates';
import { getDeviceDate } from '../../../../formatting/getDeviceDate';
import { AchievementBadge } from './AchievementBadge';

export function AchievementSheet({
  achievement,
  onClose,
}: {
  achievement: Achievement;
  onClose: () => void;
}): ReactElement {
  const { title, rule, currentCount, goalCount, earnedAt } = achievement;
  return (
    <BottomSheet
      title={title}
      icon="star"
      onClose={onClose}
      footer={<Button label="Done" variant="strong" onPress={onClose} />}
    >
      <Column align="center" gap={12}>
        <AchievementBadge achievement={achievement} size={112} />
        <AppText variant="question" align="center">
          {rule}
        </AppText>
        {earnedAt !== null && (
          <Tag
            label={`Earned ${formatCalendarDate(getDeviceDate(earnedAt))}`}
            tone="success"
            icon="check"
          />
        )}
      </Column>
      {earnedAt === null && (
        <LabeledBar
          label={tracksPersonalBest(achievement.id) ? 'Your best so far' : 'So far'}
          valueText={`${currentCount} of ${goalCount}`}
          percent={calculatePercent(currentCount, goalCount)}
        />
      )}
    </BottomSheet>
  );
}
