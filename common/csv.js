/** Excel reads a file as UTF-8 only if it starts with a byte-order mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets evaluate a cell that starts with one of these, also after white space. */
const FORMULA_PREFIX_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

/** Marks `amountPence` as a cell in pounds with two decimals. Null stays an empty cell. */
export function createMoneyCell(amountPence) {
  return amountPence === null ? null : { amountPence };
}

function formatCell(cell) {
  if (cell === null || cell === undefined) return '';
  if (typeof cell === 'number') return String(cell);
  if (typeof cell === 'object') return (cell.amountPence / 100).toFixed(2);
  const text = FORMULA_PREFIX_PATTERN.test(cell) ? `'${cell}` : cell;
  // Semicolons and tabs are the delimiter in some locales.
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

/**
 * Formats `rows` as CRLF-terminated lines, to continue a file that `formatCsv` began. A cell is a
 * string (always text, never a formula), a number, a money cell or null.
 */
export function formatCsvRows(rows) {
  return rows.map((row) => `${row.map(formatCell).join(',')}\r\n`).join('');
}

/** Formats `rows` as the start of a CSV file, or all of it. */
export function formatCsv(rows) {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
