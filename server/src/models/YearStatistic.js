import { DataTypes } from 'sequelize';

/** National figures for one measure of a year with annual totals, derived at import. */
export function defineModel(database) {
  database.define(
    'YearStatistic',
    {
      yearId: { type: DataTypes.TEXT, primaryKey: true },
      measure: { type: DataTypes.TEXT, primaryKey: true },
      /** Members who sat and have a published amount: the 651 of "6th of 651". */
      rankedMemberCount: DataTypes.INTEGER,
      rankedSumPence: DataTypes.BIGINT,
      /** Everybody with an amount in IPSA's file, former members included. */
      publishedMemberCount: DataTypes.INTEGER,
      publishedSumPence: DataTypes.BIGINT,
      /** The typical full year: the median of the MemberTotal rows with isInMedian. */
      medianPence: DataTypes.INTEGER,
      medianMemberCount: DataTypes.INTEGER,
      /**
       * The same median per party, largest party first: [{ party, partyAbbreviation,
       * partyColour, medianPence, memberCount }].
       */
      partyMedians: DataTypes.JSONB,
    },
    { tableName: 'year_statistics' },
  );
}
