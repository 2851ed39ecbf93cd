import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

const SERVER_PATH = fileURLToPath(new URL('../server.js', import.meta.url));

/** Starts the development server in its own process, on a free port. */
export async function startServerProcess(databaseUrl) {
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      LOG_LEVEL: 'info',
      RELEASE_DIRECTORY: '',
      WRITE_RATE_LIMIT_PER_MINUTE: '1000000',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');

  const port = await new Promise((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.includes('"msg":"listening"')) resolve(JSON.parse(line).port);
    });
    exited.then(([exitCode]) => reject(new Error(`The server exited with code ${exitCode}.`)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
