import { alignBaselines, createRectBlock, createTextBlock, stackBlocks } from './blocks.js';
import { CONTENT_WIDTH, FONTS, PAGE_MARGIN } from './page.js';

const AMOUNT_WIDTH = 230;
const COLUMN_GAP = 24;

function layOutClaim(claim, { theme, scale, maxDetailLineCount }) {
  const amountWidth = AMOUNT_WIDTH * scale;
  const textColumn = { width: CONTENT_WIDTH - amountWidth - COLUMN_GAP };
  const amountColumn = {
    x: PAGE_MARGIN + CONTENT_WIDTH - amountWidth,
    width: amountWidth,
    anchor: 'end',
  };
  const titleStyle = { size: 29 * scale, minSize: 24 * scale, fill: theme.text };
  const detailStyle = { size: 23 * scale, fill: theme.secondaryText };
  const statusStyle = claim.isStatusEmphasised
    ? { ...detailStyle, font: FONTS.semibold, fill: theme.text }
    : detailStyle;

  return alignBaselines([
    stackBlocks([
      createTextBlock(claim.title, {
        ...textColumn,
        ...titleStyle,
        font: FONTS.medium,
        maxLineCount: 2,
      }),
      createTextBlock(claim.detail, {
        ...textColumn,
        ...detailStyle,
        maxLineCount: maxDetailLineCount,
      }),
    ]),
    stackBlocks([
      createTextBlock(claim.amount, { ...amountColumn, ...titleStyle, font: FONTS.semibold }),
      createTextBlock(claim.status, { ...amountColumn, ...statusStyle }),
      claim.claimedAmount &&
        createTextBlock(claim.claimedAmount, { ...amountColumn, ...detailStyle, minSize: 14 }),
    ]),
  ]);
}

/** The body of the claim list. `rowPadding` widens the gaps around each rule. */
export function layOutClaimRows({ claims, claimsHeading }, style, rowPadding) {
  const { theme, scale } = style;
  return stackBlocks(
    [
      createTextBlock(claimsHeading, { font: FONTS.semibold, size: 27 * scale, fill: theme.text }),
      ...claims.flatMap((claim) => [
        createRectBlock({ height: 1.5, fill: theme.rule }),
        layOutClaim(claim, style),
      ]),
    ],
    10 * scale + rowPadding / 3,
  );
}
