import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { DAY, HOUR, toIso } from '../../rules/time.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { MAX_UNFINISHED_OFFERS } from './lifecycle.js';
import { newOfferRow } from './rows.js';

const BROWNIE = {
  title: 'Brownie',
  category: 'dessert',
  type: 'discount',
  originalPrice: 110_00,
  dealPrice: 70_00,
  totalUses: 10,
  perUserLimit: 1,
  startsAt: toIso(NOON),
  endsAt: toIso(NOON + DAY),
};

async function cafeFor(t, fields) {
  const server = await serverFor(t);
  const cafe = await server.addCafe(fields);
  const asOwner = (method, url, body) => server.call(method, url, { as: cafe.owner, body });
  return {
    ...server,
    cafe,
    asOwner,
    step: (offer, name) => asOwner('POST', `/offers/${offer.id}/${name}`),
    edit: (offer, changes) => asOwner('PATCH', `/offers/${offer.id}`, changes),
    shownIds: async () => (await server.call('GET', `/cafes/${cafe.id}`)).body.offers.map(({ id }) => id),
  };
}

const refusalOf = ({ status, body }) => [status, body.error];

test('an offer goes from draft to live, paused, live and ended', async (t) => {
  const { asOwner, call, step, shownIds } = await cafeFor(t);
  const created = await asOwner('POST', '/offers', BROWNIE);
  const { offer } = created.body;
  assert.deepEqual([created.status, offer.status, offer.remainingUses], [201, 'draft', 10]);
  assert.equal((await call('GET', `/offers/${offer.id}`)).status, 404);

  for (const [name, status, shown] of [
    ['publish', 'live', [offer.id]],
    ['pause', 'paused', []],
    ['publish', 'live', [offer.id]],
    ['end', 'ended', []],
  ]) {
    assert.equal((await step(offer, name)).body.offer.status, status);
    assert.equal((await step(offer, name)).body.offer.status, status, 'a retry is harmless');
    assert.equal((await call('GET', `/offers/${offer.id}`)).body.offer.status, status);
    assert.deepEqual(await shownIds(), shown);
  }
});

test('a save that is repeated with its draftId leaves one draft, with the latest fields', async (t) => {
  const { asOwner } = await cafeFor(t);
  const draftId = randomUUID();
  const save = (title) => asOwner('POST', '/offers', { ...BROWNIE, draftId, title });
  const replies = [...(await Promise.all([save('Brownie'), save('Brownie')])), await save('Sufle')];
  for (const { status, body } of replies) assert.deepEqual([status, body.offer.id], [201, draftId]);
  const { offers } = (await asOwner('GET', '/panel/offers')).body;
  assert.deepEqual(offers, [replies.at(-1).body.offer]);
});

test("a draftId cannot save over a published offer, or over another café's draft", async (t) => {
  const { asOwner, addCafe, addOffer, cafe, db } = await cafeFor(t);
  for (const { id } of [await addOffer(cafe), await addOffer(await addCafe(), { status: 'draft' })]) {
    const { status, body } = await asOwner('POST', '/offers', { ...BROWNIE, draftId: id });
    assert.deepEqual([status, body.fields], [400, { draftId: PROBLEMS.id }]);
  }
  const stored = await db.read.selectFrom('offers').select('title').execute();
  assert.deepEqual(stored, [{ title: 'Latte' }, { title: 'Latte' }]);
});

test('a new offer cannot choose its own id, status or counters', async (t) => {
  const { asOwner } = await cafeFor(t);
  const { offer } = (
    await asOwner('POST', '/offers', { ...BROWNIE, id: 'mine', status: 'live', usesClaimed: 3 })
  ).body;
  assert.deepEqual([offer.id === 'mine', offer.status, offer.usesClaimed], [false, 'draft', 0]);
});

test('a bad offer is refused with each field named', async (t) => {
  const { asOwner } = await cafeFor(t);
  const { status, body } = await asOwner('POST', '/offers', { ...BROWNIE, title: ' ', totalUses: 10_001 });
  assert.equal(status, 400);
  assert.deepEqual(body.fields, { title: PROBLEMS.required, totalUses: PROBLEMS.totalUses });
});

test('publishing needs a plan, an active café and an end that is still ahead', async (t) => {
  const { addCafe, addOffer, call, cafe, step } = await cafeFor(t);
  for (const [fields, error] of [
    [{ planExpiresAt: null }, 'no_subscription'],
    [{ planExpiresAt: NOON }, 'no_subscription'],
    [{ status: 'suspended' }, 'cafe_suspended'],
  ]) {
    const other = await addCafe(fields);
    const draft = await addOffer(other, { status: 'draft' });
    const reply = await call('POST', `/offers/${draft.id}/publish`, { as: other.owner });
    assert.deepEqual(refusalOf(reply), [409, error]);
  }
  const stale = await addOffer(cafe, { status: 'draft', endsAt: NOON });
  assert.deepEqual(refusalOf(await step(stale, 'publish')), [409, 'end_has_passed']);
});

test('an offer that ended, by hand or by the clock, cannot be brought back', async (t) => {
  const { addOffer, cafe, step, edit } = await cafeFor(t);
  for (const fields of [{ status: 'ended' }, { endsAt: NOON }]) {
    const offer = await addOffer(cafe, fields);
    assert.deepEqual(refusalOf(await step(offer, 'publish')), [409, 'offer_ended']);
    assert.deepEqual(refusalOf(await step(offer, 'pause')), [409, 'offer_ended']);
    assert.deepEqual(refusalOf(await edit(offer, { endsAt: toIso(NOON + DAY) })), [409, 'offer_ended']);
  }
});

test('a draft is deleted, not paused or ended, and only a draft is deleted', async (t) => {
  const { addOffer, asOwner, cafe, step } = await cafeFor(t);
  const draft = await addOffer(cafe, { status: 'draft' });
  const live = await addOffer(cafe);
  assert.deepEqual(refusalOf(await step(draft, 'pause')), [409, 'not_published']);
  assert.deepEqual(refusalOf(await step(draft, 'end')), [409, 'not_published']);
  assert.deepEqual(refusalOf(await asOwner('DELETE', `/offers/${live.id}`)), [409, 'not_draft']);
  assert.equal((await asOwner('DELETE', `/offers/${draft.id}`)).status, 204);
  const { offers } = (await asOwner('GET', '/panel/offers')).body;
  assert.deepEqual(
    offers.map(({ id }) => id),
    [live.id],
  );
});

test("another café's offer cannot be listed or changed", async (t) => {
  const { addCafe, addOffer, asOwner, step, edit } = await cafeFor(t);
  const theirs = await addOffer(await addCafe(), { status: 'draft' });
  const replies = [
    await edit(theirs, { title: 'Mine' }),
    await asOwner('DELETE', `/offers/${theirs.id}`),
    ...(await Promise.all(['publish', 'pause', 'end'].map((name) => step(theirs, name)))),
  ];
  assert.deepEqual(
    replies.map(({ status }) => status),
    [404, 404, 404, 404, 404],
  );
  assert.deepEqual((await asOwner('GET', '/panel/offers')).body.offers, []);
});

test('an edit is checked together with the fields that it leaves alone', async (t) => {
  const { addOffer, cafe, edit } = await cafeFor(t);
  const offer = await addOffer(cafe, { usesClaimed: 5 });
  for (const [changes, fields] of [
    [{ dealPrice: 130_00 }, { dealPrice: PROBLEMS.dealNotLower }],
    [{ originalPrice: 85_00 }, { dealPrice: PROBLEMS.dealNotLower }],
    [{ dealPrice: null }, { dealPrice: PROBLEMS.price }],
    [{ type: 'gift' }, { giftText: PROBLEMS.required }],
    [{ startsAt: toIso(offer.endsAt) }, { endsAt: PROBLEMS.endsBeforeStart }],
    [{ totalUses: 4 }, { totalUses: PROBLEMS.belowClaimed }],
  ]) {
    assert.deepEqual((await edit(offer, changes)).body.fields, fields);
  }
  const gift = (await edit(offer, { type: 'gift', giftText: 'Free lokum' })).body.offer;
  assert.deepEqual(
    [gift.title, gift.dealPrice, gift.giftText, gift.usesClaimed],
    ['Latte', null, 'Free lokum', 5],
  );
});

test('changing the total sells an offer out or revives it, but never resumes it', async (t) => {
  const { addOffer, cafe, edit, step } = await cafeFor(t);
  const offer = await addOffer(cafe, { usesClaimed: 5 });
  const statusAfter = async (reply) => (await reply).body.offer.status;
  assert.equal(await statusAfter(edit(offer, { totalUses: 5 })), 'sold_out');
  assert.equal(await statusAfter(edit(offer, { totalUses: 6 })), 'live');
  assert.equal(await statusAfter(step(offer, 'pause')), 'paused');
  assert.equal(await statusAfter(edit(offer, { totalUses: 5 })), 'paused');
  assert.equal(await statusAfter(step(offer, 'publish')), 'sold_out');
});

test('edits that race with claims lose no use and give out none too many', async (t) => {
  const { addOffer, addUser, asOwner, cafe, call, edit } = await cafeFor(t);
  const offer = await addOffer(cafe, { totalUses: 30 });
  const customers = await Promise.all(Array.from({ length: 24 }, () => addUser()));
  const claims = await Promise.all(
    customers.map(async (as, index) => {
      const [claim, edited] = await Promise.all([
        call('POST', `/offers/${offer.id}/claim`, { as }),
        edit(offer, { totalUses: 6 + (index % 5) }),
      ]);
      assert.ok([200, 400].includes(edited.status));
      return claim.status;
    }),
  );
  const [after] = (await asOwner('GET', '/panel/offers')).body.offers;
  assert.equal(after.usesClaimed, claims.filter((status) => status === 201).length);
  assert.equal(after.status, after.usesClaimed === after.totalUses ? 'sold_out' : 'live');
  assert.ok(claims.every((status) => [201, 409].includes(status)));
});

test('followers hear of an offer once, when it is first published', async (t) => {
  const { addOffer, addUser, cafe, call, step } = await cafeFor(t);
  const follower = await addUser();
  await call('PUT', `/favourites/${cafe.id}`, { as: follower });
  const offer = await addOffer(cafe, { status: 'draft' });
  for (const name of ['publish', 'pause', 'publish']) await step(offer, name);
  const { notifications } = (await call('GET', '/notifications', { as: follower })).body;
  assert.deepEqual(
    notifications.map(({ offerId }) => offerId),
    [offer.id],
  );
});

test("an offer's page holds its café, the time and only the caller's own code", async (t) => {
  const { addOffer, addUser, cafe, call } = await cafeFor(t);
  const offer = await addOffer(cafe);
  const holder = await addUser();
  const { code } = (await call('POST', `/offers/${offer.id}/claim`, { as: holder })).body;
  const open = async (as) => (await call('GET', `/offers/${offer.id}`, { as })).body;
  const page = await open();
  assert.deepEqual(
    [page.offer.remainingUses, page.cafe.name, page.myCode, page.now],
    [19, cafe.name, null, toIso(NOON)],
  );
  assert.doesNotMatch(JSON.stringify(page), new RegExp(`${cafe.owner.id}|@`));
  assert.equal((await open(await addUser())).myCode, null);
  assert.equal((await open(holder)).myCode.value, code.value);
});

test('a café cannot pile up unfinished offers without end', async (t) => {
  const { addOffer, asOwner, cafe, db, step } = await cafeFor(t);
  const live = await addOffer(cafe);
  const fields = { ...BROWNIE, startsAt: NOON, endsAt: NOON + HOUR };
  const drafts = Array.from({ length: MAX_UNFINISHED_OFFERS - 1 }, () => newOfferRow(fields, cafe.id, NOON));
  await db.write((tx) => tx.insertInto('offers').values(drafts).execute());
  assert.deepEqual(refusalOf(await asOwner('POST', '/offers', BROWNIE)), [409, 'too_many_offers']);
  await step(live, 'end');
  assert.equal((await asOwner('POST', '/offers', BROWNIE)).status, 201);
});
