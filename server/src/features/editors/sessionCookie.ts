import { SECOND_MS } from '@droplight/core/rules/time';
import type { CookieSerializeOptions } from '@fastify/cookie';
import type { FastifyRequest } from 'fastify';
import { hashToken } from '../auth/secrets.ts';
import { EDITOR_SESSION_LIFETIME_MS } from './signInEditor.ts';

export const SESSION_COOKIE_NAME = 'droplight_editor';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

export function createCookieOptions({
  protocol,
  hostname,
}: FastifyRequest): CookieSerializeOptions {
  return {
    path: '/admin',
    httpOnly: true,
    sameSite: 'strict',
    // Safari drops a Secure cookie that arrives over HTTP, even on loopback.
    secure: protocol === 'https' || !LOOPBACK_HOSTNAMES.includes(hostname),
    maxAge: EDITOR_SESSION_LIFETIME_MS / SECOND_MS,
  };
}

/** Another site cannot compute this token, because it cannot read the session cookie. */
export function deriveCsrfToken(sessionToken: string): string {
  return hashToken(`csrf:${sessionToken}`);
}
