import {
  ANCHOR_POSITIONS,
  PAGE_HEIGHT,
  PAGE_MARGIN,
  PAGE_WIDTH,
} from '../../../common/graphic/page.js';
import { shapeText } from '../../src/graphics/fonts.js';

/** Glyphs such as "j" and "f" extend slightly beyond their advance width. */
const OVERHANG_RATIO = 0.06;
const MIN_VERTICAL_MARGIN = 60;
const CONTENT_AREA = {
  left: PAGE_MARGIN,
  right: PAGE_WIDTH - PAGE_MARGIN,
  top: MIN_VERTICAL_MARGIN,
  bottom: PAGE_HEIGHT - MIN_VERTICAL_MARGIN,
};

/** Measures the outlines that the renderer draws, independently of the layout's own metrics. */
function getInkBounds(text) {
  const { run, left, scale } = shapeText(text);
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  let penX = left;
  run.glyphs.forEach(({ path }, index) => {
    if (path.commands.length > 0) {
      bounds.left = Math.min(bounds.left, penX + path.bbox.minX * scale);
      bounds.right = Math.max(bounds.right, penX + path.bbox.maxX * scale);
      bounds.top = Math.min(bounds.top, text.y - path.bbox.maxY * scale);
      bounds.bottom = Math.max(bounds.bottom, text.y - path.bbox.minY * scale);
    }
    penX += run.positions[index].xAdvance * scale;
  });
  return bounds;
}

function getBounds(primitive) {
  if (primitive.type === 'text') return getInkBounds(primitive);
  const { x, y, width, height } = primitive;
  return { left: x, right: x + width, top: y, bottom: y + height };
}

function getColumn({ x, maxWidth, anchor }) {
  const left = x - maxWidth * ANCHOR_POSITIONS[anchor];
  return { ...CONTENT_AREA, left, right: left + maxWidth };
}

function isInside(inner, outer, tolerance = 0) {
  const isInsideHorizontally =
    inner.left >= outer.left - tolerance && inner.right <= outer.right + tolerance;
  return isInsideHorizontally && inner.top >= outer.top && inner.bottom <= outer.bottom;
}

function isOverlapping(first, second) {
  const overlapsHorizontally = first.left < second.right && second.left < first.right;
  return overlapsHorizontally && first.top < second.bottom && second.top < first.bottom;
}

/** Text may lie wholly on a rectangle, such as a tile, and must touch nothing else. */
function isCollision(text, other) {
  if (other === text || !isOverlapping(text.bounds, other.bounds)) return false;
  return other.type !== 'rect' || !isInside(text.bounds, other.bounds);
}

function findTextProblems(text, shapes) {
  const tolerance = text.size * OVERHANG_RATIO;
  const isInBox = [getColumn(text), CONTENT_AREA].every((box) =>
    isInside(text.bounds, box, tolerance),
  );
  const hasMissingGlyph = shapeText(text).run.glyphs.some(({ id }) => id === 0);
  return [
    !isInBox && 'lies outside its box',
    hasMissingGlyph && `has a glyph that ${text.font} lacks`,
    ...shapes
      .filter((other) => isCollision(text, other))
      .map((other) => `overlaps ${other.text ?? other.type}`),
  ]
    .filter(Boolean)
    .map((problem) => `"${text.text}" ${problem}`);
}

/** Returns a description of each line of text that is clipped, overlapped or undrawable. */
export function findLayoutProblems(primitives) {
  const shapes = primitives.map((primitive) => ({ ...primitive, bounds: getBounds(primitive) }));
  return shapes
    .filter(({ type }) => type === 'text')
    .flatMap((text) => findTextProblems(text, shapes));
}
