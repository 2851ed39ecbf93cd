import { centreBlocks, createRectBlock, createTextBlock, stackBlocks } from './blocks.js';
import { CONTENT_WIDTH, FONTS, PAGE_MARGIN } from './page.js';

const TILE_GAP = 20;
const TILE_PADDING = 32;

/** Two tiles per row. With an odd count, the first category has a row to itself. */
function groupIntoRows(categories) {
  const firstPairIndex = categories.length % 2;
  const rows = firstPairIndex === 1 ? [[categories[0]]] : [];
  for (let index = firstPairIndex; index < categories.length; index += 2) {
    rows.push(categories.slice(index, index + 2));
  }
  return rows;
}

function layOutTile({ label, amount }, frame, { theme, scale }) {
  const column = { x: frame.x + TILE_PADDING, width: frame.width - 2 * TILE_PADDING };
  return centreBlocks([
    createRectBlock({ ...frame, radius: 28, fill: theme.surface }),
    stackBlocks([
      createTextBlock(label, {
        ...column,
        size: 28 * scale,
        fill: theme.text,
      }),
      createTextBlock(amount, {
        ...column,
        font: FONTS.display,
        size: 50 * scale,
        minSize: 28,
        lineSpacing: 1.24,
        fill: theme.text,
      }),
    ]),
  ]);
}

/** The body of the summary card. `rowPadding` is added to the height of each row. */
export function layOutCategoryTiles({ categories }, style, rowPadding) {
  const height = 130 * style.scale + rowPadding;
  const rows = groupIntoRows(categories).map((row) => {
    const width = (CONTENT_WIDTH - TILE_GAP * (row.length - 1)) / row.length;
    return centreBlocks(
      row.map((category, index) =>
        layOutTile(category, { x: PAGE_MARGIN + index * (width + TILE_GAP), width, height }, style),
      ),
    );
  });
  return stackBlocks(rows, TILE_GAP);
}
