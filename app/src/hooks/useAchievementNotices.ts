import type { Achievement } from '@droplight/core/contract/progress';
import { listNewlyEarned } from '@droplight/core/rules/achievements';
import { MINUTE_MS, SECOND_MS } from '@droplight/core/rules/time';
import { useEffect, useRef } from 'react';
import { useNotice } from '../components/organisms';
import { useGetProgressQuery } from '../store/api/progressApi';
import { useAppSelector } from '../store/hooks';

/** A notice replaces the current one, so this leaves time to read one such as "Time's up". */
const NOTICE_DELAY_MS = 2 * SECOND_MS;
/** An older achievement was earned on another phone, which announced it. */
const MAX_AGE_MS = 5 * MINUTE_MS;

function formatNotice({ title }: Achievement, otherCount: number): string {
  return otherCount === 0
    ? `Achievement earned: ${title}`
    : `Achievements earned: ${title} and ${otherCount} more`;
}

/** Shows one notice for the achievements that a refresh adds. The first load announces none. */
export function useAchievementNotices(): void {
  const showNotice = useNotice();
  const serverOffsetMs = useAppSelector((state) => state.device.serverOffsetMs);
  const achievements = useGetProgressQuery().data?.achievements;
  const announcedRef = useRef(achievements);

  useEffect(() => {
    if (!achievements) return;
    announcedRef.current ??= achievements;
    const since = new Date(Date.now() + serverOffsetMs - MAX_AGE_MS);
    const [first, ...others] = listNewlyEarned(announcedRef.current, achievements, since);
    if (!first) return;

    const timer = setTimeout(() => {
      announcedRef.current = achievements;
      showNotice({ kind: 'success', message: formatNotice(first, others.length) });
    }, NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [achievements, serverOffsetMs, showNotice]);
}
