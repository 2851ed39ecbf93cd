import { QueryTypes } from 'sequelize';

const VIOLATION_QUERIES = {
  'granted credits differ from remaining plus spent': `
    SELECT purchases.id FROM purchases LEFT JOIN exports ON exports.purchase_id = purchases.id
    GROUP BY purchases.id
    HAVING granted_credit_count <> remaining_credit_count + count(exports.id)`,
  'charged export has no file': `
    SELECT exports.id FROM exports LEFT JOIN export_files ON export_files.export_id = exports.id
    WHERE coalesce(length(content), 0) = 0`,
  'export was charged more than once': `
    SELECT min(id::text) AS id FROM exports
    GROUP BY install_id, draft_hash, format HAVING count(*) > 1`,
  'export spent a purchase that is not linked to its install': `
    SELECT id FROM exports LEFT JOIN install_purchases USING (install_id, purchase_id)
    WHERE install_purchases.install_id IS NULL`,
};

/**
 * Returns a description of each broken ledger invariant. It assumes that the database is less than
 * 24 hours old, so that no free period has ended and no file has expired.
 */
export async function findLedgerViolations(database) {
  const violations = [];
  for (const [description, sql] of Object.entries(VIOLATION_QUERIES)) {
    const rows = await database.query(sql, { type: QueryTypes.SELECT });
    violations.push(...rows.map(({ id }) => `${description}: ${id}`));
  }
  return violations;
}
