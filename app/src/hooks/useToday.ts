import { getLocalDate, SECOND_MS } from '@droplight/core/rules/time';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getDeviceTimeZone } from '../services/timeZone';
import { useAppSelector } from '../store/hooks';

const CHECK_INTERVAL_MS = 30 * SECOND_MS;

function readDeviceClock(): { timeMs: number; timeZone: string } {
  return { timeMs: Date.now(), timeZone: getDeviceTimeZone() };
}

/** Returns the learner's local `YYYY-MM-DD` date. It updates after midnight and after travel. */
export function useToday(): string {
  const serverOffsetMs = useAppSelector((state) => state.device.serverOffsetMs);
  const [clock, setClock] = useState(readDeviceClock);

  useEffect(() => {
    const updateClock = (): void => setClock(readDeviceClock());
    const timer = setInterval(updateClock, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateClock);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);

  return getLocalDate(clock.timeMs + serverOffsetMs, clock.timeZone);
}
