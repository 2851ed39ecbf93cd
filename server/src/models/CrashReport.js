import { DataTypes } from 'sequelize';

/** An uncaught error of the app. Nothing in a row identifies the install or its user. */
export function defineModel(database) {
  database.define(
    'CrashReport',
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      createdAt: DataTypes.DATE,
      platform: DataTypes.TEXT,
      appVersion: DataTypes.TEXT,
      message: DataTypes.TEXT,
      stack: DataTypes.TEXT,
      componentStack: DataTypes.TEXT,
    },
    { tableName: 'crash_reports' },
  );
}
