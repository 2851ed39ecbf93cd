import { FONTS } from './page.js';
import { measureParagraph, wrapParagraph } from './text.js';

const measure = (text) => measureParagraph(text, FONTS.regular);

/** Wraps `text` to a width just above that of `widestLine`. */
function wrap(text, widestLine, maxLineCount) {
  const maxWidth = measure(widestLine).width + 0.01;
  return wrapParagraph(measure(text), { maxWidth, maxLineCount });
}

test('line breaks and control characters become single spaces', () => {
  expect(measure(' Rent\r\n\tand\u0000rates\u200B ').text).toBe('Rent and rates');
});

test('a decomposed accent becomes one glyph', () => {
  expect(measure('Glyndw\u0302r').text).toBe('Glyndŵr');
});

test('a character that no bundled font has becomes a box', () => {
  expect(measure('Tea 🍵').text).toBe('Tea □');
});

test('a compatibility character becomes its plain letters', () => {
  expect(measure('Of\uFB01ce').text).toBe('Office');
});

test('text with a glyph that Poppins lacks is set in Inter', () => {
  expect(measureParagraph('Siôn Glyndŵr', FONTS.display).font).toBe(FONTS.display);
  expect(measureParagraph('Ħamrun', FONTS.display).font).toBe(FONTS.semibold);
});

test('lines break at spaces', () => {
  expect(wrap('Venue hire and surgeries', 'Venue hire and')).toEqual([
    'Venue hire and',
    'surgeries',
  ]);
});

test('an address breaks after a slash', () => {
  expect(wrap('example.org/members', 'example.org/mem')).toEqual(['example.org/', 'members']);
});

test('a word wider than the line is split', () => {
  expect(wrap('0000000', '000')).toEqual(['000', '000', '0']);
});

test('truncation never cuts a number short', () => {
  expect(wrap('Deposit of £12,500 returned', 'Deposit of £12,500', 1)).toEqual(['Deposit of…']);
});
