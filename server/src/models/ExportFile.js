import { DataTypes } from 'sequelize';

/** The latest rendering of an export. It is deleted after `expiresAt`. */
export function defineModel(database) {
  return database.define(
    'ExportFile',
    {
      exportId: { type: DataTypes.UUID, primaryKey: true },
      /** The random part of the file's URL. It is a bearer credential. */
      token: { type: DataTypes.TEXT, allowNull: false },
      /** The release whose figures the file shows. */
      releaseId: { type: DataTypes.INTEGER, allowNull: false },
      memberName: { type: DataTypes.TEXT, allowNull: false },
      altText: { type: DataTypes.TEXT, allowNull: false },
      content: { type: DataTypes.BLOB, allowNull: false },
      expiresAt: { type: DataTypes.DATE, allowNull: false },
    },
    { tableName: 'export_files' },
  );
}
