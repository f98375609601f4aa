import { CSRF_HEADER, type EditorSession } from '@droplight/core/contract/admin/session';
import { MINUTE_MS } from '@droplight/core/rules/time';
import { adminQueryClient, SESSION_QUERY_KEY } from './adminQueryClient';
import { RequestFailure } from './requestFailure';

export const API_ROOT = '/admin/api';

const NETWORK_FAILURE = {
  code: 'network_error',
  message: "We couldn't reach the server. Check your connection and try again.",
};

/** Appends the non-empty values of `query` to `path`. */
export function addQuery(path: string, query: Record<string, string | number | undefined>): string {
  const entries = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return `${path}?${new URLSearchParams(entries)}`;
}

function createHeaders(body: object | undefined): Headers {
  const headers = new Headers();
  const session = adminQueryClient.getQueryData<EditorSession | null>(SESSION_QUERY_KEY);
  if (session) headers.set(CSRF_HEADER, session.csrfToken);
  if (body)
    headers.set(
      'content-type',
      body instanceof Blob ? 'application/octet-stream' : 'application/json',
    );
  return headers;
}

/** Sends a `Blob` as bytes and any other `body` as JSON. Rejects with a `RequestFailure`. */
export async function requestApi<Reply>(
  method: 'GET' | 'POST' | 'PUT' | 'DELETE',
  path: string,
  body?: object,
): Promise<Reply> {
  try {
    const response = await fetch(API_ROOT + path, {
      method,
      headers: createHeaders(body),
      body: body instanceof Blob ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(MINUTE_MS),
    });
    if (!response.ok) throw new RequestFailure(await response.json());
    return await response.json();
  } catch (error) {
    throw error instanceof RequestFailure
      ? error
      : new RequestFailure(NETWORK_FAILURE, { cause: error });
  }
}
