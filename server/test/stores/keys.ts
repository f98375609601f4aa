import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';

// Apple's library accepts only a chain whose certificates carry these extensions.
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_LEAF_OID = '1.2.840.113635.100.6.11.1';
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

export const generateEcKeyPair = () => generateKeyPairSync('ec', { namedCurve: 'P-256' });
export const generateRsaKeyPair = () => generateKeyPairSync('rsa', { modulusLength: 2048 });
export const exportPrivateKey = ({ privateKey }) =>
  privateKey.export({ type: 'pkcs8', format: 'pem' });

/** Returns an RS256 signer with a new key, and that key's public JWK. */
export function createTokenSigner(kid = randomUUID()) {
  const { publicKey, privateKey } = generateRsaKeyPair();
  return {
    jwk: { ...publicKey.export({ format: 'jwk' }), kid, alg: 'RS256' },
    signToken: (claims) =>
      new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(privateKey),
  };
}

function issueCertificate(name, extensions, issuer) {
  const subject = { name, keyPair: generateEcKeyPair() };
  const signer = issuer ?? subject;
  const pem = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${signer.name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: subject.keyPair.publicKey.export({ type: 'spki', format: 'pem' }),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: exportPrivateKey(signer.keyPair),
  }).getPEM();
  return { ...subject, der: new X509Certificate(pem).raw };
}

/** Returns a signer with a new chain shaped like the App Store's. It names no OCSP responder. */
export function createChainSigner() {
  const createMarker = (oid) => ({ extname: oid, extn: '0500' });
  const root = issueCertificate('Test Root', [AUTHORITY_EXTENSION]);
  const intermediate = issueCertificate(
    'Test Intermediate',
    [AUTHORITY_EXTENSION, createMarker(APPLE_INTERMEDIATE_OID)],
    root,
  );
  const leaf = issueCertificate('Test Leaf', [createMarker(APPLE_LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    rootCertificate: root.der,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.keyPair.privateKey),
  };
}
