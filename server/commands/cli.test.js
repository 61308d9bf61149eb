import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { test } from 'node:test';
import { cafeLine, cafesFile, fileOf, mapFile, point, street } from '../importing/testing/files.js';
import { ON_SQLITE } from '../testing/databases.js';
import { mailServerFor } from '../testing/mailServer.js';
import { ON_POSIX, assertOneLineFailure, terminalFor } from '../testing/terminal.js';
import { eventually } from '../testing/waiting.js';

const NO_DATABASE_URL = { DATABASE_URL: '' };
const OFFERS = '/offers?bbox=-180,-90,180,90';
const SMALL_DEMO = ['demo', '--cafes', mapFile([point({ name: 'Köz' }, [0, 0])])];

/** Resolves to the port on loopback that the server has until the test ends. */
async function portOf(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return server.address().port;
}

test('a running server shows what import and import-map load', async (t) => {
  const { run, serve } = await terminalFor(t);
  const { get } = await serve(['serve'], (await mailServerFor(t)).settings);
  assert.deepEqual([(await get(OFFERS)).offers, (await get('/geocode?q=moda')).places], [[], []]);

  const cafes = await run(['import', cafesFile([cafeLine({ wifi: true })])]);
  assert.match(cafes.stdout, /^Database: .+\nImported 1 café and 1 offer\.\n$/);
  assert.equal(cafes.stderr, 'warning: ignored the fields ["wifi"]\n');
  await eventually(async () => (await get(OFFERS)).offers.length === 1);

  const map = await run([
    'import-map',
    mapFile([
      street('Moda Caddesi', [
        [0, 0],
        [9, 9],
      ]),
    ]),
  ]);
  assert.match(map.stdout, /Imported 1 street piece /);
  await eventually(async () => (await get('/geocode?q=moda')).places.length === 1);
});

test('serve mails sign-in codes and prints none', async (t) => {
  const { serve } = await terminalFor(t);
  const mail = await mailServerFor(t);
  const server = await serve(['serve'], mail.settings);
  assert.equal(
    (await server.call('POST', '/auth/email', { body: { email: 'ayse@example.com' } })).status,
    204,
  );
  assert.equal(mail.codesFor('ayse@example.com').length, 1);
  assert.doesNotMatch(server.stdout, /ayse/);
  assert.deepEqual(await server.get('/about'), { demo: false });
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`${signal} lets a request in flight finish, then ends cleanly`, ON_POSIX, async (t) => {
    const { serve } = await terminalFor(t);
    const { child, ended, address, get } = await serve(SMALL_DEMO);
    await get('/geocode?q=moda');
    const headers = { 'content-type': 'application/json', expect: '100-continue' };
    const slow = request(`${address}/auth/email`, { method: 'POST', headers });
    await once(slow, 'continue');

    child.kill(signal);
    await eventually(() =>
      fetch(`${address}/health`).then(
        ({ ok }) => !ok,
        () => true,
      ),
    );
    const [response] = await once(slow.end('{"email":"ayse@example.com"}'), 'response');
    assert.equal(response.resume().statusCode, 204);
    assert.equal(await ended, 0);
  });
}

test('the demo prints its accounts, and a code that signs one in', async (t) => {
  const { serve } = await terminalFor(t);
  const demo = await serve(['demo', '--near', '-33.92, 18.42']);
  const { get, call } = demo;
  assert.match(demo.stdout, /customer@example\.com\n.*owner@example\.com\n.*admin@example\.com\n/);
  assert.deepEqual(await get('/about'), { demo: true });
  assert.deepEqual(await get('/geo/city'), { city: 'Demo', lat: -33.92, lon: 18.42 });

  const email = 'owner@example.com';
  await call('POST', '/auth/email', { body: { email } });
  const [, code] = await eventually(() => /Mail to owner@example\.com: .*?(\d{6})/.exec(demo.stdout));
  assert.equal((await call('POST', '/auth/email/verify', { body: { email, code } })).body.user.role, 'owner');
});

test("DEFAULT_CITY comes before the demo's centre", async (t) => {
  const { serve } = await terminalFor(t);
  const { get } = await serve(SMALL_DEMO, { DEFAULT_CITY: 'Ankara,39.92,32.85' });
  assert.equal((await get('/geo/city')).city, 'Ankara');
});

test("demo and serve each refuse the other's database", async (t) => {
  const [real, demo] = [await terminalFor(t), await terminalFor(t)];
  await real.run(['import', cafesFile([cafeLine()])]);
  assertOneLineFailure(await real.run(SMALL_DEMO), /not a demo's/);
  await demo.serve(SMALL_DEMO);
  assertOneLineFailure(await demo.run(['serve'], (await mailServerFor(t)).settings), /is a demo's database/);
});

test('by default the demo and the real thing have a file each under data/', ON_SQLITE, async (t) => {
  const { run, serve, folder } = await terminalFor(t);
  await run(['import', cafesFile([cafeLine()])], NO_DATABASE_URL);
  await serve(SMALL_DEMO, NO_DATABASE_URL);
  const databases = readdirSync(join(folder, 'data')).filter((file) => file.endsWith('.sqlite'));
  assert.deepEqual(databases.sort(), ['cafe-deals.sqlite', 'demo.sqlite']);
});

test('a bad setting, option or file is one line, and makes no database where it need not', async (t) => {
  const { run, folder } = await terminalFor(t);
  const cases = [
    [['serve'], {}, /needs SMTP_URL and MAIL_FROM/],
    [['demo'], { PORT: 'eighty' }, /PORT: must be a whole number/],
    [['demo', '--near', 'Moda'], {}, /--near: Give LAT,LON/],
    [['demo'], { DATABASE_URL: 'mysql://root:secret@127.0.0.1/deals' }, /DATABASE_URL: must be/],
    [['import', 'cafes.jsonl'], { DATABASE_URL: fileOf('not a database') }, /Cannot open the database/],
    [['import', cafesFile([cafeLine({ lat: 91 })])], { DATABASE_URL: ':memory:' }, /line 1, lat: /],
    [['import-map', folder], { DATABASE_URL: ':memory:' }, /Cannot read /],
    [['suspend-cafe', 'marti'], {}, /There is no database at /],
  ];
  for (const [args, settings, pattern] of cases) {
    assertOneLineFailure(await run(args, { ...NO_DATABASE_URL, ...settings }), pattern);
  }
  assert.equal(existsSync(join(folder, 'data')), false);
});

test('a busy port is one line', async (t) => {
  const { run } = await terminalFor(t);
  const port = await portOf(t, createServer());
  assertOneLineFailure(await run(SMALL_DEMO, { PORT: String(port) }), new RegExp(`Port ${port} is in use`));
});

test('a database that hangs up is one line, without its password', async (t) => {
  const { run } = await terminalFor(t);
  const port = await portOf(
    t,
    createServer((socket) => socket.destroy()),
  );
  const DATABASE_URL = `postgres://deals:secret@127.0.0.1:${port}/deals?password=secret`;
  const result = await run(['import', 'cafes.jsonl'], { DATABASE_URL });
  assertOneLineFailure(result, /Cannot open the database at postgres:\/\/deals@127/);
  assert.doesNotMatch(result.stdout + result.stderr, /secret/);
});
