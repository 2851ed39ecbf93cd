import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { quoteValue, ReleaseError } from '../ReleaseError.js';
import { createHeaderOnlyError, readCsvText } from './csvHeader.js';
import { countLineBreaks } from './text.js';
import { cleanText, ValueError } from './values.js';

const MAX_RECORD_SIZE = 200_000;

/** One data row. Every `column` argument is a column name or a zero-based index. */
class CsvRow {
  constructor(header, line, cells) {
    Object.assign(this, { header, line, cells });
  }

  #getIndex(column) {
    return typeof column === 'number' ? column : this.header.getIndex(column);
  }

  createError(reason) {
    return new ReleaseError(reason, { path: this.header.path, line: this.line });
  }

  getText(column) {
    return cleanText(this.cells[this.#getIndex(column)] ?? '');
  }

  /** Applies `parseValue` to the cell, and reports its ValueError with the cell's location. */
  parse(column, parseValue) {
    const text = this.getText(column);
    try {
      return parseValue(text);
    } catch (error) {
      if (!(error instanceof ValueError)) throw error;
      const columnName = quoteValue(this.header.names[this.#getIndex(column)]);
      throw this.createError(`column ${columnName} has ${quoteValue(text)}; ${error.message}.`);
    }
  }

  /** As `parse`, but null for an empty cell. */
  parseOptional(column, parseValue) {
    return this.getText(column) === '' ? null : this.parse(column, parseValue);
  }
}

function isBlank(cells) {
  return cells.every((cell) => cell.trim() === '');
}

function assertCellCount(row) {
  const { cells, header } = row;
  const namedColumnCount = header.names.findLastIndex(Boolean) + 1;
  if (cells.length >= namedColumnCount && isBlank(cells.slice(header.names.length))) return;
  throw row.createError(
    `the row has ${cells.length} cells, but the header has ${header.names.length}. ` +
      'The file is truncated or malformed.',
  );
}

/** Streams the non-empty rows below `header`. Throws if there are none. */
export async function* readCsvRows(header) {
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: '\n',
    ltrim: true,
    relax_column_count: true,
    max_record_size: MAX_RECORD_SIZE,
  });
  // Lines are counted here because csv-parse's `info` option makes parsing four times slower.
  let nextLine = header.line;
  let rowCount = 0;
  try {
    for await (const cells of pipeline(readCsvText(header), parser, () => {})) {
      const row = new CsvRow(header, nextLine, cells);
      nextLine += 1 + countLineBreaks(cells.join(''));
      if (row.line === header.line || isBlank(cells)) continue;
      assertCellCount(row);
      rowCount++;
      yield row;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const [problem] = error.message.split(':');
    throw new ReleaseError(`the file is truncated or malformed (${problem.toLowerCase()}).`, {
      path: header.path,
      line: header.line - 1 + error.lines,
    });
  }
  if (rowCount === 0) throw createHeaderOnlyError(header);
}
