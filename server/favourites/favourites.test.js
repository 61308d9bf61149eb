import assert from 'node:assert/strict';
import { test } from 'node:test';
import { serverFor } from '../testing/testServer.js';

test('following and unfollowing can be repeated, and each person has their own list', async (t) => {
  const { call, addCafe, addUser, clock } = await serverFor(t);
  const [older, newer] = [await addCafe({ name: 'Older' }), await addCafe({ name: 'Newer' })];
  const [as, other] = [await addUser(), await addUser()];
  const names = async (user) =>
    (await call('GET', '/favourites', { as: user })).body.cafes.map((c) => c.name);

  for (const cafe of [older, newer, older]) {
    assert.equal((await call('PUT', `/favourites/${cafe.id}`, { as })).status, 204);
    clock.advance(1);
  }
  await call('DELETE', `/favourites/${older.id}`, { as: other });
  assert.deepEqual([await names(as), await names(other)], [['Newer', 'Older'], []]);

  for (const cafe of [newer, newer]) {
    assert.equal((await call('DELETE', `/favourites/${cafe.id}`, { as })).status, 204);
  }
  assert.deepEqual(await names(as), ['Older']);
});

test('a café that does not exist cannot be followed', async (t) => {
  const { call, addUser } = await serverFor(t);
  assert.equal((await call('PUT', '/favourites/nothing', { as: await addUser() })).status, 404);
});
