import { hash, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createTokenSigner, exportPrivateKey, generateEcKeyPair } from './keys.ts';
import { writeTemporaryFile } from './localVendor.ts';

const ISSUER = 'https://appleid.apple.com';

/** Serves Apple's key set, token and revocation endpoints. */
export function createAppleIdStandIn(app, getNow) {
  const appleSigner = createTokenSigner();
  const clientKeyPair = generateEcKeyPair();
  const claimsByCode = new Map();
  const revokedTokens = [];
  const settings = {
    APPLE_TEAM_ID: 'TEAM',
    APPLE_KEY_ID: 'KEY',
    APPLE_KEY_FILE: writeTemporaryFile(exportPrivateKey(clientKeyPair)),
    APPLE_SERVICE_ID: 'app.droplight.web',
    APPLE_REDIRECT_URI: 'https://droplight.example/apple',
  };

  const authenticateClient = ({ client_secret, client_id }) =>
    jwtVerify(client_secret, clientKeyPair.publicKey, {
      issuer: settings.APPLE_TEAM_ID,
      subject: client_id,
      audience: ISSUER,
    });

  app.get('/auth/keys', () => ({ keys: [appleSigner.jwk] }));

  app.post('/auth/token', async ({ body }, reply) => {
    await authenticateClient(body);
    const claims = claimsByCode.get(body.code);
    const isWebClient = body.client_id === settings.APPLE_SERVICE_ID;
    const expectedRedirectUri = isWebClient ? settings.APPLE_REDIRECT_URI : undefined;
    if (claims?.aud !== body.client_id || body.redirect_uri !== expectedRedirectUri) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    claimsByCode.delete(body.code);
    return { refresh_token: `refresh-${body.code}`, id_token: await appleSigner.signToken(claims) };
  });

  app.post('/auth/revoke', async ({ body }) => {
    await authenticateClient(body);
    revokedTokens.push(body.token);
    return '';
  });

  /** Returns what the phone receives from Apple, as a sign-in request. */
  async function authorizeUser(nonce, overrides = {}, signer = appleSigner) {
    const claims = {
      iss: ISSUER,
      aud: 'app.droplight',
      sub: randomUUID(),
      exp: getNow() / 1000 + 600,
      nonce: hash('sha256', nonce),
      ...overrides,
    };
    const authorizationCode = randomUUID();
    claimsByCode.set(authorizationCode, claims);
    return { nonce, authorizationCode, identityToken: await signer.signToken(claims) };
  }

  return { settings, keyId: appleSigner.jwk.kid, revokedTokens, authorizeUser };
}
