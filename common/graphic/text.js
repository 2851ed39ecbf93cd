import { ADVANCE_WIDTHS } from './fontMetrics.js';
import { FONTS } from './page.js';

const ELLIPSIS = '…';
const MISSING_GLYPH = '□';

/** The metrics omit kerning, which nearly always narrows a line but can widen it slightly. */
const KERNING_ALLOWANCE = 1.01;

const widthsByFont = Object.fromEntries(
  Object.entries(ADVANCE_WIDTHS).map(([font, runs]) => [
    font,
    new Map(
      runs.flatMap(([firstCodePoint, ...widths]) =>
        widths.map((width, index) => [String.fromCodePoint(firstCodePoint + index), width]),
      ),
    ),
  ]),
);

function hasGlyphs(font, text) {
  return [...text].every((character) => widthsByFont[font].has(character));
}

function replaceMissingGlyph(character) {
  if (hasGlyphs(FONTS.regular, character)) return character;
  const baseCharacters = character.normalize('NFKD').replace(/\p{M}/gu, '');
  return hasGlyphs(FONTS.regular, baseCharacters) ? baseCharacters : MISSING_GLYPH;
}

/** Returns `text` as one line of characters that Inter has, so no platform substitutes a font. */
export function toDrawableText(text) {
  const line = text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return [...line].map(replaceMissingGlyph).join('');
}

/** Poppins has fewer glyphs than Inter. Text that needs one of them is set wholly in Inter. */
export function selectFont(drawableText, preferredFont) {
  return hasGlyphs(preferredFont, drawableText) ? preferredFont : FONTS.semibold;
}

/** Returns an upper bound for the width of `text`, which must come from `toDrawableText`. */
export function measureText(text, { font, size }) {
  let width = 0;
  for (const character of text) width += widthsByFont[font].get(character);
  return (width / 1000) * size * KERNING_ALLOWANCE;
}

/** Returns the length of the longest prefix of `text` that fits in `maxWidth`, at least 1. */
function countFittingCharacters(text, style, maxWidth) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    width += measureText(text[index], style);
    if (width > maxWidth) return Math.max(index, 1);
  }
  return text.length;
}

/** Breaks at a space or after "-" or "/", and inside a word only if it is wider than a line. */
function findLineEnd(text, style, maxWidth) {
  const fittingCount = countFittingCharacters(text, style, maxWidth);
  if (fittingCount === text.length) return fittingCount;
  for (let index = fittingCount; index > 0; index -= 1) {
    if (text[index] === ' ' || '-/'.includes(text[index - 1])) return index;
  }
  return fittingCount;
}

/** Splits `text` into lines. Text beyond `maxLineCount` lines is replaced by an ellipsis. */
export function wrapText(text, style, { maxWidth, maxLineCount = Infinity }) {
  const lines = [];
  let remainder = text;
  while (remainder !== '') {
    const lineEnd = findLineEnd(remainder, style, maxWidth);
    if (lineEnd < remainder.length && lines.length === maxLineCount - 1) {
      // Ends at a word boundary, because a number or a word cut short can read as a different one.
      const truncatedEnd = findLineEnd(remainder, style, maxWidth - measureText(ELLIPSIS, style));
      return [...lines, remainder.slice(0, truncatedEnd) + ELLIPSIS];
    }
    lines.push(remainder.slice(0, lineEnd));
    remainder = remainder.slice(lineEnd).trimStart();
  }
  return lines;
}
