// Starts the development server and Expo together. When either exits, the other is stopped.

const fs = require('node:fs');
const path = require('node:path');
const { concurrently } = require('concurrently');

const serverDirectory = path.join(__dirname, '../server');
const environmentPath = path.join(serverDirectory, '.env');

if (!fs.existsSync(path.join(serverDirectory, 'node_modules'))) {
  console.error('server/node_modules is missing. Run `npm ci --prefix server` first.');
  process.exit(1);
}
if (fs.existsSync(environmentPath)) process.loadEnvFile(environmentPath);

const port = process.env.PORT ?? '4000';

concurrently(
  [
    {
      command: 'node dev/server.js',
      cwd: serverDirectory,
      env: { PORT: port, LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn' },
    },
    {
      // --offline: the project uses no Expo account or hosted service.
      command: 'expo start dev --offline',
      env: { EXPO_PUBLIC_API_PORT: port, EXPO_NO_TELEMETRY: '1' },
    },
  ],
  // `raw` keeps the terminal attached, for Expo's QR code and key commands.
  { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
).result.catch(() => {
  process.exitCode = 1;
});
