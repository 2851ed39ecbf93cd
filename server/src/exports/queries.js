import { randomBytes } from 'node:crypto';
import { addDays, subHours } from 'date-fns';
import { Op } from 'sequelize';
import { acquireAdvisoryLock } from '../database/advisoryLock.js';
import { getBalance, takeCredit } from '../purchases/queries.js';
import { NoCreditsError } from './errors.js';

const FREE_REPEAT_HOURS = 24;
const FILE_TOKEN_BYTES = 32;

function getUnexpiredCondition() {
  return { expiresAt: { [Op.gt]: new Date() } };
}

function includeUnexpiredFile() {
  return {
    association: 'file',
    attributes: { exclude: ['content'] },
    where: getUnexpiredCondition(),
  };
}

/** Returns the charged export, with its `file`, that makes this request free, or null. */
export function findRepeatedExport(database, { installId, draftHash, format, transaction }) {
  const freeSince = subHours(new Date(), FREE_REPEAT_HOURS);
  return database.models.Export.findOne({
    where: { installId, draftHash, format, createdAt: { [Op.gt]: freeSince } },
    include: includeUnexpiredFile(),
    transaction,
  });
}

async function chargeExport(database, { exportKey, draft, transaction }) {
  const purchaseId = await takeCredit(database, { installId: exportKey.installId, transaction });
  if (purchaseId === null) throw new NoCreditsError();

  const { memberId, yearId, layout } = draft;
  return database.models.Export.create(
    { ...exportKey, purchaseId, memberId, yearId, layout },
    { transaction },
  );
}

/**
 * Stores a rendered file and takes its credit in one transaction. If a request with the same
 * `exportKey` ({ installId, draftHash, format }) was charged first, nothing is taken, and its file
 * is replaced only if it shows an older release.
 */
export function storeExport(database, { exportKey, draft, file, retentionDays }) {
  const { installId } = exportKey;

  return database.transaction(async (transaction) => {
    await acquireAdvisoryLock(database, { key: `export:${installId.toLowerCase()}`, transaction });

    const repeated = await findRepeatedExport(database, { ...exportKey, transaction });
    const { id, createdAt } =
      repeated ?? (await chargeExport(database, { exportKey, draft, transaction }));

    if (!repeated || repeated.file.releaseId < file.releaseId) {
      await database.models.ExportFile.upsert(
        {
          ...file,
          exportId: id,
          token: randomBytes(FILE_TOKEN_BYTES).toString('base64url'),
          expiresAt: addDays(createdAt, retentionDays),
        },
        { returning: false, transaction },
      );
    }

    // Read before the commit: after it, no failure may turn a charged export into an error.
    return {
      storedExport: await database.models.Export.findByPk(id, {
        include: includeUnexpiredFile(),
        transaction,
      }),
      credits: await getBalance(database, { installId, transaction }),
      wasCharged: !repeated,
    };
  });
}

export function listExports(database, { installId }) {
  return database.models.Export.findAll({
    where: { installId },
    include: includeUnexpiredFile(),
    order: [['createdAt', 'DESC']],
  });
}

/** Returns the export whose unexpired `file`, content included, has `token`, or null. */
export function findExportByFileToken(database, { token }) {
  return database.models.Export.findOne({
    include: { association: 'file', where: { token, ...getUnexpiredCondition() } },
  });
}

export function deleteExpiredFiles(database) {
  return database.models.ExportFile.destroy({ where: { expiresAt: { [Op.lte]: new Date() } } });
}
