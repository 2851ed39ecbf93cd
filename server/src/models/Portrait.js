import { DataTypes } from 'sequelize';

/** Square crops of an official portrait. A member without a portrait has no row. */
export function defineModel(database) {
  database.define(
    'Portrait',
    {
      memberId: { type: DataTypes.INTEGER, primaryKey: true },
      /** Hash of the source file. */
      contentHash: DataTypes.TEXT,
      /** 256 by 256 pixels. */
      phoneJpeg: DataTypes.BLOB,
      /** 512 by 512 pixels. */
      graphicJpeg: DataTypes.BLOB,
    },
    { tableName: 'portraits' },
  );
}
