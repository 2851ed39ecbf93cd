import { DataTypes } from 'sequelize';

/** Square crops of an official portrait. A member without a portrait has no row. */
export function defineModel(database) {
  database.define(
    'Portrait',
    {
      memberId: { type: DataTypes.INTEGER, primaryKey: true },
      /** Hash of the source file. */
      contentHash: DataTypes.TEXT,
      /** At most 256 pixels wide. */
      phoneJpeg: DataTypes.BLOB,
      /** At most 512 pixels wide. */
      graphicJpeg: DataTypes.BLOB,
    },
    { tableName: 'portraits' },
  );
}
