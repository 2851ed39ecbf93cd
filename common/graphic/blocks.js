// A block is `{ height, primitives }`, with y measured from the top of the block and x from the
// left edge of the page. The primitives are documented in layOutGraphic.js.

import { ANCHOR_POSITIONS, CONTENT_WIDTH, FONTS, PAGE_MARGIN } from './page.js';
import { measureParagraph, wrapParagraph } from './text.js';

/** Height of capital letters as a fraction of the font size, within 0.02 for all bundled fonts. */
const CAP_HEIGHT_RATIO = 0.72;

/**
 * Lays out one paragraph, or an array of them, in a column of `width`. The font shrinks as far as
 * `minSize` to keep each paragraph on one line, and beyond that the text wraps.
 */
export function createTextBlock(
  content,
  {
    font: preferredFont = FONTS.regular,
    size: maxSize,
    minSize = maxSize,
    fill,
    x = PAGE_MARGIN,
    width = CONTENT_WIDTH,
    anchor = 'start',
    lineSpacing = 1.36,
    maxLineCount,
  },
) {
  const paragraphs = [content].flat().map((text) => measureParagraph(text, preferredFont));
  const singleLineSizes = paragraphs.map((paragraph) => Math.floor(width / paragraph.width));
  const size = Math.max(minSize, Math.min(maxSize, ...singleLineSizes));
  const lineHeight = size * lineSpacing;
  const lines = paragraphs.flatMap((paragraph) =>
    wrapParagraph(paragraph, { maxWidth: width / size, maxLineCount }).map((text) => ({
      text,
      font: paragraph.font,
    })),
  );
  return {
    height: lines.length * lineHeight,
    primitives: lines.map(({ text, font }, index) => ({
      type: 'text',
      text,
      x: x + width * ANCHOR_POSITIONS[anchor],
      y: index * lineHeight + (lineHeight + size * CAP_HEIGHT_RATIO) / 2,
      maxWidth: width,
      anchor,
      font,
      size,
      fill,
    })),
  };
}

export function createRectBlock({
  x = PAGE_MARGIN,
  width = CONTENT_WIDTH,
  height,
  radius = 0,
  fill,
}) {
  return { height, primitives: [{ type: 'rect', x, y: 0, width, height, radius, fill }] };
}

export function createImageBlock(name, { x, width, height, radius = 0 }) {
  return { height, primitives: [{ type: 'image', name, x, y: 0, width, height, radius }] };
}

export function createSpacer(height) {
  return { height, primitives: [] };
}

function movePrimitives(block, offset) {
  return block.primitives.map((primitive) => ({ ...primitive, y: primitive.y + offset }));
}

/** Arranges `blocks` from top to bottom, `gap` apart. Falsy entries are skipped. */
export function stackBlocks(blocks, gap = 0) {
  const primitives = [];
  let top = 0;
  for (const block of blocks.filter(Boolean)) {
    primitives.push(...movePrimitives(block, top));
    top += block.height + gap;
  }
  return { height: Math.max(top - gap, 0), primitives };
}

function mergeBlocks(blocks, getOffset) {
  return {
    height: Math.max(...blocks.map((block) => getOffset(block) + block.height)),
    primitives: blocks.flatMap((block) => movePrimitives(block, getOffset(block))),
  };
}

/** Arranges `blocks` in one row, vertically centred. Falsy entries are skipped. */
export function centreBlocks(blocks) {
  const presentBlocks = blocks.filter(Boolean);
  const height = Math.max(...presentBlocks.map((block) => block.height));
  return mergeBlocks(presentBlocks, (block) => (height - block.height) / 2);
}

/** Arranges text `blocks` in one row with a common first baseline. Falsy entries are skipped. */
export function alignBaselines(blocks) {
  const presentBlocks = blocks.filter(Boolean);
  const getBaseline = (block) => block.primitives[0].y;
  const baseline = Math.max(...presentBlocks.map(getBaseline));
  return mergeBlocks(presentBlocks, (block) => baseline - getBaseline(block));
}
