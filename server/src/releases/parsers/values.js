import { isExists } from 'date-fns/isExists';

// Each parser takes cleaned text and throws a ValueError that says what was expected.
// CsvRow.parse adds the path, line, column and value.

export class ValueError extends Error {}

export const MAX_INTEGER = 2 ** 31 - 1;

/** No published cost or interest is near £10 million, and paid minus repaid must fit an integer. */
const MAX_AMOUNT_PENCE = 1_000_000_000;

const AMOUNT_PATTERN = /^(-?)£?(-?)(\d{1,3}(?:,\d{3})+|\d+|(?=\.))(?:\.(\d+))?$/;
const MONTH_ABBREVIATIONS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TIME_SUFFIX_PATTERN = /[T ]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[AP]M|Z)?$/i;

/** Trims, and turns each run of white space and control characters into one space. */
export function cleanText(text) {
  return text
    .replace(/[\s\p{Cc}\u200B]+/gu, ' ')
    .trim()
    .toWellFormed()
    .normalize();
}

export function isNotApplicable(text) {
  return /^n\/a$/i.test(text);
}

export function parseId(text) {
  const id = /^\d+(\.0+)?$|^\d{1,3}(,\d{3})+$/.test(text) ? Number(text.replaceAll(',', '')) : 0;
  if (id < 1 || id > MAX_INTEGER) throw new ValueError('expected a positive whole number');
  return id;
}

/**
 * Reads pounds as pence, rounding half away from zero: "-£2,488.81", "604.2", "19396.72647", and
 * the accounting forms "(£5.00)" and "£-". The digits never pass through a binary fraction.
 */
export function parsePence(text) {
  if (/^-?[\d.]+e[+-]?\d+$/i.test(text)) {
    throw new ValueError(
      'scientific notation can have lost digits. Format the column as a number with two decimal ' +
        'places and save the file again',
    );
  }
  const compactText = text
    .replace(/ ?([£()-]) ?/g, '$1')
    .replace('−', '-')
    .replace(/^(£?)\((.+)\)$/, '-$1$2');
  if (compactText === '£-') return 0;

  const [, outerSign, innerSign, pounds, fraction = ''] = AMOUNT_PATTERN.exec(compactText) ?? [];
  if (pounds === undefined || (outerSign && innerSign)) {
    throw new ValueError(
      'expected an amount such as £1,234.56 or 1234.56, with a point as the decimal separator',
    );
  }
  const digits = fraction.padEnd(3, '0');
  const magnitude =
    Number(pounds.replaceAll(',', '')) * 100 +
    Number(digits.slice(0, 2)) +
    (digits[2] >= '5' ? 1 : 0);
  if (magnitude > MAX_AMOUNT_PENCE) throw new ValueError('expected at most £10,000,000');
  return (outerSign || innerSign) && magnitude > 0 ? -magnitude : magnitude;
}

function splitDate(text) {
  const isoMatch = /^(\d{4})[/-](\d\d?)[/-](\d\d?)$/.exec(text);
  if (isoMatch) return isoMatch.slice(1).map(Number);
  const [, day, month = '', year] = /^(\d\d?)[ ./-](\d\d?|[a-z]+)[ ./-](\d{4})$/i.exec(text) ?? [];
  const monthNumber =
    Number(month) || MONTH_ABBREVIATIONS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  return [Number(year), monthNumber, Number(day)];
}

/** Reads a day-first or ISO date as "YYYY-MM-DD". A time of day is ignored. */
export function parseDate(text) {
  const [year, month, day] = splitDate(text.replace(TIME_SUFFIX_PATTERN, ''));
  if (!(year >= 1000 && isExists(year, month - 1, day))) {
    throw new ValueError(
      'expected a date as DD/MM/YYYY or YYYY-MM-DD. Month-first dates and two-digit years are ' +
        'ambiguous: format the column as YYYY-MM-DD and save the file again',
    );
  }
  return `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/** Returns a parser that looks text up in `valuesByName`, ignoring letter case. */
export function createEnumParser(valuesByName) {
  const entries = Object.entries(valuesByName);
  const values = new Map(entries.map(([name, value]) => [name.toLowerCase(), value]));
  return (text) => {
    if (values.has(text.toLowerCase())) return values.get(text.toLowerCase());
    throw new ValueError(`expected one of: ${Object.keys(valuesByName).join(', ')}`);
  };
}
