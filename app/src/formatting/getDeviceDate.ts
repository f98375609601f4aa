import { getLocalDate } from '@droplight/core/rules/time';
import { getDeviceTimeZone } from '../services/timeZone';

/** Returns the `YYYY-MM-DD` date of an ISO timestamp in the device's zone. */
export function getDeviceDate(timestamp: string): string {
  return getLocalDate(Date.parse(timestamp), getDeviceTimeZone());
}
