import type { ReactElement, ReactNode } from 'react';
import { AppText, Column, IconTile, Row } from '../../components/atoms';
import type { LocalStreak } from '../../hooks/useStreak';

function formatPrompt({ current, isActiveToday }: LocalStreak): string {
  if (isActiveToday) return "Today's done. See you tomorrow.";
  if (current > 0) return `Study today to make it ${current + 1}.`;
  return 'One test, card or case a day counts.';
}

export function StreakSummary({
  streak,
  trailing,
}: {
  streak: LocalStreak;
  trailing?: ReactNode;
}): ReactElement {
  return (
    <Row gap={12}>
      <IconTile icon="flame" tone="A6" size={40} />
      <Column isFlexible>
        <AppText variant="heading">
          {streak.current > 0 ? `${streak.current}-day streak` : 'Start a streak'}
        </AppText>
        <AppText variant="caption">{formatPrompt(streak)}</AppText>
      </Column>
      {trailing}
    </Row>
  );
}
