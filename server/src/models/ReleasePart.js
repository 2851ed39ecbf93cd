import { DataTypes } from 'sequelize';

/** The last import of each part of a release directory, such as "members" or "claims/2025-26". */
export function defineModel(database) {
  database.define(
    'ReleasePart',
    {
      name: { type: DataTypes.TEXT, primaryKey: true },
      /** A part whose hash is unchanged is skipped. */
      contentHash: DataTypes.TEXT,
      /** A replacement with far fewer rows is refused. */
      rowCount: DataTypes.INTEGER,
    },
    { tableName: 'release_parts' },
  );
}
