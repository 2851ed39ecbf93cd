import { createCanvas, loadImage, Path2D } from '@napi-rs/canvas';
import sharp from 'sharp';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../common/graphic/page.js';
import { shapeText } from './fonts.js';

const PIXELS_PER_UNIT = 2;

// A worker thread runs one render at a time, so its renders can share one canvas. Skia draws on it
// because the SVG rasteriser in sharp takes three times as long.
const canvas = createCanvas(PAGE_WIDTH * PIXELS_PER_UNIT, PAGE_HEIGHT * PIXELS_PER_UNIT);
const context = canvas.getContext('2d');

const outlinesByGlyph = new WeakMap();

function getOutline(glyph) {
  if (!outlinesByGlyph.has(glyph)) outlinesByGlyph.set(glyph, new Path2D(glyph.path.toSVG()));
  return outlinesByGlyph.get(glyph);
}

function traceFrame({ x, y, width, height, radius }) {
  context.beginPath();
  context.roundRect(x, y, width, height, radius);
}

function drawRect(rect) {
  traceFrame(rect);
  context.fillStyle = rect.fill;
  context.fill();
}

async function drawImage(image, images) {
  const bitmap = await loadImage(images[image.name]);
  traceFrame(image);
  context.clip();
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, image.x, image.y, image.width, image.height);
}

/** Fills glyph outlines rather than calling fillText, so the host's fonts are never consulted. */
function drawText(text) {
  const { run, left, scale } = shapeText(text);
  context.fillStyle = text.fill;
  context.transform(scale, 0, 0, -scale, left, text.y);
  run.glyphs.forEach((glyph, index) => {
    context.fill(getOutline(glyph));
    context.translate(run.positions[index].xAdvance, 0);
  });
}

const DRAW_FUNCTIONS = { rect: drawRect, image: drawImage, text: drawText };

/** Returns an opaque PNG of 2160x2700 pixels. */
export async function drawPng({ primitives, images }) {
  context.reset();
  context.scale(PIXELS_PER_UNIT, PIXELS_PER_UNIT);
  for (const primitive of primitives) {
    context.save();
    await DRAW_FUNCTIONS[primitive.type](primitive, images);
    context.restore();
  }
  const { width, height } = canvas;
  return sharp(canvas.data(), { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .png({ compressionLevel: 2 })
    .toBuffer();
}
