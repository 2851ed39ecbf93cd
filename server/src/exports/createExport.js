import { getCurrentRelease } from '../database/currentRelease.js';
import { readSnapshot } from '../database/snapshot.js';
import { getFlags } from '../flags/queries.js';
import { loadGraphicInput } from '../graphics/loadGraphicInput.js';
import { HttpError } from '../http/errors.js';
import { getBalance } from '../purchases/queries.js';
import {
  ClientDisconnectedError,
  ExportsDisabledError,
  NoCreditsError,
  RenderFailedError,
} from './errors.js';
import { hashDraft } from './hashDraft.js';
import { findRepeatedExport, storeExport } from './queries.js';

/**
 * One snapshot serves every read. With two, a simultaneous identical request could commit between
 * them, and this one would see neither its export nor the credit that it took.
 */
function readExportState(database, { exportKey, draft, logoBase64 }) {
  return readSnapshot(database, async (transaction) => {
    const { purchasesEnabled } = await getFlags(database, { transaction });
    if (!purchasesEnabled) throw new ExportsDisabledError();

    return {
      // Loaded before any 402, so that nobody buys a credit for a draft that cannot be exported.
      graphicInput: await loadGraphicInput(database, { draft, logoBase64, transaction }),
      release: await getCurrentRelease(database, { transaction }),
      repeated: await findRepeatedExport(database, { ...exportKey, transaction }),
      credits: await getBalance(database, { installId: exportKey.installId, transaction }),
    };
  });
}

async function renderFile({ renderer, metrics }, graphicInput, format) {
  const recordDuration = metrics.renderDuration.startTimer({ format });
  try {
    const content = await renderer.render(graphicInput, format);
    recordDuration({ outcome: 'success' });
    return content;
  } catch (error) {
    recordDuration({ outcome: 'failure' });
    throw error instanceof HttpError ? error : new RenderFailedError(error);
  }
}

/**
 * Resolves to { storedExport, credits, wasCharged }. No lock or connection is held during
 * rendering; `storeExport` checks the balance and the free repeat again under a lock.
 */
export async function createExport(
  { database, config, renderer, metrics },
  { installId, draft, format, logoBase64, isClientConnected },
) {
  const exportKey = { installId, draftHash: hashDraft({ draft, logoBase64 }), format };
  const { graphicInput, release, repeated, credits } = await readExportState(database, {
    exportKey,
    draft,
    logoBase64,
  });
  if (repeated && repeated.file.releaseId >= release.id) {
    return { storedExport: repeated, credits, wasCharged: false };
  }
  if (!repeated && credits === 0) throw new NoCreditsError();

  const content = await renderFile({ renderer, metrics }, graphicInput, format);
  // The app has shown its timeout error by now, and a timeout costs nothing.
  if (!isClientConnected()) throw new ClientDisconnectedError();

  return storeExport(database, {
    exportKey,
    draft,
    file: {
      content,
      releaseId: release.id,
      memberName: graphicInput.profile.name,
      altText: graphicInput.altText,
    },
    retentionDays: config.exportRetentionDays,
  });
}
