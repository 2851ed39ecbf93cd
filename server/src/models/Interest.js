import { DataTypes } from 'sequelize';

/** The newest version of an entry in the register of interests. No address column is stored. */
export function defineModel(database) {
  database.define(
    'Interest',
    {
      id: { type: DataTypes.INTEGER, primaryKey: true },
      /** For a payment, the employment that names the payer. */
      parentId: DataTypes.INTEGER,
      memberId: DataTypes.INTEGER,
      category: DataTypes.TEXT,
      /** "1", "1.1", "10". */
      categoryNumber: DataTypes.TEXT,
      /** Sort key of categoryNumber: 100, 101, 1000. */
      categoryOrder: DataTypes.INTEGER,
      summary: DataTypes.TEXT,
      /** Null for some entries; show publishedDate then. */
      registeredDate: DataTypes.DATEONLY,
      publishedDate: DataTypes.DATEONLY,
      updatedDate: DataTypes.DATEONLY,
      /** The employer, ultimate payer or donors, where the entry names them. */
      payerName: DataTypes.TEXT,
      /** Published detail that the summary does not contain. */
      description: DataTypes.TEXT,
      /** For a visit, the sum over its donors. */
      valuePence: DataTypes.BIGINT,
      /** "Monetary" or "In kind". */
      paymentType: DataTypes.TEXT,
      /** Such as "Monthly": valuePence is then the amount per period. */
      paymentRegularity: DataTypes.TEXT,
      isPaymentDonated: DataTypes.BOOLEAN,
      hoursWorked: DataTypes.DOUBLE,
      /** Such as "Weekly": hoursWorked is then the time per period. */
      hoursPeriod: DataTypes.TEXT,
      receivedDate: DataTypes.DATEONLY,
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
    },
    { tableName: 'interests' },
  );
}
