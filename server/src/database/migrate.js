import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const serverDirectory = fileURLToPath(new URL('../..', import.meta.url));
const sequelizeCliPath = fileURLToPath(import.meta.resolve('sequelize-cli/lib/sequelize'));

/** Applies the pending migrations with sequelize-cli and returns its output. */
export async function migrateDatabase(databaseUrl) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [sequelizeCliPath, 'db:migrate', '--config', 'sequelize.config.cjs'],
    { cwd: serverDirectory, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
  return stdout;
}
