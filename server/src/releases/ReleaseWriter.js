import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify/sync';
import copyStreams from 'pg-copy-streams';
import { QueryTypes } from 'sequelize';

const COPY_BATCH_ROW_COUNT = 1000;

// Strings are quoted because COPY reads an unquoted empty field as NULL.
const COPY_CSV_OPTIONS = { quoted_string: true, cast: { boolean: String } };

async function* encodeBatches(rows, columns) {
  let batch = [];
  for await (const row of rows) {
    batch.push(columns.map((column) => row[column]));
    if (batch.length < COPY_BATCH_ROW_COUNT) continue;
    yield stringify(batch, COPY_CSV_OPTIONS);
    batch = [];
  }
  if (batch.length > 0) yield stringify(batch, COPY_CSV_OPTIONS);
}

/** Database access for one import. Every statement runs in its single transaction. */
export class ReleaseWriter {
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
    return this.copyText(
      `COPY ${tableName} (${columnList}) FROM STDIN (FORMAT csv)`,
      encodeBatches(
        rows,
        attributes.map(({ fieldName }) => fieldName),
      ),
    );
  }

  /** Replaces the rows that match `where`, by default all. DELETE, unlike TRUNCATE, blocks no reader. */
  async replaceRows(model, rows, { where, exclude } = {}) {
    await this.destroy(model, where);
    return this.copyRows(model, rows, { exclude });
  }
}
