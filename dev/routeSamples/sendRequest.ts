import type { Learner } from '../seed/createLearner.ts';
import type { SampleRequest } from './types.ts';

export function createLearnerHeaders({ tokens }: Learner): Record<string, string> {
  return { authorization: `Bearer ${tokens.sessionToken}` };
}

function encodeValue(value: unknown): string {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  // The UTF-8 round trip replaces lone surrogates, which `encodeURIComponent` rejects.
  return encodeURIComponent(Buffer.from(text).toString());
}

export async function sendRequest(
  serverUrl: string,
  route: string,
  { params = {}, query = {}, body, headers }: SampleRequest,
): Promise<{ status: number; text: string }> {
  const [method, pattern = ''] = route.split(' ');
  const path = pattern.replace(/:(\w+)|\*/g, (_match, name = '*') => encodeValue(params[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  const isBinary = Buffer.isBuffer(body);
  const contentType = isBinary ? 'application/octet-stream' : 'application/json';

  const response = await fetch(`${serverUrl}${path}?${search.join('&')}`, {
    method,
    headers: { ...(body !== undefined && { 'content-type': contentType }), ...headers },
    body: isBinary ? new Uint8Array(body) : JSON.stringify(body),
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}
