import { createTextBlock, stackBlocks } from './blocks.js';
import { FONTS } from './page.js';

const TOTAL_SIZES = { summary_card: 136, category_bars: 104, claim_list: 88 };

/** The annual total, with the caveats and notes that must accompany it. */
export function layOutHeadline({ layout, title, total, caveats, notes }, { theme, scale }) {
  const noteStyle = { size: 26 * scale, minSize: 26 * Math.min(scale, 1) };
  return stackBlocks([
    createTextBlock(title, { font: FONTS.semibold, size: 31 * scale, fill: theme.text }),
    createTextBlock(total, {
      font: FONTS.display,
      size: TOTAL_SIZES[layout] * scale,
      minSize: 60,
      lineSpacing: 1.2,
      fill: theme.text,
    }),
    createTextBlock(caveats, { ...noteStyle, font: FONTS.semibold, fill: theme.text }),
    createTextBlock(notes, { ...noteStyle, fill: theme.secondaryText }),
  ]);
}
