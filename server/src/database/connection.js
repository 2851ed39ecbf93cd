import { readdir } from 'node:fs/promises';
import pg from 'pg';
import { Sequelize } from 'sequelize';

// Sums of pence and row counts are far below 2^53, so BIGINT is read as a number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const modelDirectory = new URL('../models/', import.meta.url);
const modelModules = await Promise.all(
  (await readdir(modelDirectory)).map((fileName) => import(new URL(fileName, modelDirectory))),
);

/** Returns a Sequelize instance with every model of src/models in `database.models`. */
export function createDatabase(databaseUrl, options = {}) {
  const database = new Sequelize(databaseUrl, {
    logging: false,
    define: { underscored: true, timestamps: false },
    hooks: {
      // Member search: at the default of 0.6, a surname with a missing or swapped letter does not match.
      afterConnect: (connection) =>
        connection.query('SET pg_trgm.word_similarity_threshold = 0.35'),
    },
    ...options,
  });
  for (const { defineModel } of modelModules) defineModel(database);
  for (const model of Object.values(database.models)) model.associate?.(database.models);
  return database;
}
