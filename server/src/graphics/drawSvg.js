import { PAGE_HEIGHT, PAGE_WIDTH } from '../../../common/graphic/page.js';
import { shapeText } from './fonts.js';

const IMAGE_MEDIA_TYPES = { portrait: 'image/jpeg', logo: 'image/png' };

function formatFrame({ x, y, width, height }) {
  return `x="${x}" y="${y}" width="${width}" height="${height}"`;
}

function drawRect(rect) {
  return `<rect ${formatFrame(rect)} rx="${rect.radius}" fill="${rect.fill}"/>`;
}

function drawImage(image, images) {
  const { name, radius } = image;
  const base64 = Buffer.from(images[name]).toString('base64');
  return (
    `<clipPath id="${name}"><rect ${formatFrame(image)} rx="${radius}"/></clipPath>` +
    `<image ${formatFrame(image)} clip-path="url(#${name})" preserveAspectRatio="none" ` +
    `href="data:${IMAGE_MEDIA_TYPES[name]};base64,${base64}"/>`
  );
}

function drawText(text) {
  const { run, left, scale } = shapeText(text);
  let penX = 0;
  const outlines = run.glyphs.map((glyph, index) => {
    const outline = glyph.path.translate(penX, 0).toSVG();
    penX += run.positions[index].xAdvance;
    return outline;
  });
  const transform = `matrix(${scale} 0 0 ${-scale} ${left} ${text.y})`;
  return `<path transform="${transform}" fill="${text.fill}" d="${outlines.join('')}"/>`;
}

const DRAW_FUNCTIONS = { rect: drawRect, image: drawImage, text: drawText };

/**
 * Returns an SVG document with text as glyph outlines. It therefore needs no font on the host, and
 * contains no outside text that could be read as markup.
 */
export function drawSvg(primitives, images) {
  const elements = primitives.map((primitive) => DRAW_FUNCTIONS[primitive.type](primitive, images));
  const size = `width="${PAGE_WIDTH}" height="${PAGE_HEIGHT}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size}>${elements.join('')}</svg>`;
}
