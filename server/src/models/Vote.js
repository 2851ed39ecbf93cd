import { DataTypes } from 'sequelize';

/** How a member voted in a division. An absent member has no row. */
export function defineModel(database) {
  database.define(
    'Vote',
    {
      memberId: { type: DataTypes.INTEGER, primaryKey: true },
      /** Division.date, repeated so that the primary key serves paging by date. */
      date: { type: DataTypes.DATEONLY, primaryKey: true },
      divisionId: { type: DataTypes.INTEGER, primaryKey: true },
      /** "aye", "no" or "both". A teller counts for their side. */
      vote: DataTypes.TEXT,
      isTeller: DataTypes.BOOLEAN,
    },
    { tableName: 'votes' },
  );
}
