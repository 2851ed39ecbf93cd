import { DataTypes } from 'sequelize';

/** The remote flags. The table has exactly one row. */
export function defineModel(database) {
  database.define(
    'Flags',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      /** False stops new sales and exports. */
      purchasesEnabled: DataTypes.BOOLEAN,
      /** False removes portraits from graphics. */
      graphicPortraitsEnabled: DataTypes.BOOLEAN,
    },
    { tableName: 'flags' },
  );
}
