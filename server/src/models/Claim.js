import { DataTypes } from 'sequelize';

/**
 * One row of IPSA's claims file. The table also has search_vector, which is matched with
 * `search_vector @@ build_claim_query($yearId, $text)`. Year-wide indexes cover only
 * `NOT is_aggregate`.
 */
export function defineModel(database) {
  database.define(
    'Claim',
    {
      /** Derived from the row's contents, so it is the same in every import. */
      id: { type: DataTypes.TEXT, primaryKey: true },
      memberId: DataTypes.INTEGER,
      yearId: DataTypes.TEXT,
      /** Can fall outside the year. */
      date: DataTypes.DATEONLY,
      /** paidPence minus repaidPence. */
      amountPence: DataTypes.INTEGER,
      /** A yearly total (payroll, travel, rent), not an itemised claim. */
      isAggregate: DataTypes.BOOLEAN,
      category: DataTypes.TEXT,
      /** "Paid", "Repaid", "Not Paid" or "Part Paid". */
      status: DataTypes.TEXT,
      /** One spelling per year, where IPSA's differ only in letter case. */
      costType: DataTypes.TEXT,
      /** IPSA's own category, such as "Staff Travel". */
      sourceCategory: DataTypes.TEXT,
      /** IPSA's reference. Not unique, and null for aggregates or where it is missing. */
      claimNumber: DataTypes.TEXT,
      /** IPSA's Details, or else its Short Description. Null if both are empty. */
      description: DataTypes.TEXT,
      shortDescription: DataTypes.TEXT,
      statusReason: DataTypes.TEXT,
      claimedPence: DataTypes.INTEGER,
      paidPence: DataTypes.INTEGER,
      notPaidPence: DataTypes.INTEGER,
      repaidPence: DataTypes.INTEGER,
    },
    { tableName: 'claims' },
  );
}
