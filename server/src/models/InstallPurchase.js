import { DataTypes } from 'sequelize';

/** Lets an install spend a purchase's credits. Several installs can share one purchase. */
export function defineModel(database) {
  return database.define(
    'InstallPurchase',
    {
      installId: { type: DataTypes.UUID, primaryKey: true },
      purchaseId: { type: DataTypes.BIGINT, primaryKey: true },
    },
    { tableName: 'install_purchases' },
  );
}
