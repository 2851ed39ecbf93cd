import sharp from 'sharp';
import { drawSvg } from './drawSvg.js';

/** Twice SVG's 72 dots per inch, which gives 2160x2700 pixels. */
const DENSITY = 144;

export function drawPng({ primitives, images, timeoutMs }) {
  return (
    sharp(Buffer.from(drawSvg(primitives, images)), { density: DENSITY })
      .removeAlpha()
      .png({ compressionLevel: 2 })
      // libvips runs outside the worker thread, so terminating the thread does not stop it.
      .timeout({ seconds: Math.ceil(timeoutMs / 1000) })
      .toBuffer()
  );
}
