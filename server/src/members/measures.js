import { MEASURES } from '../../../common/categories.js';

/** Returns `{ total, staffing, ... }` with `field` of each measure's row, or null without a row. */
export function pickByMeasure(rows, field) {
  return Object.fromEntries(
    MEASURES.map((measure) => [measure, findMeasure(rows, measure)?.[field] ?? null]),
  );
}

export function findMeasure(rows, measure) {
  return rows.find((row) => row.measure === measure);
}
