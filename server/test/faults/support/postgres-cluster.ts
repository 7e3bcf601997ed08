import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { runCommand } from './run-command.js';

export const POSTGRES_BINARY_DIRECTORY = await runCommand('pg_config', ['--bindir']);

function getPostgresBinary(name) {
  return join(POSTGRES_BINARY_DIRECTORY, name);
}

/** PostgreSQL refuses to run as root. */
function runAsClusterOwner(command, commandArguments) {
  return process.getuid() === 0
    ? runCommand('runuser', ['-u', 'postgres', '--', command, ...commandArguments], { cwd: '/' })
    : runCommand(command, commandArguments);
}

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a temporary cluster on a loopback port, so that no existing one is ever stopped. */
export async function createPostgresCluster() {
  const directory = await runAsClusterOwner('mktemp', ['-d', '/tmp/chhavi-postgres-XXXXXX']);
  const port = await findFreePort();
  const serverOptions = `-h 127.0.0.1 -p ${port} -k ${directory} -c fsync=off`;
  const runPgCtl = (...commandArguments) =>
    runAsClusterOwner(getPostgresBinary('pg_ctl'), [...commandArguments, '--pgdata', directory]);

  await runAsClusterOwner(getPostgresBinary('initdb'), [
    '--username=postgres',
    '--auth=trust',
    '--encoding=UTF8',
    '--no-locale',
    '--no-sync',
    directory,
  ]);
  const cluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => runPgCtl('start', '--log', join(directory, 'log'), '--options', serverOptions),
    /** `fast` is an orderly shutdown and `immediate` is a crash. */
    stop: (mode = 'fast') => runPgCtl('stop', '--mode', mode),
    async destroy() {
      await cluster.stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
  await cluster.start();
  return cluster;
}
