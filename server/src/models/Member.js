import { DataTypes } from 'sequelize';

/** A person with at least one Commons membership. The id is Parliament's member id. */
export function defineModel(database) {
  database.define(
    'Member',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      /** The latest Commons name, never a later peerage. */
      name: DataTypes.TEXT,
      /** Surname first. */
      sortName: DataTypes.TEXT,
      initials: DataTypes.TEXT,
      /** True if a membership has no end date. */
      isCurrent: DataTypes.BOOLEAN,
      /**
       * [{ fromDate, toDate }], oldest first. Memberships that only a dissolution separates are
       * one period. toDate is null while the member sits.
       */
      servicePeriods: DataTypes.JSONB,
      /** [{ fromDate, name, abbreviation, colour }], oldest first. Input of MemberYear.party. */
      partyHistory: DataTypes.JSONB,
    },
    { tableName: 'members' },
  );
}
