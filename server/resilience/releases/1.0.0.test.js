import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import sharp from 'sharp';
import { HOUR } from '../../../rules/time.js';
import { ON_SQLITE, temporaryDatabaseFile } from '../../testing/databases.js';
import { NOON, serverFor, testClock } from '../../testing/testServer.js';
import { assertCountersAddUp } from '../support/Rush.js';

const DUMP = readFileSync(new URL('1.0.0.sql', import.meta.url), 'utf8');
const STORED_AT = NOON + HOUR;

const [owner, customer, admin] = ['owner', 'customer', 'admin'].map((name) => ({ token: `${name}-token` }));

async function storedServerFor(t) {
  const DATABASE_URL = temporaryDatabaseFile();
  new Sqlite(DATABASE_URL).exec(DUMP).close();
  const server = await serverFor(t, { env: { DATABASE_URL }, clock: testClock({ start: STORED_AT }) });
  return { ...server, get: async (path, as) => (await server.call('GET', path, { as })).body };
}

const pluck = (items, field) => items.map((item) => item[field]);

const rowsOf = async ({ db }, query) => (await query.execute(db.read)).rows;

describe('a database of version 1.0.0', ON_SQLITE, () => {
  test('ends with the tables of a new one, so no released migration was edited', async (t) => {
    const schema = sql`select name, sql from sqlite_schema order by name`;
    assert.deepEqual(
      await rowsOf(await storedServerFor(t), schema),
      await rowsOf(await serverFor(t), schema),
    );
  });

  test('has rows in every table, and keeps them all', async (t) => {
    const server = await storedServerFor(t);
    await server.app.ready();
    const stored = new Sqlite(':memory:').exec(DUMP);
    t.after(() => stored.close());
    const tables = stored.prepare("select name from sqlite_schema where type = 'table'").pluck().all();
    for (const table of tables) {
      const countBefore = stored.prepare(`select count(*) from "${table}"`).pluck().get();
      const [{ count }] = await rowsOf(server, sql`select count(*) as count from ${sql.table(table)}`);
      assert.ok(countBefore > 0 && count >= countBefore, table);
    }
    assert.deepEqual(await rowsOf(server, sql`pragma foreign_key_check`), []);
  });

  test('shows its offers, streets and photo', async (t) => {
    const { get } = await storedServerFor(t);
    const { offers, cafes } = await get('/offers?bbox=29,40,30,41&openNow=true&payment=meal_card');
    assert.deepEqual(
      offers.map(({ title, dealPrice, giftText, remainingUses }) => [
        title,
        dealPrice,
        giftText,
        remainingUses,
      ]),
      [
        ['Latte', 85_50, null, 8],
        ['Türk kahvesi', null, 'Lokum', 10],
      ],
    );
    assert.equal((await sharp(await get(cafes[0].photoUrl)).metadata()).width, 8);
    assert.deepEqual(pluck((await get('/geocode?q=isik')).places, 'label'), ['Işık Sokak']);
  });

  test("keeps a customer's session, codes, favourites and pushes", async (t) => {
    const { get } = await storedServerFor(t);
    const { codes } = await get('/codes', customer);
    assert.deepEqual(pluck(codes, 'status'), ['open', 'expired', 'cancelled', 'redeemed']);
    assert.deepEqual(pluck((await get('/favourites', customer)).cafes, 'name'), ['Martı Kahve']);
    const { notifications } = await get('/notifications', customer);
    assert.deepEqual(pluck(notifications, 'body').sort(), ['Latte', 'Türk kahvesi']);
  });

  test("keeps an owner's plan, offers and figures, and the reviewers' queue", async (t) => {
    const { get } = await storedServerFor(t);
    assert.equal((await get('/me', owner)).subscription.active, true);
    assert.deepEqual(pluck((await get('/panel/offers', owner)).offers, 'status'), ['live', 'live', 'draft']);
    const { claimed, redeemed, expired } = (await get('/reports', owner)).offers.at(-1);
    assert.deepEqual([claimed, redeemed, expired], [3, 1, 1]);
    const { applications } = await get('/admin/applications', admin);
    assert.deepEqual(pluck(applications, 'email'), ['applicant@example.com']);
  });

  test('honours its open code and its mailed sign-in code', async (t) => {
    const { db, call, get } = await storedServerFor(t);
    const [{ value }] = (await get('/codes', customer)).codes;
    assert.equal((await call('POST', '/codes/redeem', { as: owner, body: { value } })).status, 200);
    await assertCountersAddUp(db);
    const body = { email: 'new@example.com', code: '123456' };
    assert.equal((await call('POST', '/auth/email/verify', { body })).status, 200);
  });
});
