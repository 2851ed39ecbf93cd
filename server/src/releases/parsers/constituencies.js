import { readCsvHeader } from './csvHeader.js';
import { readCsvRows } from './csvRows.js';
import { parseDate, parseId, ValueError } from './values.js';

const LAST_DAY_OF_2010_SET = '2024-05-30';

function getBoundarySet(endDate) {
  if (endDate === null) return 2024;
  return endDate === LAST_DAY_OF_2010_SET ? 2010 : null;
}

function parseOnsCode(text) {
  if (!/^[ENSW]\d{8}$/i.test(text)) throw new ValueError('expected a code such as E14000530');
  return text.toUpperCase();
}

/** Reads the seats of the 2010 and 2024 boundary sets. Seats abolished earlier are left out. */
export async function readConstituencies(path) {
  const header = await readCsvHeader(path, 'Constituency_Id');
  const constituencies = [];
  const linesByKey = new Map();

  for await (const row of readCsvRows(header)) {
    const boundarySet = getBoundarySet(row.parseOptional('EndDate', parseDate));
    if (boundarySet === null) continue;
    const id = row.parse('Constituency_Id', parseId);
    const onsCode = row.parse('ONSCode', parseOnsCode);
    for (const key of [`id ${id}`, `code ${onsCode} of the ${boundarySet} set`]) {
      if (linesByKey.has(key)) throw row.createError(`${key} repeats line ${linesByKey.get(key)}.`);
      linesByKey.set(key, row.line);
    }
    constituencies.push({ id, name: row.getText('Name'), boundarySet, onsCode });
  }

  if (constituencies.length === 0) {
    throw header.createError('no row has an empty EndDate or the EndDate 30/05/2024.');
  }
  return constituencies;
}
