import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { waitForOutput } from './processes.js';

const SUPERUSER = 'postgres';
const FAST_SHUTDOWN = 'SIGINT';
const IMMEDIATE_SHUTDOWN = 'SIGQUIT';

/** For tests, which never cut the power. Without these a cluster has PostgreSQL's durable defaults. */
export const UNSYNCED = { fsync: 'off', full_page_writes: 'off' };

const outputOf = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return null;
  return { uid: Number(outputOf('id', '-u', SUPERUSER)), gid: Number(outputOf('id', '-g', SUPERUSER)) };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/**
 * Starts a throwaway PostgreSQL cluster on a free loopback port. `settings` are postgresql.conf's.
 * `stop` and `start` keep its data and address; `remove` deletes it.
 */
export async function startCluster(settings = {}) {
  const programs = outputOf('pg_config', '--bindir');
  const folder = mkdtempSync(join(tmpdir(), 'cafe-deals-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const asOwner = { ...owner, cwd: folder, stdio: ['ignore', 'pipe', 'pipe'] };
  const initOptions = ['-U', SUPERUSER, '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync'];
  execFileSync(join(programs, 'initdb'), ['-D', folder, ...initOptions], asOwner);

  const port = await freePort();
  const address = { port, listen_addresses: '127.0.0.1', unix_socket_directories: '' };
  const options = Object.entries({ ...settings, ...address }).map(([name, value]) => `--${name}=${value}`);
  let server;
  const abandon = () => server.kill(IMMEDIATE_SHUTDOWN);
  process.on('exit', abandon);

  async function start() {
    server = spawn(join(programs, 'postgres'), ['-D', folder, ...options], asOwner);
    await waitForOutput(server, /ready to accept connections/);
  }

  async function stop({ crash = false } = {}) {
    if (server.kill(crash ? IMMEDIATE_SHUTDOWN : FAST_SHUTDOWN)) await once(server, 'close');
  }

  async function remove() {
    await stop({ crash: true });
    process.off('exit', abandon);
    rmSync(folder, { recursive: true });
  }

  await start();
  return { url: `postgres://${SUPERUSER}@127.0.0.1:${port}/postgres`, start, stop, remove };
}
