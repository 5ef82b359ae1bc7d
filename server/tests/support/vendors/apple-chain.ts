import 'reflect-metadata';
import { createHash, webcrypto } from 'node:crypto';
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { CompactSign } from 'jose';

const ECDSA = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

export interface AppleChain {
  rootSha256: string;
  /** Signer, authority and root, as a signature's header carries them. */
  x5c: string[];
  sign(payload: object, x5c?: string[]): Promise<string>;
}

interface Flaws {
  unmarkedSigner?: boolean;
  unmarkedAuthority?: boolean;
  authorityIsNoCa?: boolean;
}

async function issue(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; keys: webcrypto.CryptoKeyPair },
) {
  const keys = await webcrypto.subtle.generateKey(ECDSA, false, ['sign', 'verify']);
  const { rawData } = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    notBefore: new Date('2026-01-01'),
    notAfter: new Date('2028-01-01'),
    signingAlgorithm: ECDSA,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  });
  return { subject, keys, der: Buffer.from(rawData) };
}

/** A new chain shaped like the App Store's, valid through 2026 and 2027. */
export async function makeAppleChain(flaws: Flaws = {}): Promise<AppleChain> {
  const mark = (id: string, omit?: boolean) => (omit ? [] : [new Extension(id, false, ASN1_NULL)]);
  const root = await issue('CN=Test Root', [new BasicConstraintsExtension(true)]);
  const authority = await issue(
    'CN=Test Authority',
    [
      new BasicConstraintsExtension(!flaws.authorityIsNoCa),
      ...mark('1.2.840.113635.100.6.2.1', flaws.unmarkedAuthority),
    ],
    root,
  );
  const signerMark = mark('1.2.840.113635.100.6.11.1', flaws.unmarkedSigner);
  const signer = await issue('CN=Test Signer', signerMark, authority);
  const own = [signer, authority, root].map(({ der }) => der.toString('base64'));
  return {
    rootSha256: createHash('sha256').update(root.der).digest('hex'),
    x5c: own,
    sign: (payload, x5c = own) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(signer.keys.privateKey),
  };
}
