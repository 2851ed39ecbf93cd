import { isConnectionError } from '../../api/errors';

/** Keyed by the `code` of a LogoError or of the server's problem document. */
export const LOGO_MESSAGES = {
  logo_unsupported: 'That file isn’t a PNG or JPEG. Save the logo as one of those.',
  logo_too_large: 'That file is over 5 MB. Choose a smaller copy of the logo.',
  logo_too_many_pixels: 'That image is over 16 megapixels. Choose a smaller copy of the logo.',
  logo_unreadable: 'That file couldn’t be opened as a PNG or JPEG. It may be damaged.',
  photo_access_denied: 'Seat Ledger can’t open your photos. Allow access in your phone’s settings.',
  logo_not_stored: 'The logo couldn’t be saved. Free some space on your phone and try again.',
};

const EXPORT_MESSAGES = {
  ...LOGO_MESSAGES,
  no_credits: 'You have no exports left.',
  claim_not_found: 'One of the claims is no longer published. Check the preview.',
  graphic_unavailable: 'This total is no longer published.',
  exports_disabled: 'Exports temporarily unavailable.',
  renderer_busy: 'We’re busy just now. Try again in a moment.',
};

export function describeExportFailure(error) {
  // Without a response, the phone cannot know whether the server took the credit.
  if (isConnectionError(error)) {
    return 'Needs a connection. Try again: if it did go through, the repeat is free.';
  }
  const cause =
    error.status === 429
      ? 'Too many attempts. Try again in a minute.'
      : (EXPORT_MESSAGES[error.code] ?? 'We couldn’t make the file. Please try again.');
  return `${cause} No credit was used.`;
}
