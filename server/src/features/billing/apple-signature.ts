import { createHash, X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import { Refusal } from '../../http/refusal';

/** Apple's root also vouches for developers' own keys. Only the App Store's chain bears both. */
const SIGNER_MARK = '1.2.840.113635.100.6.11.1';
const AUTHORITY_MARK = '1.2.840.113635.100.6.2.1';

const certificateSchema = z
  .string()
  .transform((der) => new X509Certificate(Buffer.from(der, 'base64')));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);

function bears(certificate: X509Certificate, mark: string): boolean {
  const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions?.some(({ extnID }) => extnID === mark) ?? false;
}

function wasValid({ validFrom, validTo }: X509Certificate, moment: Date): boolean {
  return new Date(validFrom) <= moment && moment <= new Date(validTo);
}

/** The payload of something that the App Store signed. Anything else is refused. */
export async function readSigned<Payload extends { signedDate: Date }>(
  jws: string,
  schema: z.ZodType<Payload>,
  rootSha256: string,
): Promise<Payload> {
  try {
    const chain = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const [signer, authority, root] = chain;
    const verified = await compactVerify(jws, signer.publicKey, { algorithms: ['ES256'] });
    const payload = schema.parse(JSON.parse(Buffer.from(verified.payload).toString()));
    const genuine =
      createHash('sha256').update(root.raw).digest('hex') === rootSha256 &&
      authority.ca &&
      authority.verify(root.publicKey) &&
      signer.verify(authority.publicKey) &&
      bears(authority, AUTHORITY_MARK) &&
      bears(signer, SIGNER_MARK) &&
      // Not today: a phone may keep a yearly transaction for longer than its signer lives.
      chain.every((certificate) => wasValid(certificate, payload.signedDate));
    if (genuine) return payload;
  } catch {
    // What cannot be read is refused like what is forged.
  }
  throw new Refusal('purchase_invalid');
}
