import { DataTypes } from 'sequelize';

/** 1 April to 31 March. The id has the form "2025-26". */
export function defineModel(database) {
  database.define(
    'FinancialYear',
    {
      id: { type: DataTypes.TEXT, primaryKey: true },
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
      /** Date of IPSA's latest publication for the year. */
      releaseDate: DataTypes.DATEONLY,
      /** False while the year is in progress. */
      hasAnnualTotals: DataTypes.BOOLEAN,
      sittingMemberCount: DataTypes.INTEGER,
      /** Members with at least one itemised claim in the year. */
      claimMemberCount: DataTypes.INTEGER,
    },
    { tableName: 'financial_years' },
  );
}
