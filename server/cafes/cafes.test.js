import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { HOUR } from '../../rules/time.js';
import { plainImage, uploadPhoto } from '../testing/owners.js';
import { NOON, serverFor } from '../testing/testServer.js';

test("a café's page lists only its visible offers, the soonest ending first", async (t) => {
  const { addCafe, addOffer, call } = await serverFor(t);
  const cafe = await addCafe();
  const later = await addOffer(cafe);
  const sooner = await addOffer(cafe, { endsAt: NOON + HOUR });
  for (const status of ['draft', 'paused', 'ended']) await addOffer(cafe, { status });
  await addOffer(cafe, { status: 'sold_out', usesClaimed: 20 });
  await addOffer(cafe, { startsAt: NOON + 1 });
  await addOffer(cafe, { endsAt: NOON });
  await addOffer(await addCafe());

  const { body } = await call('GET', `/cafes/${cafe.id}`);
  assert.deepEqual(
    body.offers.map(({ id }) => id),
    [sooner.id, later.id],
  );
  assert.doesNotMatch(JSON.stringify(body), new RegExp(`${cafe.owner.id}|@`));
  assert.equal((await call('GET', '/cafes/nowhere')).status, 404);
});

test("a suspended café's page says so and has no offers", async (t) => {
  const { addCafe, addOffer, call } = await serverFor(t);
  const cafe = await addCafe({ status: 'suspended' });
  await addOffer(cafe);
  const { body } = await call('GET', `/cafes/${cafe.id}`);
  assert.deepEqual([body.cafe.status, body.offers], ['suspended', []]);
});

test("an owner's edits reach the map, and leave the other fields alone", async (t) => {
  const { addCafe, addOffer, call } = await serverFor(t);
  const cafe = await addCafe();
  await addOffer(cafe);
  const edit = (body) => call('PATCH', `/cafes/${cafe.id}`, { as: cafe.owner, body });
  const hours = { mon: [['08:00', '22:00']] };

  await edit({ hours, phone: '+90 (532) 123 45 67' });
  const { body } = await edit({ paymentOptions: ['meal_card'] });
  assert.deepEqual([body.cafe.phone, body.cafe.hours], ['+905321234567', hours]);
  const map = await call('GET', '/offers', { query: { bbox: '29,40.9,29.1,41', payment: 'meal_card' } });
  assert.deepEqual(map.body.cafes[0].hours, hours);
  assert.equal((await edit({ hours: null })).body.cafe.hours, null);
});

test('what a reviewer approved, and other cafés, cannot be edited', async (t) => {
  const { addCafe, call } = await serverFor(t);
  const [cafe, other] = [await addCafe(), await addCafe()];
  for (const body of [{ name: 'New' }, { lat: 41 }, { status: 'active' }]) {
    assert.equal((await call('PATCH', `/cafes/${cafe.id}`, { as: cafe.owner, body })).status, 400);
  }
  const reply = await call('PATCH', `/cafes/${other.id}`, { as: cafe.owner, body: { hours: null } });
  assert.equal(reply.status, 403);
});

test("only an owner's own upload can become their photo", async (t) => {
  const server = await serverFor(t);
  const cafe = await server.addCafe();
  const jpeg = await plainImage().jpeg().toBuffer();
  const edit = (body) => server.call('PATCH', `/cafes/${cafe.id}`, { as: cafe.owner, body });
  const mine = (await uploadPhoto(server, cafe.owner, jpeg)).body;
  const theirs = (await uploadPhoto(server, await server.addUser(), jpeg)).body;

  assert.equal((await edit(mine)).body.cafe.photoUrl, mine.photoUrl);
  assert.deepEqual((await edit(theirs)).body.fields, { photoUrl: PROBLEMS.unknownPhoto });
  assert.equal((await server.call('GET', `/cafes/${cafe.id}`)).body.cafe.photoUrl, mine.photoUrl);
});
