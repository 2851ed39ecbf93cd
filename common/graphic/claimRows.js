import { alignBaselines, createRectBlock, createTextBlock, stackBlocks } from './blocks.js';
import { CONTENT_WIDTH, FONTS, PAGE_MARGIN } from './page.js';
import { measureParagraph } from './text.js';

const TITLE_SIZE = 29;
const DETAIL_SIZE = 23;
const COLUMN_GAP = 24;

/** The width at scale 1 of the right-hand column, which leaves the rest to the descriptions. */
function measureAmountColumn(claims) {
  const measure = (text, size) => measureParagraph(text ?? '', FONTS.semibold).width * size;
  return Math.max(
    ...claims.flatMap(({ amount, status, claimedAmount }) => [
      measure(amount, TITLE_SIZE),
      measure(status, DETAIL_SIZE),
      measure(claimedAmount, DETAIL_SIZE),
    ]),
  );
}

function layOutClaim(claim, amountWidth, { theme, scale, maxDetailLineCount }) {
  const textColumn = { width: CONTENT_WIDTH - amountWidth - COLUMN_GAP };
  const amountColumn = {
    x: PAGE_MARGIN + CONTENT_WIDTH - amountWidth,
    width: amountWidth,
    anchor: 'end',
  };
  const titleStyle = { size: TITLE_SIZE * scale, fill: theme.text };
  const detailStyle = { size: DETAIL_SIZE * scale, fill: theme.secondaryText };
  const statusStyle = claim.isStatusEmphasised
    ? { ...detailStyle, font: FONTS.semibold, fill: theme.text }
    : detailStyle;

  return alignBaselines([
    stackBlocks([
      createTextBlock(claim.title, {
        ...textColumn,
        ...titleStyle,
        font: FONTS.medium,
        minSize: 24 * scale,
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
        createTextBlock(claim.claimedAmount, { ...amountColumn, ...detailStyle }),
    ]),
  ]);
}

/** The body of the claim list. `rowPadding` widens the gaps around each rule. */
export function layOutClaimRows({ claims, claimsHeading }, style, rowPadding) {
  const { theme, scale } = style;
  const amountWidth = Math.ceil(measureAmountColumn(claims) * scale) + 1;
  return stackBlocks(
    [
      createTextBlock(claimsHeading, { font: FONTS.semibold, size: 27 * scale, fill: theme.text }),
      ...claims.flatMap((claim) => [
        createRectBlock({ height: 1.5, fill: theme.rule }),
        layOutClaim(claim, amountWidth, style),
      ]),
    ],
    10 * scale + rowPadding / 3,
  );
}
