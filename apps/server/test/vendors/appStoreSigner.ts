import { X509Certificate } from 'node:crypto';
import { SignJWT } from 'jose';
import { KJUR } from 'jsrsasign';
import { generateTestKeys } from './loopbackServer';

// Apple's library accepts only certificates that carry these marker extensions.
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_CONSTRAINT = { extname: 'basicConstraints', cA: true };

function issueCertificate(name: string, extensions: object[], issuer?: { name: string; privatePem: string }) {
  const keys = generateTestKeys('ec');
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: keys.publicPem,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privatePem ?? keys.privatePem,
  });
  return { ...keys, name, der: new X509Certificate(certificate.getPEM()).raw };
}

/** Signs payloads in the App Store's format, under a root certificate of its own. */
export function createAppStoreSigner() {
  const root = issueCertificate('Test Root', [AUTHORITY_CONSTRAINT]);
  const intermediate = issueCertificate('Test Intermediate', [AUTHORITY_CONSTRAINT, INTERMEDIATE_MARKER], root);
  const leaf = issueCertificate('Test Leaf', [LEAF_MARKER], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  return {
    rootCertificate: root.der,
    signPayload: (payload: object) =>
      new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}
