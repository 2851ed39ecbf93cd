import { isConnectionError, isRefusal } from '../../api/errors';

/** Keyed by the `code` of a LogoError or of the server's problem document. */
export const LOGO_MESSAGES = {
  logo_unsupported: 'That file isn’t a PNG or JPEG. Save the logo as one of those.',
  logo_too_large: 'That file is over 5 MB. Choose a smaller copy of the logo.',
  logo_too_many_pixels: 'That image is over 16 megapixels. Choose a smaller copy of the logo.',
  logo_unreadable: 'That file couldn’t be opened as a PNG or JPEG. It may be damaged.',
  photo_access_denied: 'Seat Ledger can’t open your photos. Allow access in your phone’s settings.',
  logo_not_stored: 'The logo couldn’t be saved. Free some space on your phone and try again.',
};

const RENDER_FAILURE = 'We couldn’t make the file. Please try again.';

/** The failures after which the server is known to have taken no credit. */
const UNCHARGED_FAILURE_MESSAGES = {
  ...LOGO_MESSAGES,
  no_credits: 'You have no exports left.',
  claim_not_found: 'One of the claims is no longer published. Check the preview.',
  graphic_unavailable: 'This total is no longer published.',
  exports_disabled: 'Exports temporarily unavailable.',
  renderer_busy: 'We’re busy just now. Try again in a moment.',
  render_failed: RENDER_FAILURE,
  render_timeout: RENDER_FAILURE,
};

function getUnchargedCause(error) {
  if (error.status === 429) return 'Too many attempts. Try again in a minute.';
  return UNCHARGED_FAILURE_MESSAGES[error.code] ?? (isRefusal(error) ? RENDER_FAILURE : null);
}

export function describeExportFailure(error) {
  const unchargedCause = getUnchargedCause(error);
  if (unchargedCause) return `${unchargedCause} No credit was used.`;
  // The server may have committed the export before its response was lost.
  const cause = isConnectionError(error) ? 'Needs a connection.' : 'Something went wrong.';
  return `${cause} Try again: if it did go through, the repeat is free.`;
}
