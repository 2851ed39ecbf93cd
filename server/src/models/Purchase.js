import { DataTypes, Model } from 'sequelize';

/** One store transaction. Credits live here, not on the install, so Restore cannot copy them. */
export function defineModel(database) {
  class Purchase extends Model {
    static associate({ InstallPurchase }) {
      Purchase.hasMany(InstallPurchase, { as: 'installLinks', foreignKey: 'purchaseId' });
    }
  }

  return Purchase.init(
    {
      id: { type: DataTypes.BIGINT, primaryKey: true, autoIncrement: true },
      /** `apple` or `google`. */
      store: { type: DataTypes.TEXT, allowNull: false },
      /** `production`, or `sandbox` for the free purchases of testers and store reviewers. */
      environment: { type: DataTypes.TEXT, allowNull: false },
      /** Apple's originalTransactionId or Google's purchaseToken. */
      transactionId: { type: DataTypes.TEXT, allowNull: false },
      productId: { type: DataTypes.TEXT, allowNull: false },
      grantedCreditCount: { type: DataTypes.INTEGER, allowNull: false },
      /** Unchanged by a refund, so that a reversed refund returns exactly the unspent credits. */
      remainingCreditCount: { type: DataTypes.INTEGER, allowNull: false },
      revokedAt: DataTypes.DATE,
      /** When the store issued the newest refund or reversal applied; older ones are ignored. */
      revocationReportedAt: DataTypes.DATE,
      acknowledgedAt: DataTypes.DATE,
      consumedAt: DataTypes.DATE,
      settlementAttemptedAt: DataTypes.DATE,
      createdAt: DataTypes.DATE,
    },
    { sequelize: database, tableName: 'purchases' },
  );
}
