import { DataTypes } from 'sequelize';

/** Count and sum of a year's itemised claims per filter combination, derived at import. */
export function defineModel(database) {
  database.define(
    'ClaimStatistic',
    {
      yearId: { type: DataTypes.TEXT, primaryKey: true },
      category: { type: DataTypes.TEXT, primaryKey: true },
      costType: { type: DataTypes.TEXT, primaryKey: true },
      status: { type: DataTypes.TEXT, primaryKey: true },
      claimCount: DataTypes.INTEGER,
      amountPence: DataTypes.BIGINT,
    },
    { tableName: 'claim_statistics' },
  );
}
