import type { ReactElement } from 'react';
import { SpotlightCard } from '../../../../components/molecules';
import { formatAttemptTitle } from '../../../../formatting/attempts';
import { formatCountdown } from '../../../../formatting/durations';
import { useRemainingMs } from '../../../../hooks/useRemainingMs';
import type { OpenTest } from '../../../../store/attempts/selectOpenTests';

interface CardProps {
  badge: string;
  title: string;
  onPress: () => void;
}

function TimedResumeCard({
  deadlineAt,
  ...cardProps
}: CardProps & { deadlineAt: string }): ReactElement {
  const countdown = formatCountdown(useRemainingMs(deadlineAt));
  return (
    <SpotlightCard
      {...cardProps}
      secondaryBadge={`${countdown} left`}
      subtitle="The clock is still running."
    />
  );
}

export function ResumeCard({
  test,
  onPress,
}: {
  test: OpenTest;
  onPress: () => void;
}): ReactElement {
  const cardProps = { badge: 'Resume', title: formatAttemptTitle(test), onPress };
  if (test.deadlineAt) return <TimedResumeCard {...cardProps} deadlineAt={test.deadlineAt} />;
  return (
    <SpotlightCard {...cardProps} subtitle="Starting another untimed test replaces this one." />
  );
}
