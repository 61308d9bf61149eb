import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distanceMetres } from '../../rules/geo.js';
import { DAY } from '../../rules/time.js';
import { walkMinutes } from '../../rules/walk.js';
import { startSession } from '../accounts/sessions.js';
import * as files from '../importing/testing/files.js';
import { MODA } from '../testing/seeds.js';
import { serverFor } from '../testing/testServer.js';
import { ACCOUNTS } from './cafes.js';
import { loadDemo } from './loadDemo.js';
import { keepDemoLive } from './renewal.js';

const { fileOf, geoJson, kadikoyFile, mapFile, point, street } = files;

const WORLD = 'bbox=-180,-90,180,90';
const POINTS = [
  point({ name: 'Köz', address: 'Sakız Sokak 3', opening_hours: 'Tu 10:00-02:00' }, [0, 0]),
  point({ name: 1453, opening_hours: 'sunrise-sunset' }, [100, 0]),
  point({ amenity: 'cafe' }, [200, 0]),
];
/** Options for the tests that need no town, which takes a while to draw. */
const SMALL = { cafes: mapFile(POINTS) };

async function demoFor(t, options) {
  const server = await serverFor(t, { isDemo: true });
  const { app, db, clock, call } = server;
  const start = (again = options) => loadDemo(db, { now: clock.now(), ...again });
  const get = async (url, as) => (await call('GET', url, { as })).body;
  const rows = (table) => db.read.selectFrom(table).selectAll().orderBy('id').execute();

  async function signIn(role) {
    const { id } = (await rows('users')).find(({ email }) => email === ACCOUNTS[role]);
    return { token: await db.write((tx) => startSession(tx, id, clock.now())) };
  }

  keepDemoLive(app.context);
  const visible = async () => (await get(`/pins?${WORLD}&zoom=0`)).total;
  return { ...server, loaded: await start(), start, get, rows, signIn, visible };
}

const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);

test('the default demo is a town with cafés within a walk, and every kind of deal', async (t) => {
  const { rows, get, visible } = await demoFor(t);
  const [cafes, offers, features] = await Promise.all(['cafes', 'offers', 'mapFeatures'].map(rows));
  assert.deepEqual([cafes.length, offers.length, await visible()], [60, 178, 178]);
  for (const item of [
    /filter coffee/i,
    /latte/i,
    /turkish coffee/i,
    /cold brew/i,
    /cheesecake/i,
    /croissant/i,
    /brownie/i,
    /breakfast plate/i,
  ]) {
    assert.ok(
      offers.some(({ title, type }) => type === 'discount' && item.test(title)),
      item,
    );
  }
  assert.ok(offers.some(({ type }) => type === 'gift'));
  assert.ok(cafes.some(({ hours }) => hours == null) && cafes.some(({ hours }) => hours?.includes('02:00')));
  assert.ok(cafes.filter((cafe) => walkMinutes(distanceMetres(MODA, cafe)) <= 10).length >= 15);

  const drawn = new Set(features.map(({ layer, kind }) => kind ?? layer));
  assert.deepEqual([...drawn].sort(), ['district', 'land', 'major', 'minor', 'park', 'path', 'sea', 'water']);
  assert.equal((await get('/basemap')).attribution, null);
  for (const { address } of cafes) {
    const [first] = (await get(`/geocode?q=${encodeURIComponent(address)}`)).places;
    assert.ok(address.startsWith(first.label.split(',')[0]), `${address} found ${first.label}`);
  }
});

test('the three printed accounts have their roles, even after the owner deleted theirs', async (t) => {
  const { get, call, signIn, start, visible } = await demoFor(t, SMALL);
  const offerCount = await visible();
  await call('DELETE', '/me', { as: await signIn('owner') });
  assert.ok((await visible()) < offerCount);
  await start();
  for (const role of Object.keys(ACCOUNTS))
    assert.equal((await get('/me', await signIn(role))).user.role, role);
  assert.equal((await get('/me', await signIn('owner'))).subscription.active, true);
  assert.equal(await visible(), offerCount);
});

test("the owner's reports cover 30 days and agree with the counters, after a long pause too", async (t) => {
  const { get, rows, signIn, start, clock, visible } = await demoFor(t, SMALL);
  for (const pause of [0, 100 * DAY]) {
    clock.advance(pause);
    await start();
    await visible();
    const { offers: reports } = await get('/reports', await signIn('owner'));
    const offers = await rows('offers');
    assert.ok(reports.length > 0);
    for (const { offerId, redeemed, expired, daily } of reports) {
      const { usesClaimed, usesRedeemed } = offers.find(({ id }) => id === offerId);
      assert.deepEqual([usesClaimed, usesRedeemed], [redeemed, redeemed]);
      assert.ok(expired > 0 && sum(daily.slice(0, 7), 'claimed') > 0 && sum(daily.slice(-7), 'claimed') > 0);
    }
  }
});

test('offers stay live however long it runs, but for one that its owner ended', async (t) => {
  const { visible, clock, call, signIn } = await demoFor(t, SMALL);
  const offerCount = await visible();
  await call('POST', '/offers/demo-offer-1/end', { as: await signIn('owner') });
  for (const days of [0.5, 1, 3, 30, 900]) {
    clock.advance(days * DAY);
    assert.equal(await visible(), offerCount - 1);
  }
});

test('a restart keeps what people did', async (t) => {
  const { call, signIn, start, rows } = await demoFor(t, SMALL);
  const claim = await call('POST', '/offers/demo-offer-2/claim', { as: await signIn('customer') });
  assert.equal(claim.status, 201);
  const everything = () => Promise.all(['users', 'cafes', 'offers', 'codes'].map(rows));
  const before = await everything();
  assert.equal((await start()).hasReplacedCafes, false);
  assert.deepEqual(await everything(), before);
});

test("other options replace the demo's cafés and map, and keep accounts and added cafés", async (t) => {
  const izmir = { lat: 38.43, lon: 27.14 };
  const { start, addCafe, rows, get, visible } = await demoFor(t, SMALL);
  const added = await addCafe();
  const { hasReplacedCafes, centre } = await start({ near: izmir });
  const cafes = await rows('cafes');
  assert.deepEqual([hasReplacedCafes, centre, await visible()], [true, izmir, 178]);
  assert.deepEqual(
    cafes.filter((cafe) => distanceMetres(izmir, cafe) > 3000).map(({ id }) => id),
    [added.id],
  );

  await start(SMALL);
  assert.equal((await rows('cafes')).length, 3);
  assert.equal((await get('/basemap')).bounds, null);
});

test("a database with anyone's data is refused and left alone", async (t) => {
  const { db, addUser } = await serverFor(t);
  await addUser();
  await assert.rejects(loadDemo(db, SMALL), /not a demo's/);
  assert.equal((await db.read.selectFrom('users').selectAll().execute()).length, 1);
});

test('--cafes reads names, addresses and hours, as Windows saves them too', async (t) => {
  const { loaded, get } = await demoFor(t, { cafes: fileOf(files.asWindowsSaves(geoJson(POINTS))) });
  const { cafes } = await get(`/offers?${WORLD}&near=${MODA.lat},${MODA.lon}`);
  assert.deepEqual([loaded.skipped, loaded.unreadHours], [1, 1]);
  assert.deepEqual(
    cafes.map(({ name, address, hours }) => [name, address, hours]),
    [
      ['Köz', 'Sakız Sokak 3', { tue: [['10:00', '02:00']] }],
      ['1453', '40.98680, 29.02869', null],
    ],
  );
});

test('--map alone puts the made-up cafés along its streets, wherever they are', async (t) => {
  const spots = Array.from({ length: 20 }, (_, at) => [300_000 + at * 50, 0]);
  const { loaded, rows } = await demoFor(t, { map: mapFile([street('Uzun Cadde', spots)]) });
  const cafes = await rows('cafes');
  assert.ok(cafes.length > 3);
  for (const cafe of cafes)
    assert.ok(cafe.address.startsWith('Uzun Cadde') && distanceMetres(loaded.centre, cafe) < 1000);
});

test('bad options are refused with their cause, and the last demo stays', async (t) => {
  const { start, rows } = await demoFor(t, SMALL);
  const map = mapFile([
    street('Moda Caddesi', [
      [0, 0],
      [9, 9],
    ]),
  ]);
  const offTheEarth = { ...POINTS[0], geometry: { type: 'Point', coordinates: [29, 99] } };
  await assert.rejects(start({ cafes: map }), /holds no cafés/);
  await assert.rejects(start({ cafes: mapFile([offTheEarth]) }), /feature 1, geometry\.coordinates\[1\]/);
  await assert.rejects(
    start({ cafes: mapFile(Array(20_001).fill(POINTS[1])) }),
    /more than the demo's 20,000/,
  );
  await assert.rejects(start({ map, near: { lat: 0, lon: 0 } }), /no named street near/);
  await assert.rejects(start({ near: { lat: 89, lon: 0 } }), /latitude within/);
  assert.equal((await rows('cafes')).length, 2);
});

test('the demo runs on the real Kadıköy cafés and streets', files.ON_KADIKOY, async (t) => {
  const { loaded, rows, visible } = await demoFor(t, {
    cafes: kadikoyFile('cafes'),
    map: kadikoyFile('map'),
  });
  const cafes = await rows('cafes');
  assert.deepEqual([cafes.length, cafes.filter(({ hours }) => hours).length], [362, 55]);
  assert.deepEqual(loaded.centre, MODA);
  assert.equal(await visible(), (await rows('offers')).length);
});
