import {
  alignBaselines,
  centreBlocks,
  createRectBlock,
  createTextBlock,
  stackBlocks,
} from './blocks.js';
import { CONTENT_WIDTH, FONTS, PAGE_MARGIN } from './page.js';
import { measureParagraph } from './text.js';

const AMOUNT_WIDTH = 340;
const SHARE_GAP = 16;
const BAR_RADIUS = 8;
/** Keeps a small positive amount distinguishable from zero. */
const MIN_BAR_WIDTH = 4;

function layOutBar(barFraction, height, theme) {
  const width = Math.max(barFraction * CONTENT_WIDTH, MIN_BAR_WIDTH);
  return centreBlocks([
    createRectBlock({ height, radius: BAR_RADIUS, fill: theme.surface }),
    barFraction > 0 &&
      createRectBlock({ width, height, radius: Math.min(BAR_RADIUS, width / 2), fill: theme.bar }),
  ]);
}

function layOutCaption({ label, amount, share }, { theme, scale }) {
  const labelStyle = { font: FONTS.medium, size: 30 * scale, fill: theme.text };
  const labelWidth = measureParagraph(label, labelStyle.font).width * labelStyle.size + SHARE_GAP;
  return alignBaselines([
    createTextBlock(label, { ...labelStyle, width: labelWidth }),
    share &&
      createTextBlock(share, {
        size: 24 * scale,
        fill: theme.secondaryText,
        x: PAGE_MARGIN + labelWidth,
        width: CONTENT_WIDTH - AMOUNT_WIDTH - labelWidth,
      }),
    createTextBlock(amount, {
      ...labelStyle,
      font: FONTS.semibold,
      x: PAGE_MARGIN + CONTENT_WIDTH - AMOUNT_WIDTH,
      width: AMOUNT_WIDTH,
      anchor: 'end',
    }),
  ]);
}

/** The body of the bar chart. `rowPadding` is shared between each bar and the gap below it. */
export function layOutCategoryBars({ categories }, style, rowPadding) {
  const { theme, scale } = style;
  const barHeight = 22 * scale + rowPadding / 2;
  const rows = categories.map((category) =>
    stackBlocks(
      [layOutCaption(category, style), layOutBar(category.barFraction, barHeight, theme)],
      6,
    ),
  );
  return stackBlocks(rows, 16 * scale + rowPadding / 2);
}
