import { createHeaderOnlyError, readCsvHeader, readCsvText } from '../parsers/csvHeader.js';
import { quoteValue, ReleaseError } from '../ReleaseError.js';

const NO_SEAT_CODES = new Set(['', 'L99999999', 'M99999999']);
const MAX_COLUMN_COUNT = 500;
const SPREADSHEET_MAX_LINE_COUNT = 2 ** 20;
const BAD_COPY_FILE_FORMAT = '22P04';

// A sector without its space. The outward part is loose, for obsolete forms such as NPT and GIR.
const SECTOR_PATTERN = /^[A-Z][A-Z0-9]{1,3}[0-9]$/;
const UNIT_LIST_PATTERN = /^[A-Z]{2}(,[A-Z]{2})*$/;

const CLEAN_ROWS_SQL = `
  SELECT upper(replace(coalesce(postcode, ''), ' ', '')) AS postcode, seat FROM postcode_file`;

const GROUP_ROWS_SQL = `
  SELECT left(postcode, -2) AS sector, seat, string_agg(right(postcode, 2), ',') AS "unitList"
  FROM (${CLEAN_ROWS_SQL} OFFSET 0) AS clean_rows
  GROUP BY 1, 2`;

// A table that was only appended to is scanned in insertion order, which is line order.
const FIND_ROW_SQL = `
  SELECT row_number, postcode
  FROM (SELECT row_number() OVER (), * FROM (${CLEAN_ROWS_SQL}) AS clean_rows) AS numbered_rows
  WHERE left(postcode, -2) = $1 AND seat IS NOT DISTINCT FROM $2
  ORDER BY postcode ~ '[A-Z]{2}$', row_number
  LIMIT 1`;

function getSeatColumnName(header, boundarySet) {
  if (boundarySet === 2024 && header.hasColumn('pcon24cd')) return 'pcon24cd';
  if (header.hasColumn('pcon24cd') && !header.hasColumn('pcon')) {
    throw header.createError(
      `column "pcon24cd" holds seats of the 2024 boundary set, not ${boundarySet}. ` +
        'Move the file to postcodes/2024.',
    );
  }
  return 'pcon';
}

/** COPY rejects an empty line, so each becomes a row of empty cells, which keeps line numbers. */
async function* fillEmptyLines(header, signal) {
  const emptyRow = `${header.delimiter.repeat(header.names.length - 1)}\n`;
  for await (const chunk of readCsvText(header)) {
    signal.throwIfAborted();
    yield chunk.replace(/^[ \t,;]*\n/gm, emptyRow);
  }
}

/**
 * Returns the row count. PostgreSQL parses the CSV: an ONS file is 1.4 GB, and COPY reads it many
 * times faster.
 */
async function copyFile(writer, header, seatColumnName, signal) {
  // COPY cannot skip a column, but the type "char" keeps only its first byte.
  const columns = header.names.map((_, index) => `unused_${index} "char"`);
  columns[header.getIndex('pcds')] = 'postcode text COLLATE "C"';
  columns[header.getIndex(seatColumnName)] = 'seat text COLLATE "C"';
  if (columns.length > MAX_COLUMN_COUNT) {
    throw header.createError(`the header has more than ${MAX_COLUMN_COUNT} columns.`);
  }
  await writer.query(`CREATE TEMPORARY TABLE postcode_file (${columns.join(', ')})`);
  try {
    return await writer.copyText(
      `COPY postcode_file FROM STDIN (FORMAT csv, HEADER, DELIMITER '${header.delimiter}')`,
      fillEmptyLines(header, signal),
    );
  } catch (error) {
    if (error.code !== BAD_COPY_FILE_FORMAT) throw error;
    const copyLine = Number(/\d+/.exec(error.where)[0]);
    const problem = error.message.replace(/ for column.*/, ' for a column');
    throw new ReleaseError(`the file is truncated or malformed (${problem}).`, {
      path: header.path,
      line: header.line - 1 + copyLine,
    });
  }
}

/**
 * Reads one ONS file as groups `{ path, sector, onsCode, unitList }`, where `unitList` is "AA,AB,...".
 * `seatCodes` holds the ONS codes of `boundarySet`.
 */
export async function readPostcodeGroups(writer, path, { boundarySet, seatCodes, signal }) {
  const header = await readCsvHeader(path, 'pcds');
  const rowCount = await copyFile(writer, header, getSeatColumnName(header, boundarySet), signal);
  if (header.line + rowCount === SPREADSHEET_MAX_LINE_COUNT) {
    throw new ReleaseError(
      "the file is truncated at a spreadsheet's last row. Use ONS's file without saving it again.",
      { path, line: SPREADSHEET_MAX_LINE_COUNT },
    );
  }

  async function createGroupError({ sector, seat }, describePostcode) {
    const [row] = await writer.query(FIND_ROW_SQL, [sector, seat]);
    const line = header.line + row.row_number;
    return new ReleaseError(describePostcode(quoteValue(row.postcode)), { path, line });
  }

  const groups = [];
  for (const group of await writer.query(GROUP_ROWS_SQL)) {
    const { sector, unitList } = group;
    const seatCode = (group.seat ?? '').trim().toUpperCase();
    const isEmptyRows = sector === '' && seatCode === '' && /^,*$/.test(unitList);
    if (isEmptyRows) continue;
    if (!SECTOR_PATTERN.test(sector) || !UNIT_LIST_PATTERN.test(unitList)) {
      throw await createGroupError(group, (postcode) => `${postcode} is not a postcode.`);
    }
    if (!NO_SEAT_CODES.has(seatCode) && !seatCodes.has(seatCode)) {
      throw await createGroupError(
        group,
        (postcode) =>
          `seat ${quoteValue(seatCode)} of postcode ${postcode} is not in the ${boundarySet} ` +
          'boundary set of constituencies.csv. ONS editions before August 2024 belong in ' +
          'postcodes/2010, and later ones in postcodes/2024.',
      );
    }
    groups.push({
      path,
      sector: `${sector.slice(0, -1)} ${sector.at(-1)}`,
      onsCode: NO_SEAT_CODES.has(seatCode) ? null : seatCode,
      unitList,
    });
  }
  if (groups.length === 0) throw createHeaderOnlyError(header);
  await writer.query('DROP TABLE postcode_file');
  return groups;
}
