import type { KeyObject } from 'node:crypto';
import { AppStoreServerAPIClient, type Environment } from '@apple/app-store-server-library';
import { APPLICATION_ID } from '@droplight/core/rules/subscriptions';
import fetch, { type Response } from 'node-fetch';
import { VENDOR_TIMEOUT_MS } from '../vendorHttp.ts';

export interface AppStoreCredentials {
  issuerId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** Apple's API client with an explicit base URL and a request timeout, which it lacks. */
export class AppStoreClient extends AppStoreServerAPIClient {
  private readonly baseUrl: string;

  constructor(
    { issuerId, keyId, privateKey }: AppStoreCredentials,
    environment: Environment,
    baseUrl: string,
  ) {
    const signingKey = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    super(signingKey, keyId, issuerId, APPLICATION_ID, environment);
    this.baseUrl = baseUrl;
  }

  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<Response> {
    const url = `${this.baseUrl}${path}?${query}`;
    const response = await fetch(url, { method, body, headers, timeout: VENDOR_TIMEOUT_MS });
    if (response.ok) return response;
    // The library's own exception has no message, which would leave the log entry empty.
    throw new Error(
      `App Store request failed with HTTP status ${response.status}: ${await response.text()}`,
    );
  }
}
