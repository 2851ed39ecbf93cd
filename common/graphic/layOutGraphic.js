import { createRectBlock, createSpacer, createTextBlock, stackBlocks } from './blocks.js';
import { layOutCategoryBars } from './categoryBars.js';
import { layOutCategoryTiles } from './categoryTiles.js';
import { layOutClaimRows } from './claimRows.js';
import { getGraphicContent } from './content.js';
import { layOutFooter } from './footer.js';
import { layOutHeader } from './header.js';
import { layOutHeadline } from './headline.js';
import { PAGE_HEIGHT, PAGE_MARGIN, PAGE_WIDTH } from './page.js';
import { THEMES } from './themes.js';

const BODY_LAYOUTS = {
  summary_card: layOutCategoryTiles,
  category_bars: layOutCategoryBars,
  claim_list: layOutClaimRows,
};

/** Tried in order until the content fits. Text shrinks before a claim's description is cut. */
const DENSITIES = [
  ...[1.24, 1.12, 1, 0.92, 0.84, 0.76].map((scale) => ({ scale, maxDetailLineCount: Infinity })),
  ...[5, 3, 2].map((maxDetailLineCount) => ({ scale: 0.76, maxDetailLineCount })),
  { scale: 0.68, maxDetailLineCount: 1 },
];

const VERTICAL_MARGIN = PAGE_MARGIN - 12;
const MIN_SECTION_GAP = 42;
const MAX_EXTRA_SECTION_GAP = 64;
const MAX_ROW_PADDING = 64;

/** Lays out everything above the footer. `spacing` from 0 to 1 goes from tightest to loosest. */
function layOutSections(content, style, spacing) {
  const { theme, scale } = style;
  const body = BODY_LAYOUTS[content.layout](content, style, MAX_ROW_PADDING * spacing);
  const selectionNote =
    content.selectionNote &&
    createTextBlock(content.selectionNote, { size: 25 * scale, fill: theme.secondaryText });
  return stackBlocks(
    [
      layOutHeader(content, style),
      layOutHeadline(content, style),
      stackBlocks([body, selectionNote], 18 * scale),
      createSpacer(0),
    ],
    MIN_SECTION_GAP * scale + MAX_EXTRA_SECTION_GAP * spacing,
  );
}

/** Returns the sections at the largest scale that fits, spaced to fill `availableHeight`. */
function fitSections(content, theme, availableHeight) {
  const measureHeight = (density, spacing) =>
    layOutSections(content, { theme, ...density }, spacing).height;
  const density =
    DENSITIES.find((candidate) => measureHeight(candidate, 0) <= availableHeight) ??
    DENSITIES.at(-1);

  // The height is linear in `spacing`, so two measurements give the value that fills the page.
  const minHeight = measureHeight(density, 0);
  const spacing = (availableHeight - minHeight) / (measureHeight(density, 1) - minHeight);
  return layOutSections(content, { theme, ...density }, Math.min(Math.max(spacing, 0), 1));
}

/**
 * Lays out a graphic for the preview, the PNG and the PDF. Returns primitives in drawing order:
 *
 * - `{ type: 'rect', x, y, width, height, radius, fill }`
 * - `{ type: 'image', name: 'portrait' | 'logo', x, y, width, height, radius }`
 * - `{ type: 'text', text, x, y, anchor, maxWidth, font, size, fill }`, one line with baseline `y`
 *
 * @param {object} input
 * @param {object} input.draft
 * @param {object} input.profile The body of `GET /members/{memberId}` for the draft's year.
 * @param {object[]} input.claims The claims that `draft.claimIds` names.
 * @param {{ graphicPortraitsEnabled: boolean, isSampleData: boolean }} input.config
 * @param {{ width: number, height: number } | null} input.logoSize In pixels.
 */
export function layOutGraphic(input) {
  const content = getGraphicContent(input);
  const theme = THEMES[input.draft.theme];
  const footer = layOutFooter(content, { theme, logoSize: input.logoSize });
  const availableHeight = PAGE_HEIGHT - 2 * VERTICAL_MARGIN - footer.height;
  const sections = fitSections(content, theme, availableHeight);

  const background = createRectBlock({
    x: 0,
    width: PAGE_WIDTH,
    height: PAGE_HEIGHT,
    fill: theme.background,
  });
  const page = stackBlocks([
    createSpacer(VERTICAL_MARGIN),
    sections,
    createSpacer(availableHeight - sections.height),
    footer,
  ]);
  return [...background.primitives, ...page.primitives];
}
