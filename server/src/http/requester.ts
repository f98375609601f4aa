import type { FastifyRequest } from 'fastify';
import { getRequestTimeZone } from './timeZone.ts';

export interface Requester {
  profileId: string;
  timeZone: string;
}

export function getRequester(request: FastifyRequest): Requester {
  return { profileId: request.session.profileId, timeZone: getRequestTimeZone(request) };
}
