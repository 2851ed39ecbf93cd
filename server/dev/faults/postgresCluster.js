import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

async function readOutput(command, commandArguments, options) {
  return (await promisify(execFile)(command, commandArguments, options)).stdout.trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` account. */
async function getClusterOwner() {
  if (process.getuid() !== 0) return { uid: process.getuid(), gid: process.getgid() };
  return {
    uid: Number(await readOutput('id', ['-u', 'postgres'])),
    gid: Number(await readOutput('id', ['-g', 'postgres'])),
  };
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a temporary cluster on loopback from the installed PostgreSQL. `stop` deletes it. */
export async function startPostgresCluster() {
  const binaryDirectory = await readOutput('pg_config', ['--bindir']);
  const owner = await getClusterOwner();
  const port = await findFreePort();
  const directory = await mkdtemp(join(tmpdir(), 'seat-ledger-cluster-'));
  await chown(directory, owner.uid, owner.gid);

  function runProgram(name, ...programArguments) {
    const options = { ...owner, cwd: directory };
    return readOutput(join(binaryDirectory, name), ['-D', 'data', ...programArguments], options);
  }

  function startServer() {
    const settings = `-p ${port} -h 127.0.0.1 -k ${directory}`;
    return runProgram('pg_ctl', 'start', '--log=postgres.log', '-o', settings);
  }

  /** An immediate stop is a crash: the next start recovers from the write-ahead log. */
  function crashServer() {
    return runProgram('pg_ctl', 'stop', '--mode=immediate');
  }

  await runProgram('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-sync');
  await startServer();

  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/seat_ledger`,
    restart: () => crashServer().then(startServer),
    stop: () => crashServer().finally(() => rm(directory, { recursive: true })),
  };
}
