import { CLOSING_COSTS_NOTE } from './wording.js';

/**
 * The note beside `measure` for a member who left during the year. Winding-up costs count as
 * `other`, so no other category is said to include them.
 */
export function getClosingCostsNote(measure) {
  return measure === 'total' || measure === 'other'
    ? CLOSING_COSTS_NOTE
    : 'Costs can continue after an MP leaves';
}
