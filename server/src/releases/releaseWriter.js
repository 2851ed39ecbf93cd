import { pipeline } from 'node:stream/promises';
import copyStreams from 'pg-copy-streams';
import { QueryTypes } from 'sequelize';

const COPY_CHUNK_LENGTH = 65_536;
const COPY_ESCAPES = { '\\': '\\\\', '\t': '\\t', '\n': '\\n', '\r': '\\r' };

/** One field in COPY's text format. Objects and arrays are written as JSON. */
function encodeField(value) {
  if (value === null || value === undefined) return '\\N';
  const text = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return text.replace(/[\\\t\n\r]/g, (character) => COPY_ESCAPES[character]);
}

async function* encodeRows(rows, attributeNames) {
  let chunk = '';
  for await (const row of rows) {
    chunk += `${attributeNames.map((name) => encodeField(row[name])).join('\t')}\n`;
    if (chunk.length < COPY_CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  if (chunk) yield chunk;
}

/** Lifts the limits that suit requests. JIT compilation costs more than it saves on these queries. */
const BULK_SETTINGS_SQL = `
  SET LOCAL statement_timeout = 0;
  SET LOCAL idle_in_transaction_session_timeout = 0;
  SET LOCAL work_mem = '64MB';
  SET LOCAL jit = off`;

/** Bulk database access. Every statement runs in the writer's transaction. */
class ReleaseWriter {
  constructor(database, transaction) {
    this.database = database;
    this.models = database.models;
    this.transaction = transaction;
  }

  /** Runs bound SQL and returns its rows. */
  query(sql, bind) {
    return this.database.query(sql, {
      bind,
      transaction: this.transaction,
      type: QueryTypes.SELECT,
    });
  }

  findAll(model, options) {
    return model.findAll({ ...options, raw: true, transaction: this.transaction });
  }

  destroy(model, where = {}) {
    return model.destroy({ where, transaction: this.transaction });
  }

  upsert(model, values) {
    return model.upsert(values, { transaction: this.transaction });
  }

  /** Feeds `chunks` to a COPY FROM STDIN statement and returns the row count. */
  async copyText(sql, chunks) {
    const copyStream = this.transaction.connection.query(copyStreams.from(sql));
    await pipeline(chunks, copyStream);
    return copyStream.rowCount;
  }

  /**
   * Streams objects into the model's table, or a staging table with the same columns, and returns
   * the row count. `rows` may be asynchronous, but cannot query: COPY occupies the connection.
   */
  copyRows(model, rows, { tableName = model.tableName, exclude = [] } = {}) {
    const attributes = Object.values(model.getAttributes()).filter(
      ({ fieldName }) => !exclude.includes(fieldName),
    );
    const columnList = attributes.map(({ field }) => field).join(', ');
    const attributeNames = attributes.map(({ fieldName }) => fieldName);
    const sql = `COPY ${tableName} (${columnList}) FROM STDIN`;
    return this.copyText(sql, encodeRows(rows, attributeNames));
  }

  /** Replaces the rows that match `where`, by default all. DELETE, unlike TRUNCATE, blocks no reader. */
  async replaceRows(model, rows, { where, exclude } = {}) {
    await this.destroy(model, where);
    return this.copyRows(model, rows, { exclude });
  }
}

/** Runs `useWriter(writer)` in a new transaction, which commits unless it throws. */
export function withReleaseWriter(database, useWriter) {
  return database.transaction(async (transaction) => {
    const writer = new ReleaseWriter(database, transaction);
    await writer.query(BULK_SETTINGS_SQL);
    return useWriter(writer);
  });
}
