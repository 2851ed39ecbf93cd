import sharp from 'sharp';
import {
  MAX_LOGO_BYTES,
  MAX_LOGO_PIXEL_COUNT,
  MAX_LOGO_SIDE,
} from '../../../common/graphic/draft.js';
import { detectLogoFormat } from '../../../common/graphic/logoFormat.js';
import { UnprocessableError } from '../http/errors.js';

const DECODE_TIMEOUT_SECONDS = 5;

function throwUnreadable(cause) {
  throw new UnprocessableError('logo_unreadable', 'logoBase64 is a damaged or truncated image.', {
    cause,
  });
}

/**
 * Validates an uploaded logo by its content. Returns `{ png, width, height }`: upright, in sRGB,
 * at most MAX_LOGO_SIDE pixels on each side, and without metadata.
 */
export async function normaliseLogo(logoBase64) {
  const bytes = Buffer.from(logoBase64, 'base64');
  if (bytes.length > MAX_LOGO_BYTES) {
    throw new UnprocessableError('logo_too_large', `logoBase64 exceeds ${MAX_LOGO_BYTES} bytes.`);
  }
  // Checked before sharp sees the bytes, so that its SVG, TIFF and HEIF parsers never run on them.
  if (detectLogoFormat(bytes) === null) {
    throw new UnprocessableError('logo_unsupported', 'logoBase64 is not a PNG or JPEG image.');
  }

  // metadata() reads only the header.
  const header = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwUnreadable);
  if (header.width * header.height > MAX_LOGO_PIXEL_COUNT) {
    throw new UnprocessableError(
      'logo_too_many_pixels',
      `logoBase64 exceeds ${MAX_LOGO_PIXEL_COUNT} pixels.`,
    );
  }

  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(MAX_LOGO_SIDE, MAX_LOGO_SIDE, { fit: 'inside', withoutEnlargement: true })
    .png()
    .timeout({ seconds: DECODE_TIMEOUT_SECONDS })
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadable);
  return { png: data, width: info.width, height: info.height };
}
