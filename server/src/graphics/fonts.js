import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { LRUCache } from 'lru-cache';
import { ANCHOR_POSITIONS, FONTS } from '../../../common/graphic/page.js';

const require = createRequire(import.meta.url);

const MAX_CACHED_LINE_COUNT = 200;

function openFont(fontName) {
  const [family, weight] = fontName.split('_');
  return openSync(
    require.resolve(`@expo-google-fonts/${family.toLowerCase()}/${weight}/${fontName}.ttf`),
  );
}

/**
 * Returns `font` with a `layout` that remembers recent lines. Shaping is the main cost of a PDF:
 * pdfkit shapes each line three times, and most lines recur in every graphic.
 */
function withLayoutCache(font) {
  const runsByText = new LRUCache({
    max: MAX_CACHED_LINE_COUNT,
    // Inter's contextual alternates would draw "2x4" with a multiplication sign.
    memoMethod: (text) => font.layout(text, { calt: false }),
  });

  function layout(text) {
    const { glyphs, positions } = runsByText.memo(text);
    // pdfkit scales the positions in place, and then reads `advanceWidth`.
    return {
      glyphs,
      positions: positions.map((position) => ({ ...position })),
      get advanceWidth() {
        return this.positions.reduce((width, { xAdvance }) => width + xAdvance, 0);
      },
    };
  }

  return Object.create(font, { layout: { value: layout } });
}

/** The bundled fonts by name, parsed once per thread. */
export const fonts = Object.fromEntries(
  Object.values(FONTS).map((fontName) => [fontName, withLayoutCache(openFont(fontName))]),
);

/** Shapes a text primitive. `left` is its left edge, and `scale` is page units per font unit. */
export function shapeText({ text, font, size, x, anchor }) {
  const run = fonts[font].layout(text);
  const scale = size / fonts[font].unitsPerEm;
  return { run, scale, left: x - run.advanceWidth * scale * ANCHOR_POSITIONS[anchor] };
}
