import { join } from 'node:path';
import { createTestDatabase } from './databases.js';
import { temporaryFolder } from './folders.js';
import { createTestServer, testClock } from './testServer.js';

/** Two servers that share one database and clock and nothing else. `pick(n)` alternates between them. */
export async function twinServersFor(t, options) {
  const database = await createTestDatabase(join(temporaryFolder(), 'shared.sqlite'));
  const shared = { clock: testClock(), ...options, env: { ...options?.env, DATABASE_URL: database.url } };
  const [first, second] = [await createTestServer(shared), await createTestServer(shared)];
  t.after(async () => {
    await Promise.all([first.close(), second.close()]);
    await database.drop();
  });
  return { first, second, pick: (index) => (index % 2 === 0 ? first : second) };
}

/** Starts `count` calls together, and counts their replies by status and refusal: { 201: 1, sold_out: 4 }. */
export async function tallyAtOnce(count, call) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => call(index)));
  const tally = {};
  for (const { status, body } of replies) {
    const outcome = body.error ?? status;
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  }
  return tally;
}
