import { Transaction } from 'sequelize';

/** Runs `read(transaction)`. Its queries see one release, even if an import commits meanwhile. */
export function readSnapshot(database, read) {
  return database.transaction(
    { isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ },
    read,
  );
}
