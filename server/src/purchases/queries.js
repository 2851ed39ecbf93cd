// The credit ledger. For every purchase, grantedCreditCount equals remainingCreditCount plus the
// number of its exports.

import { subHours } from 'date-fns';
import { Op } from 'sequelize';
import { acquireAdvisoryLock } from '../database/advisoryLock.js';
import { ReceiptRefusedError, SandboxLimitError } from './errors.js';

function getPurchaseKey({ store, environment, transactionId }) {
  return { store, environment, transactionId };
}

function getSpendableOptions(installId) {
  return {
    where: { revokedAt: null, remainingCreditCount: { [Op.gt]: 0 } },
    include: { association: 'installLinks', attributes: [], where: { installId } },
  };
}

async function insertPurchaseIfAbsent(database, { storePurchase, transaction }) {
  const { productId, creditCount } = storePurchase;
  const purchase = {
    ...getPurchaseKey(storePurchase),
    productId,
    grantedCreditCount: creditCount,
    remainingCreditCount: creditCount,
  };
  await database.models.Purchase.bulkCreate([purchase], {
    fields: Object.keys(purchase),
    ignoreDuplicates: true,
    transaction,
  });
}

async function assertWithinSandboxLimit(database, { creditCount, dailyLimit, transaction }) {
  const grantedCreditCount = await database.models.Purchase.sum('grantedCreditCount', {
    where: { environment: 'sandbox', createdAt: { [Op.gt]: subHours(new Date(), 24) } },
    transaction,
  });
  if ((grantedCreditCount ?? 0) + creditCount > dailyLimit) throw new SandboxLimitError();
}

/** Returns the unspent credits of the unrevoked purchases linked to the install. */
export async function getBalance(database, { installId, transaction }) {
  const creditCount = await database.models.Purchase.sum('remainingCreditCount', {
    ...getSpendableOptions(installId),
    transaction,
  });
  return creditCount ?? 0;
}

/**
 * Stores a paid purchase unless it is known, links it to the install and returns its row. Buying
 * and restoring are this one operation, and it never resets `remainingCreditCount`.
 */
export function recordPurchase(database, { installId, storePurchase, sandboxCreditsPerDay }) {
  const { InstallPurchase, Purchase } = database.models;
  const isSandbox = storePurchase.environment === 'sandbox';

  return database.transaction(async (transaction) => {
    // Install ids cost nothing to invent, so the sandbox limit covers all installs together.
    if (isSandbox) await acquireAdvisoryLock(database, { key: 'sandbox-credits', transaction });

    const findOptions = { where: getPurchaseKey(storePurchase), transaction };
    let purchase = await Purchase.findOne(findOptions);
    if (!purchase) {
      if (storePurchase.isConsumed) {
        throw new ReceiptRefusedError('The purchase token is unknown and already consumed.');
      }
      if (isSandbox) {
        await assertWithinSandboxLimit(database, {
          creditCount: storePurchase.creditCount,
          dailyLimit: sandboxCreditsPerDay,
          transaction,
        });
      }
      await insertPurchaseIfAbsent(database, { storePurchase, transaction });
      purchase = await Purchase.findOne(findOptions);
    }

    await InstallPurchase.bulkCreate([{ installId, purchaseId: purchase.id }], {
      ignoreDuplicates: true,
      transaction,
    });
    return purchase;
  });
}

/**
 * Applies a refund, or its reversal if `storePurchase.state` is `purchased`. An unknown purchase
 * is stored too, because a receipt signed before the refund still verifies. Reports can arrive
 * out of order, so the newest `reportedAt` wins.
 */
export function recordRevocation(database, storePurchase) {
  const { state, reportedAt } = storePurchase;

  return database.transaction(async (transaction) => {
    await insertPurchaseIfAbsent(database, { storePurchase, transaction });
    await database.models.Purchase.update(
      { revokedAt: state === 'refunded' ? reportedAt : null, revocationReportedAt: reportedAt },
      {
        where: {
          ...getPurchaseKey(storePurchase),
          revocationReportedAt: { [Op.or]: [{ [Op.is]: null }, { [Op.lt]: reportedAt }] },
        },
        transaction,
      },
    );
  });
}

/** Unknown tokens need no record: Google reports them as cancelled when they are verified. */
export async function revokeGooglePurchases(database, purchaseTokens) {
  const now = new Date();
  const [revokedCount] = await database.models.Purchase.update(
    { revokedAt: now, revocationReportedAt: now },
    { where: { store: 'google', transactionId: purchaseTokens, revokedAt: null } },
  );
  return revokedCount;
}

/** Takes one credit from the install's oldest purchase and returns its id, or null without one. */
export async function takeCredit(database, { installId, transaction }) {
  const { Purchase } = database.models;
  // After waiting for the row lock PostgreSQL checks the row again, and moves on to the next
  // purchase if another install has emptied this one.
  const purchase = await Purchase.findOne({
    ...getSpendableOptions(installId),
    attributes: ['id'],
    order: [['id', 'ASC']],
    subQuery: false,
    lock: { level: transaction.LOCK.NO_KEY_UPDATE, of: Purchase },
    transaction,
  });
  if (!purchase) return null;

  await purchase.decrement('remainingCreditCount', { transaction });
  return purchase.id;
}

/** Returns Google purchases that await an acknowledge or consume call, least recently tried first. */
export function listUnsettledPurchases(database, { limit }) {
  return database.models.Purchase.findAll({
    where: {
      store: 'google',
      revokedAt: null,
      consumedAt: null,
      [Op.or]: [{ acknowledgedAt: null }, { remainingCreditCount: 0 }],
    },
    order: [['settlementAttemptedAt', 'ASC NULLS FIRST']],
    limit,
  });
}
