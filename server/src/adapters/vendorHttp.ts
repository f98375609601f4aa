import { SECOND_MS } from '@droplight/core/rules/time';

/** Short enough that two calls in sequence finish within the app's 15 s request timeout. */
export const VENDOR_TIMEOUT_MS = 6 * SECOND_MS;

export interface VendorResponse {
  status: number;
  text: string;
}

export async function sendVendorRequest(url: string, init: RequestInit): Promise<VendorResponse> {
  const response = await fetch(url, {
    ...init,
    redirect: 'error',
    signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
  });
  return { status: response.status, text: await response.text() };
}

export function postForm(url: string, fields: Record<string, string>): Promise<VendorResponse> {
  return sendVendorRequest(url, { method: 'POST', body: new URLSearchParams(fields) });
}

/** The error is logged, so it omits the URL and the body, which can hold tokens. */
export function assertSuccess({ status }: VendorResponse, operation: string): void {
  if (status >= 300) throw new Error(`${operation} failed with HTTP status ${status}`);
}
