import { generateKeyPairSync, randomUUID, X509Certificate } from 'node:crypto';
import jsonwebtoken from 'jsonwebtoken';
import jsrsasign from 'jsrsasign';
import { findProduct } from '../../../common/products.js';
import { createAppleVerifier } from '../../src/purchases/appleVerifier.js';

export const BUNDLE_ID = 'test.seatledger';
export const APP_APPLE_ID = 1234567890;

// The extensions by which Apple's library recognises its intermediate and signing certificates.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true, critical: true };

function createMarkerExtension(oid) {
  return { extname: oid, extn: { null: null } };
}

function createCertificate({ name, issuer, extensions }) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231235959Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

/**
 * Generates a certificate chain shaped like the App Store's, and signs payloads with it.
 * `verifier` is the production verifier, trusting only this chain, with OCSP checks off.
 */
export function createAppleSigner() {
  const root = createCertificate({ name: 'Test Root', extensions: [CA_EXTENSION] });
  const intermediate = createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    extensions: [CA_EXTENSION, createMarkerExtension(INTERMEDIATE_OID)],
  });
  const leaf = createCertificate({
    name: 'Test Signer',
    issuer: intermediate,
    extensions: [createMarkerExtension(LEAF_OID)],
  });
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    return jsonwebtoken.sign(payload, leaf.privateKey, { algorithm: 'ES256', header: { x5c } });
  }

  /** Returns the receipt of a new five-credit production purchase, changed by `overrides`. */
  function signTransaction(overrides = {}) {
    return signPayload({
      originalTransactionId: randomUUID(),
      bundleId: BUNDLE_ID,
      productId: findProduct('pack5').storeProductId,
      type: 'Consumable',
      quantity: 1,
      environment: 'Production',
      signedDate: Date.now(),
      ...overrides,
    });
  }

  function signNotification(notificationType, receipt, { signedDate = Date.now() } = {}) {
    const { environment } = jsonwebtoken.decode(receipt);
    return signPayload({
      notificationType,
      signedDate,
      data: {
        environment,
        bundleId: BUNDLE_ID,
        // Apple omits appAppleId in the sandbox.
        appAppleId: environment === 'Production' ? APP_APPLE_ID : undefined,
        signedTransactionInfo: receipt,
      },
    });
  }

  const verifier = createAppleVerifier({
    bundleId: BUNDLE_ID,
    appAppleId: APP_APPLE_ID,
    rootCertificates: [root.der],
    enableOnlineChecks: false,
  });

  return { rootCertificate: root.der, verifier, signTransaction, signNotification };
}
