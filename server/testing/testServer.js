import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { openDatabase } from '../db/database.js';
import { createTestDatabase } from './databases.js';
import { seedsFor } from './seeds.js';

/** A Wednesday, 12:00 in Turkey. */
export const NOON = Date.parse('2027-03-10T09:00:00Z');

/** Stands still unless `ticking`, and jumps on request. */
export function testClock({ start = NOON, ticking = false } = {}) {
  const createdAt = Date.now();
  let base = start;
  return {
    now: () => base + (ticking ? Date.now() - createdAt : 0),
    advance(millis) {
      base += millis;
    },
  };
}

/** The real app on an empty database, or on `env.DATABASE_URL`, with its mail kept in `outbox`. */
export async function createTestServer({ env = {}, clock = testClock(), ...services } = {}) {
  const database = env.DATABASE_URL ? null : await createTestDatabase();
  const db = await openDatabase(env.DATABASE_URL ?? database.url);
  const outbox = [];
  const mailer = { send: async (mail) => outbox.push(mail) };
  const app = await buildApp({ db, clock, config: readConfig(env), mailer, ...services });

  /** `as` is a user from `addUser`. */
  async function call(method, url, { as, body, query, headers } = {}) {
    const authorization = as && { authorization: `Bearer ${as.token}` };
    const response = await app.inject({
      method,
      url,
      query,
      body,
      headers: { ...authorization, ...headers },
    });
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? response.json() : response.rawPayload,
    };
  }

  return {
    app,
    db,
    clock,
    outbox,
    call,
    ...seedsFor({ db, clock }),
    /** Resolves to the address. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    async close() {
      await app.close();
      await db.close();
      await database?.drop();
    },
  };
}

/** `createTestServer`, closed when the node:test case `t` ends. */
export async function serverFor(t, options) {
  const server = await createTestServer(options);
  t.after(() => server.close());
  return server;
}
