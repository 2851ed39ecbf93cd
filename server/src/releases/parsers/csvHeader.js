import { parse } from 'csv-parse/sync';
import { quoteValue, ReleaseError } from '../ReleaseError.js';
import { readTextChunks } from './text.js';
import { cleanText } from './values.js';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE = 30;

/** Column names are compared without case, spacing or punctuation: "Wind-up spend" → "windupspend". */
function toColumnKey(columnName) {
  return columnName.toLowerCase().replace(/[^a-z0-9]/g, '');
}

/** The header row of a CSV file: where it is, its delimiter and its columns. */
class CsvHeader {
  #indexesByName = new Map();

  constructor({ path, line, delimiter, names }) {
    Object.assign(this, { path, line, delimiter, names, keys: names.map(toColumnKey) });
  }

  createError(reason) {
    return new ReleaseError(reason, this);
  }

  hasColumn(columnName) {
    return this.keys.includes(toColumnKey(columnName));
  }

  /** Throws if the column is missing or repeated. */
  getIndex(columnName) {
    if (!this.#indexesByName.has(columnName)) {
      const key = toColumnKey(columnName);
      const index = this.keys.indexOf(key);
      if (index < 0) throw this.createError(`column ${quoteValue(columnName)} is missing.`);
      if (index !== this.keys.lastIndexOf(key)) {
        throw this.createError(`column ${quoteValue(columnName)} appears more than once.`);
      }
      this.#indexesByName.set(columnName, index);
    }
    return this.#indexesByName.get(columnName);
  }
}

function splitLine(lineText, delimiter) {
  const options = { delimiter, trim: true, relax_quotes: true, skip_records_with_error: true };
  return (parse(lineText, options)[0] ?? []).map(cleanText);
}

/** Finds the first line that has a column named `keyColumnName`; the lines above it are a title. */
export async function readCsvHeader(path, keyColumnName) {
  const key = toColumnKey(keyColumnName);
  const lines = [];
  for await (const chunk of readTextChunks(path)) {
    lines.push(...chunk.slice(0, -1).split('\n', MAX_HEADER_LINE - lines.length));
    if (lines.length === MAX_HEADER_LINE) break;
  }

  for (const [lineIndex, lineText] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = splitLine(lineText, delimiter);
      if (names.length > 1 && names.some((name) => toColumnKey(name) === key)) {
        return new CsvHeader({ path, line: lineIndex + 1, delimiter, names });
      }
    }
  }
  const reason =
    lines.length === 0
      ? 'the file is empty. Download it again.'
      : `no header row with column "${keyColumnName}" in the first ${MAX_HEADER_LINE} lines. ` +
        "Expected the publisher's CSV file, separated by commas, semicolons or tabs.";
  throw new ReleaseError(reason, { path, line: 1 });
}

/** Streams the file's text from its header row on. */
export async function* readCsvText(header) {
  let titleLineCount = header.line - 1;
  for await (let chunk of readTextChunks(header.path)) {
    for (; titleLineCount > 0 && chunk; titleLineCount--) {
      chunk = chunk.slice(chunk.indexOf('\n') + 1);
    }
    if (chunk) yield chunk;
  }
}

export function createHeaderOnlyError(header) {
  return header.createError(
    'the file has a header but no rows. Download it again, or remove it if nothing is published yet.',
  );
}
