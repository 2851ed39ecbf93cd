import { readFile } from 'node:fs/promises';
import { createAppleVerifier } from './appleVerifier.js';
import { createGoogleVerifier, createServiceAccountClient } from './googleVerifier.js';

/**
 * What a store says about one transaction. Every verifier's `verifyReceipt(receipt)` resolves to
 * this, or rejects with ReceiptRefusedError or StoreUnavailableError.
 *
 * @typedef {object} StorePurchase
 * @property {'apple' | 'google'} store
 * @property {'production' | 'sandbox'} environment
 * @property {string} transactionId
 * @property {string} productId An id from common/products.js.
 * @property {number} creditCount
 * @property {'purchased' | 'pending' | 'refunded'} state
 * @property {Date} reportedAt When the store issued this information.
 * @property {boolean} [isAcknowledged] Google only.
 * @property {boolean} [isConsumed] Google only.
 */

async function loadAppleVerifier({ bundleId, appAppleId, rootCertificatePaths }) {
  try {
    const rootCertificates = await Promise.all(rootCertificatePaths.map((path) => readFile(path)));
    return createAppleVerifier({ bundleId, appAppleId, rootCertificates });
  } catch (error) {
    throw new Error(`APPLE_ROOT_CERTIFICATE_PATHS must list certificate files: ${error.message}`);
  }
}

async function loadGoogleVerifier({ packageName, serviceAccountPath }) {
  try {
    const serviceAccount = JSON.parse(await readFile(serviceAccountPath, 'utf8'));
    return createGoogleVerifier({
      packageName,
      authClient: createServiceAccountClient(serviceAccount),
    });
  } catch (error) {
    // A SyntaxError quotes the file, which holds a private key.
    const reason = error instanceof SyntaxError ? 'the file is not JSON' : error.message;
    throw new Error(`GOOGLE_SERVICE_ACCOUNT_PATH must name a service account key: ${reason}`);
  }
}

/** Returns a verifier for each store that has credentials in `config`. */
export async function createStoreVerifiers(config) {
  return {
    ...(config.apple && { apple: await loadAppleVerifier(config.apple) }),
    ...(config.google && { google: await loadGoogleVerifier(config.google) }),
  };
}
