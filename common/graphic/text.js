import { ADVANCE_WIDTHS } from './fontMetrics.js';
import { FONTS } from './page.js';

export const ELLIPSIS = '…';
const MISSING_GLYPH = '□';

/** The metrics omit kerning, which nearly always narrows a line but can widen it slightly. */
const KERNING_ALLOWANCE = 1.01;

/** One layout measures the same text at several scales, and again whenever an option changes. */
const paragraphCache = new Map();
const MAX_CACHED_PARAGRAPH_COUNT = 500;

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
function toDrawableText(text) {
  const line = text
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return [...line].map(replaceMissingGlyph).join('');
}

function createParagraph(sourceText, preferredFont) {
  const text = toDrawableText(sourceText);
  // Poppins has fewer glyphs than Inter. Text that needs one of them is set wholly in Inter.
  const font = hasGlyphs(preferredFont, text) ? preferredFont : FONTS.semibold;
  const offsets = [0];
  for (const character of text) {
    offsets.push(offsets.at(-1) + (widthsByFont[font].get(character) / 1000) * KERNING_ALLOWANCE);
  }
  return { text, font, offsets, width: offsets.at(-1) };
}

/**
 * Returns `{ text, font, width, offsets }`: the drawable text, the font to set it in, its width,
 * and the left edge of each character. Lengths are upper bounds, in multiples of the font size.
 */
export function measureParagraph(sourceText, preferredFont) {
  const key = `${preferredFont} ${sourceText}`;
  if (!paragraphCache.has(key)) {
    if (paragraphCache.size >= MAX_CACHED_PARAGRAPH_COUNT) paragraphCache.clear();
    paragraphCache.set(key, createParagraph(sourceText, preferredFont));
  }
  return paragraphCache.get(key);
}

/** Breaks at a space or after "-" or "/", and inside a word only if it is wider than a line. */
function findLineEnd({ text, offsets, width }, start, maxWidth) {
  const maxOffset = offsets[start] + maxWidth;
  if (width <= maxOffset) return text.length;

  let fittingEnd = start + 1;
  while (offsets[fittingEnd + 1] <= maxOffset) fittingEnd += 1;
  for (let end = fittingEnd; end > start; end -= 1) {
    if (text[end] === ' ' || '-/'.includes(text[end - 1])) return end;
  }
  return fittingEnd;
}

/**
 * Splits a result of `measureParagraph` into lines of `maxWidth`, in multiples of the font size.
 * Text beyond `maxLineCount` lines is replaced by an ellipsis.
 */
export function wrapParagraph(paragraph, { maxWidth, maxLineCount = Infinity }) {
  const { text, font } = paragraph;
  const lines = [];
  let start = 0;
  while (start < text.length) {
    const end = findLineEnd(paragraph, start, maxWidth);
    if (end < text.length && lines.length === maxLineCount - 1) {
      // Ends at a word boundary, because a number or a word cut short can read as a different one.
      const textWidth = maxWidth - measureParagraph(ELLIPSIS, font).width;
      return [...lines, text.slice(start, findLineEnd(paragraph, start, textWidth)) + ELLIPSIS];
    }
    lines.push(text.slice(start, end));
    start = text[end] === ' ' ? end + 1 : end;
  }
  return lines;
}
