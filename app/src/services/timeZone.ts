/** Uses a new formatter on each call, because Hermes caches the zone that `Date` uses. */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
