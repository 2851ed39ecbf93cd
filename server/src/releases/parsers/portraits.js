import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ReleaseError } from '../ReleaseError.js';

const PHONE_SIZE = 256;
const GRAPHIC_SIZE = 512;
const MAX_PIXEL_COUNT = 25_000_000;

/** Official portraits are 3:4 with the head in the upper part, so the square is cut from the top. */
function cropSquare(image, size) {
  return image.clone().resize(size, size, { position: 'top' }).jpeg({ quality: 82 }).toBuffer();
}

/** Reads a portrait as squares of the two sizes that are served, never enlarged. */
export async function readPortrait(path) {
  try {
    const image = sharp(await readFile(path), {
      autoOrient: true,
      limitInputPixels: MAX_PIXEL_COUNT,
    });
    const { width, height } = await image.metadata();
    const [phoneJpeg, graphicJpeg] = await Promise.all(
      [PHONE_SIZE, GRAPHIC_SIZE].map((size) => cropSquare(image, Math.min(size, width, height))),
    );
    return { phoneJpeg, graphicJpeg };
  } catch (error) {
    const [problem] = error.message.split('\n');
    throw new ReleaseError(`the image cannot be decoded (${problem}). Download it again.`, {
      path,
    });
  }
}
