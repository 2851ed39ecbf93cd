import { DataTypes } from 'sequelize';

/**
 * One measure of IPSA's annual file. A member in the file has six rows for the year: the total
 * and five categories. No rows means that nothing was published.
 */
export function defineModel(database) {
  database.define(
    'MemberTotal',
    {
      memberId: { type: DataTypes.INTEGER, primaryKey: true },
      yearId: { type: DataTypes.TEXT, primaryKey: true },
      measure: { type: DataTypes.TEXT, primaryKey: true },
      /** Null if IPSA gives no figure for the category, which differs from zero. */
      amountPence: DataTypes.INTEGER,
      /** "capped", "uncapped", "none" or "not_published". Null for the total. */
      budgetState: DataTypes.TEXT,
      /** Set only when budgetState is "capped". */
      budgetPence: DataTypes.INTEGER,
      /** IPSA's wording. */
      budgetReason: DataTypes.TEXT,
      /** 1, 2, 2, 4 among the members who sat. Null for other members and for a null amount. */
      nationalRank: DataTypes.INTEGER,
      /** Ranked members with this amount, this member included. */
      tieCount: DataTypes.INTEGER,
      /**
       * The amount is part of the typical full year: the member sat all year and, for
       * accommodation, had such a budget.
       */
      isInMedian: DataTypes.BOOLEAN,
    },
    { tableName: 'member_totals' },
  );
}
