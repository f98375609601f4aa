import { isValidTimeZone } from '@droplight/core/rules/time';
import type { FastifyRequest } from 'fastify';
import { ApiError } from './apiError.ts';

/** Returns the IANA zone in the `X-Time-Zone` header, or "UTC" if the header is absent. */
export function getRequestTimeZone(request: FastifyRequest): string {
  const timeZone = request.headers['x-time-zone'] ?? 'UTC';
  if (typeof timeZone === 'string' && isValidTimeZone(timeZone)) return timeZone;
  throw new ApiError(
    400,
    'invalid_time_zone',
    "Your phone's time zone is not recognized. Check its date and time settings.",
  );
}
