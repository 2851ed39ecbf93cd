import sharp from 'sharp';
import { ReleaseError } from '../ReleaseError.js';

const PHONE_SIZE = 256;
const GRAPHIC_SIZE = 512;
const MAX_PIXEL_COUNT = 25_000_000;

/** Official portraits are 3:4 with the head in the upper part, so the square is cut from the top. */
function cropSquare(path, size) {
  return sharp(path, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT })
    .resize(size, size, { position: 'top' })
    .flatten({ background: '#FFFFFF' })
    .jpeg({ quality: 82 })
    .toBuffer();
}

/** Reads a portrait and returns it in the two sizes that are served. */
export async function readPortrait(path) {
  try {
    const [phoneJpeg, graphicJpeg] = await Promise.all([
      cropSquare(path, PHONE_SIZE),
      cropSquare(path, GRAPHIC_SIZE),
    ]);
    return { phoneJpeg, graphicJpeg };
  } catch (error) {
    const [problem] = error.message.split('\n');
    throw new ReleaseError(`the image cannot be decoded (${problem}). Download it again.`, {
      path,
    });
  }
}
