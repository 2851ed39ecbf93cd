import { after, before, beforeEach } from 'node:test';
import { QueryTypes } from 'sequelize';
import { importRelease } from '../../../src/releases/importRelease.js';
import { createTestDatabase } from '../../support/database.js';
import { createReleaseFiles, writeFiles } from './release.js';

const RELEASE_TABLES =
  `releases release_parts financial_years constituencies postcode_groups members
  memberships portraits member_years member_totals year_statistics claims claim_statistics divisions
  votes interests`.split(/\s+/);

/** Gives a test file one database, whose release tables are emptied before each test. */
export function useReleaseDatabase({ isEmptiedBeforeEach = true } = {}) {
  const context = {
    query: (sql, bind) => context.database.query(sql, { bind, type: QueryTypes.SELECT }),

    findRows: (modelName, where, options) =>
      context.database.models[modelName].findAll({ where, raw: true, ...options }),

    findRow: async (modelName, where) => (await context.findRows(modelName, where))[0],

    /** Imports only `files`. */
    importFiles: async (files, options) =>
      importRelease(context.database, await writeFiles(files), options),

    /** Imports the complete fixture release with `overrides` applied. */
    importFixture: (overrides, options) =>
      context.importFiles(createReleaseFiles(overrides), options),

    /** A hash of the contents of every release table, read in one snapshot. */
    async hashTables() {
      const hashes = RELEASE_TABLES.map(
        (table) =>
          `(SELECT md5(string_agg(t::text, '' ORDER BY t::text)) FROM ${table} AS t) AS ${table}`,
      );
      return (await context.query(`SELECT ${hashes.join(', ')}`))[0];
    },
  };

  before(async () => Object.assign(context, await createTestDatabase()));
  after(() => context.drop());
  if (isEmptiedBeforeEach) {
    beforeEach(() =>
      context.query(RELEASE_TABLES.map((table) => `DELETE FROM ${table}`).join(';')),
    );
  }
  return context;
}
