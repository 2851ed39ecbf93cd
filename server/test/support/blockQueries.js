import { selectRows } from '../../src/database/selectRows.js';
import { waitUntil } from './waitUntil.js';

const BLOCKED_QUERIES_SQL = `
  SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

/** Locks `tableName`, which holds a request that reads it in progress until `release` is called. */
export async function blockQueries(database, tableName) {
  const transaction = await database.transaction();
  await database.query(`LOCK TABLE ${tableName}`, { transaction });
  return {
    /** Resolves to the PostgreSQL process id of the blocked query. */
    waitForQuery: () =>
      waitUntil(async () => (await selectRows(database, BLOCKED_QUERIES_SQL))[0]?.pid),
    release: () => transaction.rollback(),
  };
}
