import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createTestDatabase, temporaryDatabaseFile } from '../../testing/databases.js';
import { temporaryFolder } from '../../testing/folders.js';
import { waitForAddress } from '../../testing/processes.js';

const CLI = fileURLToPath(new URL('../../cli.js', import.meta.url));

/** Runs the real command line in an empty folder, on a database of its own, until the test `t` ends. */
export async function terminalFor(t) {
  const folder = temporaryFolder();
  const database = await createTestDatabase(temporaryDatabaseFile());
  const children = [];
  t.after(async () => {
    for (const { child } of children) child.kill('SIGKILL');
    await Promise.all(children.map(({ ended }) => ended));
    await database.drop();
  });

  function launch(args, settings) {
    const env = { DATABASE_URL: database.url, PORT: '0', ...settings };
    const child = spawn(process.execPath, [CLI, ...args], { cwd: folder, env });
    children.push({ child, ended: once(child, 'close').then(([status]) => status) });
    return children.at(-1);
  }

  /** Resolves to { status, stdout, stderr } once the command ends. */
  async function run(args, settings) {
    const { child, ended } = launch(args, settings);
    const [status, stdout, stderr] = await Promise.all([ended, text(child.stdout), text(child.stderr)]);
    return { status, stdout, stderr };
  }

  /** Resolves once the server listens. `ended` resolves to its exit status. */
  async function serve(args, settings) {
    const { child, ended } = launch(args, settings);
    let printed = '';
    child.stdout.on('data', (chunk) => (printed += chunk));
    const address = await waitForAddress(child);
    const get = async (path) => (await fetch(address + path)).json();
    const post = (path, body) =>
      fetch(address + path, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
    return { child, ended, address, get, post, printed: () => printed };
  }

  return { folder, url: database.url, run, serve };
}
