import { QueryTypes } from 'sequelize';

/** Runs a SELECT with `$name` parameters from `bind` and returns its rows as plain objects. */
export function selectRows(database, sql, { bind, transaction } = {}) {
  return database.query(sql, { type: QueryTypes.SELECT, bind, transaction });
}
