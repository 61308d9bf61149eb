import { openDatabase } from '../../db/database.js';
import { seedsFor } from '../../testing/seeds.js';
import { terminalFor } from '../../testing/terminal.js';

export const UNLIMITED_RATE = { RATE_LIMIT_PER_MINUTE: '100000000' };

// `serve` insists on these, though only a test of signing in sends mail.
const MAIL_SETTINGS = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'deals@example.com' };

/** A terminal that is set up for `serve`. `connect` resolves to the test's own connection, with its seeds. */
export async function deploymentFor(t, { url, env } = {}) {
  const connections = [];
  t.after(() => Promise.all(connections.map((db) => db.close())));
  const terminal = await terminalFor(t, { url, env: { ...MAIL_SETTINGS, ...UNLIMITED_RATE, ...env } });
  return {
    ...terminal,
    serve: (limits) => terminal.serve(['serve'], {}, limits),
    async connect() {
      const db = await openDatabase(terminal.url);
      connections.push(db);
      return { db, ...seedsFor({ db, clock: Date }) };
    },
  };
}
