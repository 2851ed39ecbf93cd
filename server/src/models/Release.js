import { DataTypes } from 'sequelize';

/** One row per import that changed data. The highest id describes the data being served. */
export function defineModel(database) {
  database.define(
    'Release',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true, autoIncrement: true },
      importedAt: DataTypes.DATE,
      isSample: DataTypes.BOOLEAN,
      parliamentDownloadDate: DataTypes.DATEONLY,
      /** Date of the register of interests. Null until interests are loaded. */
      registerDate: DataTypes.DATEONLY,
      /** Members whose entries were skipped, because they were unknown when the register loaded. */
      registerSkippedMemberIds: DataTypes.ARRAY(DataTypes.INTEGER),
      /** The loaded categories in register order: [{ number: "1.1", name }]. */
      interestCategories: DataTypes.JSONB,
    },
    { tableName: 'releases' },
  );
}
