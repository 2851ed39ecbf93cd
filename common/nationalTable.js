// Sorting and filtering of the `GET /members` response. Everything that depends only on the
// response is computed once, in `indexTable`, so that `selectTableRows` fits in one frame.

import { MEASURES } from './categories.js';

/** "St. Mary’s & Môn" → "st marys and mon". */
function normaliseText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[\s,.()\-–]+/g, ' ')
    .trim()
    .toLowerCase();
}

function createEntry(row) {
  const surname = normaliseText(row.name.split(' ').at(-1));
  const searchKey = normaliseText(`${row.name} ${row.constituency}`);
  return { row, searchKey, nameKey: `${surname} ${searchKey}` };
}

function summariseMeasure(rows, measure) {
  const amountsPence = rows
    .map((row) => row.amountsPence[measure])
    .filter((amountPence) => amountPence !== null);
  return { rankedMemberCount: amountsPence.length, maxPence: Math.max(0, ...amountsPence) };
}

/**
 * Adds `entries` (the rows with their search keys, by surname) and `measures` (the
 * `rankedMemberCount` and `maxPence` of each measure) to the response.
 */
export function indexTable(table) {
  const entries = table.items
    .map(createEntry)
    .sort((first, second) => (first.nameKey < second.nameKey ? -1 : 1));
  const measures = Object.fromEntries(
    MEASURES.map((measure) => [measure, summariseMeasure(table.items, measure)]),
  );
  return { ...table, entries, measures };
}

/** The rows that match every given filter, by surname. An empty `parties` matches all. */
export function filterTableRows(table, { searchText = '', parties = [], isFullYearOnly = false }) {
  const words = normaliseText(searchText).split(' ');
  return table.entries
    .filter(
      ({ row, searchKey }) =>
        !(isFullYearOnly && row.isPartYear) &&
        (parties.length === 0 || parties.includes(row.party)) &&
        words.every((word) => searchKey.includes(word)),
    )
    .map(({ row }) => row);
}

/**
 * The matching rows of an indexed table, sorted by `measure`. Equal amounts are ordered by
 * surname, and rows without a published amount come last in both directions.
 */
export function selectTableRows(table, { measure, isDescending, ...filters }) {
  const rows = filterTableRows(table, filters);
  const sign = isDescending ? -1 : 1;
  const publishedRows = rows
    .filter((row) => row.amountsPence[measure] !== null)
    .map((row, index) => ({ row, index, sortKey: sign * row.amountsPence[measure] }))
    .sort((first, second) => first.sortKey - second.sortKey || first.index - second.index)
    .map(({ row }) => row);
  return [...publishedRows, ...rows.filter((row) => row.amountsPence[measure] === null)];
}
