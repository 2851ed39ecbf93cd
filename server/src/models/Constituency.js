import { DataTypes } from 'sequelize';

/** A seat of the 2010 or 2024 boundary set. Names and ONS codes repeat across the sets. */
export function defineModel(database) {
  database.define(
    'Constituency',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      name: DataTypes.TEXT,
      boundarySet: DataTypes.SMALLINT,
      onsCode: DataTypes.TEXT,
    },
    { tableName: 'constituencies' },
  );
}
