/** Serialises the transactions that use the same `key`, across server instances. */
export async function acquireAdvisoryLock(database, { key, transaction }) {
  await database.query('SELECT pg_advisory_xact_lock(hashtextextended($key, 0))', {
    bind: { key },
    transaction,
  });
}
