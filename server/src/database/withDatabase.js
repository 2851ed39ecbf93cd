import { checkConnection } from './availability.js';
import { createDatabase } from './connection.js';

/** Connects to `databaseUrl`, runs `use(database)` and closes the connections. */
export async function withDatabase(databaseUrl, use) {
  const database = createDatabase(databaseUrl);
  try {
    await checkConnection(database, databaseUrl);
    return await use(database);
  } finally {
    await database.close();
  }
}
