// Builds the production iOS and Android bundles, prints their sizes, and fails if one contains a
// module from a dev/ directory.

import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const rootDirectory = path.join(import.meta.dirname, '..');
const outputDirectory = path.join(rootDirectory, 'dist');
const DEVELOPMENT_MODULE_PATTERN = /^\/?(server\/)?dev\//;

// Expo ships the Hermes compiler for x64 only on Linux.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

execFileSync(
  'npx',
  ['expo', 'export', '--source-maps', ...(canCompileBytecode ? [] : ['--no-bytecode'])],
  {
    cwd: rootDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_BASE_URL: 'https://api.example.org', ...process.env },
  },
);

const readJson = (fileName) => JSON.parse(readFileSync(path.join(outputDirectory, fileName)));
const getSize = (fileName) => statSync(path.join(outputDirectory, fileName)).size;
const formatMegabytes = (byteCount) => `${(byteCount / 1e6).toFixed(2)} MB`;

for (const [platform, { bundle, assets }] of Object.entries(
  readJson('metadata.json').fileMetadata,
)) {
  const { sources } = readJson(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/App\.jsx$/.test(source))) {
    throw new Error(
      `The ${platform} source map does not list src/App.jsx, so it cannot be checked.`,
    );
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentModules.join(', ')}.`);
  }
  const assetSize = assets.reduce((sum, asset) => sum + getSize(asset.path), 0);
  console.log(
    `${platform}: bundle ${formatMegabytes(getSize(bundle))}, assets ${formatMegabytes(assetSize)}, ` +
      `${sources.length} modules, none from dev/`,
  );
}
