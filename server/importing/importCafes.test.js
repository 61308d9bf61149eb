import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, toIso } from '../../rules/time.js';
import { OperatorError } from '../OperatorError.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { importCafes } from './importCafes.js';
import { MAX_LINE_LENGTH } from './jsonLines.js';
import { asWindowsSaves, cafeLine, cafesFile, fileOf, jsonLines, offerLine } from './testing/files.js';

async function importerFor(t) {
  const server = await serverFor(t);
  const rows = (table) => server.db.read.selectFrom(table).selectAll().execute();
  const loadFile = (path, options) => importCafes(server.db, path, { now: NOON, ...options });
  return {
    ...server,
    rows,
    loadFile,
    load: (cafes, options) => loadFile(cafesFile(cafes), options),
    offersBy: async (column) =>
      Object.fromEntries((await rows('offers')).map((row) => [row.id, row[column]])),
    world: async () => (await server.call('GET', '/offers?bbox=-180,-90,180,90')).body,
  };
}

const refusedWith = (pattern) => (error) => {
  assert.ok(error instanceof OperatorError, error.stack);
  assert.match(error.message, pattern);
  return true;
};

const manyCafes = (count) =>
  Array.from({ length: count }, (_, at) => cafeLine({ id: `c${at}`, ownerEmail: `${at}@example.com` }));

test('an imported café is on the map under its own ids, with its owner and plan', async (t) => {
  const { load, world, rows } = await importerFor(t);
  const hours = { mon: [['08:00', '22:00']] };
  const line = cafeLine({
    id: 'marti',
    hours,
    ownerEmail: ' Owner@Example.com',
    offers: [offerLine({ id: 'latte', usesClaimed: 3 })],
  });
  assert.deepEqual(await load([line]), { cafes: 1, offers: 1, unreadFields: new Set() });

  const { offers, cafes } = await world();
  assert.deepEqual(
    offers.map(({ id, cafeId, remainingUses }) => [id, cafeId, remainingUses]),
    [['latte', 'marti', 17]],
  );
  assert.deepEqual([cafes[0].name, cafes[0].hours], ['Martı Kahve', hours]);
  const [[owner], [plan], [cafe]] = await Promise.all(['users', 'subscriptions', 'cafes'].map(rows));
  assert.deepEqual([owner.email, owner.role, cafe.ownerId], ['owner@example.com', 'owner', owner.id]);
  assert.deepEqual([plan.userId, plan.active, plan.expiresAt], [owner.id, 1, Date.parse(line.planExpiresAt)]);
});

test('a customer becomes the owner, and an admin stays an admin', async (t) => {
  const { load, addUser, call } = await importerFor(t);
  const people = [await addUser(), await addUser({ role: 'admin' })];
  await load(people.map(({ email }) => cafeLine({ name: email, ownerEmail: email })));
  const replies = await Promise.all(people.map(async (as) => (await call('GET', '/me', { as })).body));
  assert.deepEqual(
    replies.map(({ user, cafe, subscription }) => [user.role, cafe.name, subscription.active]),
    [
      ['owner', people[0].email, true],
      ['admin', people[1].email, true],
    ],
  );
});

test('statuses are kept, but for those that the rules would have changed', async (t) => {
  const { load, offersBy } = await importerFor(t);
  const statuses = ['draft', 'live', 'paused', 'ended', 'sold_out'];
  const inEach = (prefix) => statuses.map((status) => offerLine({ id: `${prefix}-${status}`, status }));
  await load([
    cafeLine({ offers: [...inEach('paid'), offerLine({ id: 'used-up', usesClaimed: 20 })] }),
    cafeLine({ ownerEmail: 'lapsed@example.com', planExpiresAt: toIso(NOON), offers: inEach('lapsed') }),
  ]);
  const stored = await offersBy('status');
  assert.deepEqual(
    statuses.map((status) => stored[`paid-${status}`]),
    statuses,
  );
  assert.deepEqual(
    statuses.map((status) => stored[`lapsed-${status}`]),
    ['draft', 'paused', 'paused', 'ended', 'paused'],
  );
  assert.equal(stored['used-up'], 'sold_out');
});

test('followers hear nothing of an offer that had started, and hear of a scheduled one as it starts', async (t) => {
  const { load, addUser, call, clock } = await importerFor(t);
  const offers = [offerLine({ id: 'started' }), offerLine({ id: 'later', startsAt: toIso(NOON + HOUR) })];
  await load([cafeLine({ id: 'marti', offers })]);
  const as = await addUser();
  await call('PUT', '/favourites/marti', { as });
  const pushed = async () =>
    (await call('GET', '/notifications', { as })).body.notifications.map(({ offerId }) => offerId);
  assert.deepEqual(await pushed(), []);
  clock.advance(HOUR);
  assert.deepEqual(await pushed(), ['later']);
});

test('a plan that runs out after the import takes the offers off the map', async (t) => {
  const { load, world, clock } = await importerFor(t);
  await load([cafeLine({ planExpiresAt: toIso(NOON + DAY) })]);
  assert.equal((await world()).offers.length, 1);
  clock.advance(DAY);
  assert.equal((await world()).offers.length, 0);
});

test('a bad third line is named with its field, and nothing is stored', async (t) => {
  const { loadFile, rows } = await importerFor(t);
  const first = cafeLine({
    id: 'first',
    ownerEmail: 'first@example.com',
    offers: [offerLine({ id: 'taken' })],
  });
  const withOffer = (fields) => JSON.stringify(cafeLine({ offers: [offerLine(), offerLine(fields)] }));
  const withFields = (fields) => JSON.stringify(cafeLine(fields));
  const cases = [
    [withFields({ lat: 91 }), /^line 3, lat: Enter a latitude/],
    [withFields({ lon: '29,02' }), /^line 3, lon: This must be a number, without quotes/],
    [withFields({ name: 'a\0b' }), /^line 3, name: /],
    [withFields({ ownerEmail: undefined }), /^line 3, ownerEmail: /],
    [withFields({ planExpiresAt: '01/02/2030' }), /^line 3, planExpiresAt: /],
    [withFields({ hours: { mon: [['8', '22:00']] } }), /^line 3, hours\.mon\[0\]\[0\]: /],
    [withFields({ id: 'first' }), /^line 3, id: This id is in use/],
    [withFields({ ownerEmail: 'FIRST@example.com' }), /^line 3, ownerEmail: .* has a café already/],
    [withOffer({ id: 'taken' }), /^line 3, offers\[1\]\.id: This id is in use/],
    [withOffer({ dealPrice: 130_00 }), /^line 3, offers\[1\]\.dealPrice: /],
    [withOffer({ dealPrice: 85.5 }), /^line 3, offers\[1\]\.dealPrice: /],
    [withOffer({ usesClaimed: 21 }), /^line 3, offers\[1\]\.usesClaimed: /],
    [withOffer({ usesRedeemed: 1 }), /^line 3, offers\[1\]\.usesRedeemed: /],
    [withOffer({ status: undefined }), /^line 3, offers\[1\]\.status: /],
    ['{"name": "Martı', /^line 3: this is not valid JSON/],
    ['null', /^line 3: .*expected object/],
    ['['.repeat(100_000) + ']'.repeat(100_000), /^line 3: .*expected object/],
    [Buffer.from(withFields({ name: 'Köz' }), 'latin1'), /^line 3: this is not UTF-8/],
    [`${'x'.repeat(MAX_LINE_LENGTH + 1)}\n`, /^line 3: a line may have at most 4,000,000/],
    ['x'.repeat(2 * MAX_LINE_LENGTH), /^line 3: a line may have at most 4,000,000/],
  ];
  for (const [line, pattern] of cases) {
    const path = fileOf(Buffer.concat([Buffer.from(`${jsonLines([first])}\n`), Buffer.from(line)]));
    await assert.rejects(loadFile(path), refusedWith(pattern));
  }
  for (const table of ['users', 'cafes', 'offers', 'subscriptions']) assert.deepEqual(await rows(table), []);
});

test('a clash on the last line of a large file undoes all the lines before it', async (t) => {
  const { load, rows } = await importerFor(t);
  await assert.rejects(load([...manyCafes(2600), cafeLine({ id: 'c0' })]), refusedWith(/^line 2601, id: /));
  assert.deepEqual(await rows('users'), []);
});

test('the same file a second time is refused, and changes nothing', async (t) => {
  const { load, rows } = await importerFor(t);
  await load([cafeLine()]);
  const before = await Promise.all(['cafes', 'offers', 'subscriptions'].map(rows));
  await assert.rejects(load([cafeLine()]), refusedWith(/^line 1, ownerEmail: .* has a café already/));
  assert.deepEqual(await Promise.all(['cafes', 'offers', 'subscriptions'].map(rows)), before);
});

test('a byte-order mark, CRLF and empty lines change nothing', async (t) => {
  const text = jsonLines(manyCafes(3).map((cafe) => ({ ...cafe, offers: [offerLine({ id: cafe.id })] })));
  const [clean, saved] = [await importerFor(t), await importerFor(t)];
  await clean.loadFile(fileOf(text));
  await saved.loadFile(fileOf(asWindowsSaves(text)));
  assert.equal((await saved.world()).offers.length, 3);
  assert.deepEqual(await saved.world(), await clean.world());
});

test('lines that end in a lone CR are read, and counted, as any others', async (t) => {
  const { loadFile, world } = await importerFor(t);
  const withCr = (cafes) => fileOf(jsonLines(cafes).replaceAll('\n', '\r'));
  await assert.rejects(loadFile(withCr([...manyCafes(2), cafeLine({ lat: 91 })])), /line 3, lat/);
  assert.equal((await loadFile(withCr(manyCafes(3)))).cafes, 3);
  assert.equal((await world()).offers.length, 3);
});

test('times may be written as databases export them, but never without a zone', async (t) => {
  const { load, offersBy } = await importerFor(t);
  const endingAt = (times) => [cafeLine({ offers: times.map((endsAt) => offerLine({ endsAt })) })];
  for (const time of ['2030-01-01 12:00:00', '2030-01-01']) {
    await assert.rejects(load(endingAt([time])), refusedWith(/endsAt: Enter a date and time with its zone/));
  }
  await load(endingAt(['2030-01-01 09:00:00Z', '2030-01-01 12:00:00+03', '2030-01-01T12:30:00.000+0330']));
  assert.deepEqual(
    Object.values(await offersBy('endsAt')).map(toIso),
    Array(3).fill('2030-01-01T09:00:00.000Z'),
  );
});

test('a missing or empty file is refused by name', async (t) => {
  const { loadFile } = await importerFor(t);
  await assert.rejects(
    loadFile(`${fileOf('')}.missing`),
    refusedWith(/^Cannot read .*missing: no such file/),
  );
  await assert.rejects(loadFile(fileOf('\n')), refusedWith(/holds no cafés$/));
});

test('fields that the import does not read are reported', async (t) => {
  const { load } = await importerFor(t);
  const { unreadFields } = await load([
    cafeLine({ opening_hours: '24/7', offers: [offerLine({ used: 2 })] }),
  ]);
  assert.deepEqual([...unreadFields], ['opening_hours', 'used']);
});

test('a small import names its cafés to the servers, and a large one has them reload', async (t) => {
  const [small, large] = [await importerFor(t), await importerFor(t)];
  const kinds = async ({ rows }) => [...new Set((await rows('changes')).map(({ kind }) => kind))].sort();
  const progress = [];
  await small.load(manyCafes(2));
  await large.load(manyCafes(2600), { onProgress: (step) => progress.push(step) });
  assert.deepEqual(await kinds(small), ['cafe', 'user']);
  assert.deepEqual(await kinds(large), ['catalogue']);
  assert.deepEqual(
    [progress[0], progress.at(-1)],
    [
      { checked: 2500, stored: 0 },
      { checked: 2600, stored: 2600 },
    ],
  );
});
