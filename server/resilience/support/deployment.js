import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { openDatabase } from '../../db/database.js';
import { createTestDatabase, temporaryDatabaseFile } from '../../testing/databases.js';
import { waitForAddress } from '../../testing/processes.js';
import { seedsFor } from '../../testing/seeds.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));
const ULIMIT_BLOCK_BYTES = 512;

/** Windows has neither signals nor `ulimit`. */
export const ON_POSIX = { skip: process.platform === 'win32' && 'needs Linux or macOS' };

export const UNLIMITED_RATE = { RATE_LIMIT_PER_MINUTE: '100000000' };

// `serve` insists on these, though only a test of signing in sends mail.
const MAIL_SETTINGS = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'deals@example.com' };

/** Runs `cafe-deals` in a process of its own. `ended` resolves to its exit status. */
function launch(args, { env, maxFileBytes }) {
  const command = [process.execPath, CLI, ...args];
  if (maxFileBytes) {
    command.unshift('sh', '-c', `ulimit -f ${Math.ceil(maxFileBytes / ULIMIT_BLOCK_BYTES)}; exec "$@"`, 'sh');
  }
  const child = spawn(command[0], command.slice(1), { env: { PATH: process.env.PATH, ...env } });
  const launched = { child, output: '', ended: once(child, 'close').then(([status]) => status) };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (launched.output += text));
  }
  return launched;
}

/** Like the test server's `call`, over real HTTP. */
const callerOf =
  (address) =>
  async (method, path, { as, body, query, headers } = {}) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(address + path + (query ? `?${new URLSearchParams(query)}` : ''), {
      method,
      redirect: 'manual',
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(as && { authorization: `Bearer ${as.token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const gaveJson = response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: await (gaveJson ? response.json() : response.text()) };
  };

/**
 * An empty database, or the one at `url`, and real processes on it, all ended with the node:test case `t`.
 * Each process takes `env` and `maxFileBytes`, beyond which no file of its may grow.
 */
export async function deploymentFor(t, { url, env: sharedEnv } = {}) {
  const database = url ? { url } : await createTestDatabase(temporaryDatabaseFile());
  const processes = [];
  const connections = [];
  t.after(async () => {
    for (const { child } of processes) child.kill('SIGKILL');
    await Promise.all([...processes.map(({ ended }) => ended), ...connections.map((db) => db.close())]);
    await database.drop?.();
  });

  function start(args, { env, maxFileBytes } = {}) {
    const settings = { DATABASE_URL: database.url, PORT: '0', ...MAIL_SETTINGS, ...UNLIMITED_RATE };
    processes.push(launch(args, { env: { ...settings, ...sharedEnv, ...env }, maxFileBytes }));
    return processes.at(-1);
  }

  return {
    url: database.url,

    /** The test's own connection, with its seeds. */
    async connect() {
      const db = await openDatabase(database.url);
      connections.push(db);
      return { db, ...seedsFor({ db, clock: Date }) };
    },

    /** Resolves when `serve` is ready. */
    async serve(options) {
      const server = start(['serve'], options);
      const address = await waitForAddress(server.child);
      const stop = (signal) => {
        server.child.kill(signal);
        return server.ended;
      };
      return Object.assign(server, { address, call: callerOf(address), stop });
    },

    /** Resolves when the command has ended. */
    async run(args, options) {
      const command = start(args, options);
      return { status: await command.ended, output: command.output };
    },
  };
}
