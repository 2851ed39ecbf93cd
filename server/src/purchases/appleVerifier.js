import {
  Environment,
  NotificationTypeV2,
  SignedDataVerifier,
  Type,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { findProductByStoreId } from '../../../common/products.js';
import { ReceiptRefusedError, StoreUnavailableError } from './errors.js';

// Sandbox notifications carry no appAppleId, so the production verifier rejects them as
// INVALID_APP_IDENTIFIER before it compares the environment.
const SANDBOX_CANDIDATE_STATUSES = [
  VerificationStatus.INVALID_ENVIRONMENT,
  VerificationStatus.INVALID_APP_IDENTIFIER,
];

const STATE_BY_NOTIFICATION_TYPE = {
  [NotificationTypeV2.REFUND]: 'refunded',
  [NotificationTypeV2.REFUND_REVERSED]: 'purchased',
};

function translateError(error) {
  if (!(error instanceof VerificationException)) return error;
  if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) {
    return new StoreUnavailableError('Apple’s certificate status service did not answer.');
  }
  return new ReceiptRefusedError(`Verification failed: ${VerificationStatus[error.status]}.`);
}

/** Returns the StorePurchase, or null if the transaction is not for one of our consumables. */
function parseTransaction(transaction) {
  const product = findProductByStoreId(transaction.productId);
  const hasValidQuantity = Number.isInteger(transaction.quantity) && transaction.quantity > 0;
  if (!product || transaction.type !== Type.CONSUMABLE || !hasValidQuantity) return null;

  return {
    store: 'apple',
    environment: transaction.environment === Environment.PRODUCTION ? 'production' : 'sandbox',
    transactionId: transaction.originalTransactionId,
    productId: product.id,
    creditCount: product.creditCount * transaction.quantity,
    state: transaction.revocationDate ? 'refunded' : 'purchased',
    reportedAt: new Date(transaction.signedDate),
  };
}

/** `enableOnlineChecks` asks Apple's OCSP service whether the signing certificate is revoked. */
export function createAppleVerifier({
  bundleId,
  appAppleId,
  rootCertificates,
  enableOnlineChecks = true,
}) {
  // The library skips the signature check for the Xcode and LocalTesting environments, so no
  // verifier may ever be created for them.
  const [productionVerifier, sandboxVerifier] = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(
        rootCertificates,
        enableOnlineChecks,
        environment,
        bundleId,
        appAppleId,
      ),
  );

  /** App Review sends sandbox purchases to the production server. */
  function decodeInEitherEnvironment(decode) {
    return decode(productionVerifier)
      .catch((error) => {
        if (!SANDBOX_CANDIDATE_STATUSES.includes(error.status)) throw error;
        return decode(sandboxVerifier);
      })
      .catch((error) => {
        throw translateError(error);
      });
  }

  function decodeTransaction(signedTransaction) {
    return decodeInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeTransaction(signedTransaction),
    );
  }

  async function verifyReceipt(signedTransaction) {
    const storePurchase = parseTransaction(await decodeTransaction(signedTransaction));
    if (!storePurchase) {
      throw new ReceiptRefusedError('productId, type or quantity is not that of a credit product.');
    }
    return storePurchase;
  }

  /** Returns the StorePurchase of a refund or a reversed refund, and null for anything else. */
  async function verifyNotification(signedPayload) {
    const notification = await decodeInEitherEnvironment((verifier) =>
      verifier.verifyAndDecodeNotification(signedPayload),
    );
    const state = STATE_BY_NOTIFICATION_TYPE[notification.notificationType];
    if (!state) return null;

    const transaction = await decodeTransaction(notification.data.signedTransactionInfo);
    const storePurchase = parseTransaction(transaction);
    return (
      storePurchase && { ...storePurchase, state, reportedAt: new Date(notification.signedDate) }
    );
  }

  return { verifyReceipt, verifyNotification };
}
