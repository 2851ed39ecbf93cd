import { createWriteStream } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { stringify } from 'csv-stringify/sync';

const ROWS_PER_CHUNK = 2000;

function* generateCsvChunks(header, rows, byteOrderMarkCount) {
  yield '\uFEFF'.repeat(byteOrderMarkCount) + stringify([header]);
  let chunkRows = [];
  for (const row of rows) {
    chunkRows.push(row);
    if (chunkRows.length === ROWS_PER_CHUNK) {
      yield stringify(chunkRows);
      chunkRows = [];
    }
  }
  yield stringify(chunkRows);
}

/** Streams the iterable `rows` to `filePath`, gzipped if the path ends in ".gz". */
export async function writeCsvFile(filePath, { header, rows, byteOrderMarkCount = 1 }) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await pipeline(
    generateCsvChunks(header, rows, byteOrderMarkCount),
    ...(filePath.endsWith('.gz') ? [createGzip()] : []),
    createWriteStream(filePath),
  );
}

export async function writeJsonFile(filePath, value) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(value));
}

/** "2025-06-14" → "14/06/2025". */
export function formatCsvDate(isoDate) {
  return isoDate.split('-').reverse().join('/');
}

/** 123456 → "1234.56". */
export function formatCsvAmount(amountPence) {
  return (amountPence / 100).toFixed(2);
}

/** "2025-06-14" → "2025-06-14T00:00:00". Null stays null. */
export function formatApiDate(isoDate) {
  return isoDate && `${isoDate}T00:00:00`;
}
