import { once } from 'node:events';
import { checkConnection } from './database/availability.js';
import { createDatabase } from './database/connection.js';
import { createRenderer } from './graphics/createRenderer.js';
import { createHttpServer } from './http/createHttpServer.js';
import { createLogger } from './monitoring/logger.js';
import { startBillingJobs } from './purchases/jobs.js';

/** Longer than a proxy's usual 60 s, so the proxy never reuses a socket that is being closed. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 100;

/** The timeouts turn an unresponsive PostgreSQL into 503 responses instead of a growing queue. */
const DATABASE_OPTIONS = {
  pool: { max: 10, acquire: 7000 },
  dialectOptions: { keepAlive: true, connectionTimeoutMillis: 3000, query_timeout: 15_000 },
};

async function checkSchema(database) {
  if (await database.getQueryInterface().tableExists('releases')) return;
  throw new Error('The database has no tables. Run `npm --prefix server run migrate` first.');
}

async function listen(app, port) {
  const server = createHttpServer(app, { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }).listen(port);
  try {
    await once(server, 'listening');
    return server;
  } catch (error) {
    throw new Error(`Cannot listen on port ${port} (${error.code}). Set PORT to a free port.`);
  }
}

/** Lets the requests in progress finish, for at most SHUTDOWN_TIMEOUT_MS. */
async function closeServer(server) {
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  // `close` ends only the connections that are idle now, not those that become idle later.
  const interval = setInterval(
    () => server.closeIdleConnections(),
    IDLE_CONNECTION_CHECK_INTERVAL_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timeout);
  clearInterval(interval);
}

function waitForStopSignal() {
  // The listeners stay, because npm forwards a second SIGINT after the terminal's.
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves the app that `createApp` builds until SIGINT or SIGTERM, then releases everything. */
export async function runServer({ config, storeVerifiers, createApp }) {
  const database = createDatabase(config.databaseUrl, DATABASE_OPTIONS);
  await checkConnection(database, config.databaseUrl);
  await checkSchema(database);

  const logger = createLogger(config);
  const renderer = createRenderer();
  const app = createApp({ database, config, logger, storeVerifiers, renderer });
  const server = await listen(app, config.port);
  const jobs = startBillingJobs({ database, storeVerifiers, logger });
  const stopSignal = waitForStopSignal();
  logger.info({ port: server.address().port }, 'listening');

  logger.info({ signal: await stopSignal }, 'stopping');
  await Promise.all([closeServer(server), jobs.stop()]);
  await Promise.all([renderer.close(), database.close()]);
}
