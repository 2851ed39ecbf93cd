import { DataTypes } from 'sequelize';

/** A recorded vote of the House. The id is Parliament's division id. */
export function defineModel(database) {
  database.define(
    'Division',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      date: DataTypes.DATEONLY,
      number: DataTypes.INTEGER,
      title: DataTypes.TEXT,
      /** The counts are the announced result, which can differ from the number of Vote rows. */
      ayeCount: DataTypes.INTEGER,
      noCount: DataTypes.INTEGER,
      /** A division whose hash is unchanged is not imported again. */
      contentHash: DataTypes.TEXT,
    },
    { tableName: 'divisions' },
  );
}
