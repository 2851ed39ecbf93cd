'use strict';

// These tables have no foreign key to release data, so an import never touches them.
module.exports = {
  async up(queryInterface, { BIGINT, BLOB, DATE, INTEGER, TEXT, UUID, Op, col, fn }) {
    await queryInterface.sequelize.transaction(async (transaction) => {
      await queryInterface.createTable(
        'purchases',
        {
          id: { type: BIGINT, primaryKey: true, autoIncrement: true },
          store: { type: TEXT, allowNull: false },
          environment: { type: TEXT, allowNull: false },
          transaction_id: { type: TEXT, allowNull: false },
          product_id: { type: TEXT, allowNull: false },
          granted_credit_count: { type: INTEGER, allowNull: false },
          remaining_credit_count: { type: INTEGER, allowNull: false },
          revoked_at: DATE,
          revocation_reported_at: DATE,
          acknowledged_at: DATE,
          consumed_at: DATE,
          settlement_attempted_at: DATE,
          created_at: { type: DATE, allowNull: false, defaultValue: fn('now') },
        },
        { transaction },
      );
      await queryInterface.addIndex('purchases', ['store', 'transaction_id', 'environment'], {
        unique: true,
        transaction,
      });
      await queryInterface.addIndex('purchases', ['created_at'], {
        where: { environment: 'sandbox' },
        transaction,
      });
      await queryInterface.addConstraint('purchases', {
        type: 'check',
        fields: ['remaining_credit_count'],
        where: { remaining_credit_count: { [Op.gte]: 0, [Op.lte]: col('granted_credit_count') } },
        transaction,
      });

      await queryInterface.createTable(
        'install_purchases',
        {
          install_id: { type: UUID, primaryKey: true },
          purchase_id: { type: BIGINT, primaryKey: true, references: { model: 'purchases' } },
        },
        { transaction },
      );

      await queryInterface.createTable(
        'exports',
        {
          id: { type: UUID, primaryKey: true },
          install_id: { type: UUID, allowNull: false },
          purchase_id: { type: BIGINT, allowNull: false, references: { model: 'purchases' } },
          draft_hash: { type: TEXT, allowNull: false },
          format: { type: TEXT, allowNull: false },
          member_id: { type: INTEGER, allowNull: false },
          year_id: { type: TEXT, allowNull: false },
          layout: { type: TEXT, allowNull: false },
          created_at: { type: DATE, allowNull: false, defaultValue: fn('now') },
        },
        { transaction },
      );
      await queryInterface.addIndex('exports', ['install_id', 'created_at'], { transaction });

      await queryInterface.createTable(
        'export_files',
        {
          export_id: { type: UUID, primaryKey: true, references: { model: 'exports' } },
          token: { type: TEXT, allowNull: false, unique: true },
          release_id: { type: INTEGER, allowNull: false },
          member_name: { type: TEXT, allowNull: false },
          alt_text: { type: TEXT, allowNull: false },
          content: { type: BLOB, allowNull: false },
          expires_at: { type: DATE, allowNull: false },
        },
        { transaction },
      );
      await queryInterface.addIndex('export_files', ['expires_at'], { transaction });
      // PNG and PDF data is compressed already; compressing it again only costs time.
      await queryInterface.sequelize.query(
        'ALTER TABLE export_files ALTER COLUMN content SET STORAGE EXTERNAL',
        { transaction },
      );
    });
  },

  async down(queryInterface) {
    for (const tableName of ['export_files', 'exports', 'install_purchases', 'purchases']) {
      await queryInterface.dropTable(tableName);
    }
  },
};
