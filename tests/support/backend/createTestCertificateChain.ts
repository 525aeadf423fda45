import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto'
import jsrsasign from 'jsrsasign'

// Apple's library requires these marker extensions.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1'
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1'
const DER_NULL = '0500'
const CA_EXTENSION = { extname: 'basicConstraints', cA: true }

interface Identity {
  name: string
  privateKey: string
  certificate: Buffer
}

/** Self-signed if `issuer` is omitted. */
function issueCertificate(
  name: string,
  extensions: { extname: string; extn?: string }[],
  issuer?: Identity
): Identity {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  })
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM()
  return { name, privateKey, certificate: new X509Certificate(pem).raw }
}

/** A new root, intermediate and leaf, structured like the chain that signs StoreKit transactions. */
export function createTestCertificateChain(ocspUrl?: string) {
  const ocspExtensions = ocspUrl
    ? [{ extname: 'authorityInfoAccess', array: [{ ocsp: ocspUrl }] }]
    : []
  const root = issueCertificate('Test root', [CA_EXTENSION])
  const intermediate = issueCertificate(
    'Test intermediate',
    [
      CA_EXTENSION,
      { extname: INTERMEDIATE_OID, extn: DER_NULL },
      ...ocspExtensions,
    ],
    root
  )
  const leaf = issueCertificate(
    'Test receipt signing',
    [{ extname: RECEIPT_SIGNING_OID, extn: DER_NULL }, ...ocspExtensions],
    intermediate
  )
  const header = {
    alg: 'ES256',
    x5c: [leaf, intermediate, root].map(({ certificate }) =>
      certificate.toString('base64')
    ),
  }

  return {
    rootCertificate: root.certificate,
    /** Returns `transaction` as a compact JWS. */
    signTransaction(transaction: object): string {
      const signingInput = [header, transaction]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.')
      const signature = sign('sha256', Buffer.from(signingInput), {
        key: leaf.privateKey,
        dsaEncoding: 'ieee-p1363',
      })
      return `${signingInput}.${signature.toString('base64url')}`
    },
  }
}
