import { DataTypes, Model } from 'sequelize';

/** One spent credit. The row outlives its file, so the ledger always adds up. */
export function defineModel(database) {
  class Export extends Model {
    static associate({ ExportFile }) {
      Export.hasOne(ExportFile, { as: 'file', foreignKey: 'exportId' });
    }
  }

  return Export.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      installId: { type: DataTypes.UUID, allowNull: false },
      purchaseId: { type: DataTypes.BIGINT, allowNull: false },
      draftHash: { type: DataTypes.TEXT, allowNull: false },
      format: { type: DataTypes.TEXT, allowNull: false },
      memberId: { type: DataTypes.INTEGER, allowNull: false },
      yearId: { type: DataTypes.TEXT, allowNull: false },
      layout: { type: DataTypes.TEXT, allowNull: false },
      createdAt: DataTypes.DATE,
    },
    { sequelize: database, tableName: 'exports' },
  );
}
