import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { ANCHOR_POSITIONS, FONTS } from '../../../common/graphic/page.js';

const require = createRequire(import.meta.url);

/** Inter's contextual alternates would draw "2x4" with a multiplication sign and "->" as an arrow. */
export const FONT_FEATURES = { calt: false };

function openFont(fontName) {
  const [family, weight] = fontName.split('_');
  return openSync(
    require.resolve(`@expo-google-fonts/${family.toLowerCase()}/${weight}/${fontName}.ttf`),
  );
}

/** The bundled fonts by name, parsed once per thread. */
export const fonts = Object.fromEntries(Object.values(FONTS).map((name) => [name, openFont(name)]));

/** Shapes a text primitive. `left` is its left edge, and `scale` is page units per font unit. */
export function shapeText({ text, font, size, x, anchor }) {
  const run = fonts[font].layout(text, { ...FONT_FEATURES });
  const scale = size / fonts[font].unitsPerEm;
  return { run, scale, left: x - run.advanceWidth * scale * ANCHOR_POSITIONS[anchor] };
}
