import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const rootDirectory = path.join(import.meta.dirname, '../..');

export const bundleDirectory = path.resolve(
  rootDirectory,
  process.env.BUNDLE_DIRECTORY ?? 'dev/dist/browser',
);

/** Exports the development entry for the browser. `REUSE_BUNDLE=1` keeps the previous export. */
export default async function buildBundle() {
  if (process.env.REUSE_BUNDLE) return;
  await promisify(execFile)(
    'npx',
    ['expo', 'export', '--platform', 'web', '--output-dir', bundleDirectory],
    // The page and the API share an origin, so each worker can choose its own port.
    {
      cwd: path.join(rootDirectory, 'dev'),
      env: { ...process.env, EXPO_PUBLIC_API_BASE_URL: '/' },
    },
  );
}
