import { randomUUID } from 'node:crypto';
import { createTokenSigner } from './keys.ts';

/** Serves Google's key set. */
export function createGoogleIdStandIn(app, getNow) {
  let googleSigner = createTokenSigner();
  app.get('/certs', () => ({ keys: [googleSigner.jwk] }));

  return {
    settings: { GOOGLE_CLIENT_IDS: 'web-client, ios-client' },
    getKeyId: () => googleSigner.jwk.kid,
    rotateKey() {
      googleSigner = createTokenSigner();
    },
    issueToken: (overrides = {}, signer = googleSigner) =>
      signer.signToken({
        iss: 'https://accounts.google.com',
        aud: 'web-client',
        sub: randomUUID(),
        exp: getNow() / 1000 + 3600,
        ...overrides,
      }),
  };
}
