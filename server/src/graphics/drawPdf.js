import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../common/graphic/page.js';
import { fonts, shapeText } from './fonts.js';

/** Gives a page of 7.5 by 9.375 inches, which fits on A4 and US Letter. */
const POINTS_PER_UNIT = 0.5;

function drawRect(document, { x, y, width, height, radius, fill }) {
  document.roundedRect(x, y, width, height, radius).fill(fill);
}

function drawImage(document, { name, x, y, width, height, radius }, images) {
  document.save().roundedRect(x, y, width, height, radius).clip();
  document.image(images[name], x, y, { width, height }).restore();
}

function drawText(document, text) {
  document.font(fonts[text.font], text.size).fillColor(text.fill);
  document.text(text.text, shapeText(text).left, text.y, {
    baseline: 'alphabetic',
    lineBreak: false,
    // With `features` set, pdfkit shapes the line whole, as the PNG does, instead of word by word.
    features: [],
  });
}

const DRAW_FUNCTIONS = { rect: drawRect, image: drawImage, text: drawText };

/** Returns a one-page vector PDF with subset fonts embedded and selectable text. */
export function drawPdf({ primitives, images, title, altText }) {
  const document = new PDFDocument({
    size: [PAGE_WIDTH * POINTS_PER_UNIT, PAGE_HEIGHT * POINTS_PER_UNIT],
    // Skips loading Helvetica, the default font.
    font: null,
    pdfVersion: '1.7',
    lang: 'en-GB',
    displayTitle: true,
    info: { Title: title, Subject: altText, Creator: 'Seat Ledger' },
  });
  document.scale(POINTS_PER_UNIT);
  for (const primitive of primitives) DRAW_FUNCTIONS[primitive.type](document, primitive, images);
  document.end();
  return buffer(document);
}
