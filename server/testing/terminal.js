import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { createTestDatabase, temporaryDatabaseFile } from './databases.js';
import { temporaryFolder } from './folders.js';
import { waitForAddress } from './processes.js';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const ULIMIT_BLOCK_BYTES = 512;

/** Options for a node:test case that needs signals or `ulimit`. */
export const ON_POSIX = { skip: process.platform === 'win32' && 'needs Linux or macOS' };

const withFileLimit = (bytes) => ['sh', '-c', `ulimit -f ${bytes / ULIMIT_BLOCK_BYTES}; exec "$@"`, 'sh'];

/** `stdout` and `stderr` grow as it prints, and `ended` resolves to its exit status. */
function launch(args, { maxFileBytes, ...options }) {
  const [program, ...rest] = [
    ...(maxFileBytes ? withFileLimit(maxFileBytes) : []),
    process.execPath,
    CLI,
    ...args,
  ];
  const child = spawn(program, rest, options);
  const launched = { child, stdout: '', stderr: '', ended: once(child, 'close').then(([status]) => status) };
  for (const stream of ['stdout', 'stderr']) {
    child[stream].setEncoding('utf8').on('data', (text) => (launched[stream] += text));
  }
  return launched;
}

/** Like the test server's `call`, over real HTTP. */
async function callOver(address, method, path, { as, body, query, headers } = {}) {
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
}

/**
 * Runs the real command line in an empty folder, on an empty database or the one at `url`, until the test
 * `t` ends. Each command takes its own settings, and `maxFileBytes`, beyond which none of its files may grow.
 */
export async function terminalFor(t, { url, env } = {}) {
  const folder = temporaryFolder();
  const database = url ? { url } : await createTestDatabase(temporaryDatabaseFile());
  const commands = [];
  t.after(async () => {
    for (const { child } of commands) child.kill('SIGKILL');
    await Promise.all(commands.map(({ ended }) => ended));
    await database.drop?.();
  });

  function start(args, settings, limits) {
    const defaults = { PATH: process.env.PATH, DATABASE_URL: database.url, PORT: '0', ...env };
    commands.push(launch(args, { cwd: folder, env: { ...defaults, ...settings }, ...limits }));
    return commands.at(-1);
  }

  /** Resolves to { status, stdout, stderr } once the command ends. */
  async function run(args, settings, limits) {
    const command = start(args, settings, limits);
    return { status: await command.ended, stdout: command.stdout, stderr: command.stderr };
  }

  /** Resolves once the server listens. Its `stop` resolves to the exit status. */
  async function serve(args, settings, limits) {
    const server = start(args, settings, limits);
    const address = await waitForAddress(server.child);
    return Object.assign(server, {
      address,
      call: (...request) => callOver(address, ...request),
      get: async (path) => (await callOver(address, 'GET', path)).body,
      stop(signal) {
        server.child.kill(signal);
        return server.ended;
      },
    });
  }

  return { folder, url: database.url, run, serve };
}

/** A command that fails must say why in one line. */
export function assertOneLineFailure({ status, stderr }, pattern) {
  assert.match(stderr, /^error: [^\n]+\n$/);
  assert.match(stderr, pattern);
  assert.equal(status, 1);
}
