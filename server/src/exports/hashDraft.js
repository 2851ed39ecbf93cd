import { createHash } from 'node:crypto';
import { normaliseDraft } from '../../../common/graphic/draft.js';

/** Two requests have the same hash exactly when they describe the same picture. */
export function hashDraft({ draft, logoBase64 }) {
  return createHash('sha256')
    .update(JSON.stringify(normaliseDraft(draft)))
    .update(logoBase64 ?? '', 'base64')
    .digest('hex');
}
