import type { SessionInfo, TokenPair } from '@droplight/core/contract/auth';
import { SECOND_MS } from '@droplight/core/rules/time';
import axios, { AxiosError, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { AppServices } from './appServices';
import { getDeviceTimeZone } from './timeZone';
import type { Credentials } from './tokenVault';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type HttpRequest = Pick<AxiosRequestConfig<unknown>, 'url' | 'method' | 'params' | 'data'>;

export interface Http {
  /** Sends a request with the session token. On a 401, refreshes the session once and retries. */
  send<Reply>(request: HttpRequest): Promise<Reply>;
  getSessionToken(): string | undefined;
  /** Loads the stored session, if any, without using the network. */
  restoreSession(): Promise<SessionInfo | null>;
  startSession(tokens: TokenPair): Promise<SessionInfo>;
  clearSession(): Promise<void>;
}

interface HttpEvents {
  onServerTime(serverTimeMs: number, roundTripMs: number): void;
  /** The server refused the refresh token. Never called for a network error or a 5xx. */
  onSessionRefused(): void;
}

function isUnauthorized(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 401;
}

export function createHttp(
  { apiUrl, httpAdapter, tokenVault }: Pick<AppServices, 'apiUrl' | 'httpAdapter' | 'tokenVault'>,
  events: HttpEvents,
): Http {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: httpAdapter,
  });
  let credentials: Credentials | null = null;
  let pendingRefresh: Promise<void> | null = null;

  async function sendOnce<Reply>(request: HttpRequest, sessionToken?: string): Promise<Reply> {
    const sentAtMs = Date.now();
    const response = await client.request<Reply>({
      ...request,
      headers: {
        'X-Time-Zone': getDeviceTimeZone(),
        Authorization: sessionToken && `Bearer ${sessionToken}`,
      },
    });
    const serverTimeMs = Number(response.headers['x-server-time']);
    // A Wi-Fi login page can answer 200 too, and must not count as an acknowledgement.
    if (!serverTimeMs)
      throw new AxiosError('Response has no X-Server-Time header', AxiosError.ERR_NETWORK);
    events.onServerTime(serverTimeMs, Date.now() - sentAtMs);
    return response.data;
  }

  async function refreshSession(expired: Credentials): Promise<void> {
    try {
      const data = { refreshToken: expired.refreshToken };
      const tokens = await sendOnce<TokenPair>({ method: 'POST', url: '/auth/refresh', data });
      if (credentials !== expired) return;
      credentials = { ...expired, ...tokens };
      await tokenVault.save(credentials);
    } catch (error) {
      if (isUnauthorized(error) && credentials === expired) events.onSessionRefused();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    async send(request) {
      const used = credentials;
      try {
        return await sendOnce(request, used?.sessionToken);
      } catch (error) {
        if (!used || !isUnauthorized(error)) throw error;
        if (credentials === used) {
          pendingRefresh ??= refreshSession(used);
          await pendingRefresh;
        }
        if (credentials?.profileId !== used.profileId) throw error;
        return sendOnce(request, credentials.sessionToken);
      }
    },

    getSessionToken: () => credentials?.sessionToken,

    async restoreSession() {
      credentials = await tokenVault.load();
      return credentials && { profileId: credentials.profileId, idPrefix: credentials.idPrefix };
    },

    async startSession(tokens) {
      // Setting a password has just revoked the current tokens, so these are needed even if the
      // next request fails.
      credentials &&= { ...credentials, ...tokens };
      if (credentials) await tokenVault.save(credentials);
      const session = await sendOnce<SessionInfo>({ url: '/auth/session' }, tokens.sessionToken);
      credentials = { ...tokens, ...session };
      await tokenVault.save(credentials);
      return session;
    },

    async clearSession() {
      credentials = null;
      await tokenVault.erase();
    },
  };
}
