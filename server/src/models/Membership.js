import { DataTypes } from 'sequelize';

/** One Commons seat held in one Parliament. Both dates are inclusive. */
export function defineModel(database) {
  database.define(
    'Membership',
    {
      memberId: { type: DataTypes.INTEGER, primaryKey: true },
      fromDate: { type: DataTypes.DATEONLY, primaryKey: true },
      /** Null while the member holds the seat. */
      toDate: DataTypes.DATEONLY,
      /** Seats abolished before 2010 have no Constituency row. */
      constituencyId: DataTypes.INTEGER,
      constituencyName: DataTypes.TEXT,
    },
    { tableName: 'memberships' },
  );
}
