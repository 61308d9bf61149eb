import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from '../../rules/time.js';
import { serverFor } from '../testing/testServer.js';

const PEOPLE = 3;

// The model is one offer's terms, the time, and a list of { person, status, expiresAt, id, value }.
const counting = (codes) => codes.filter(({ status }) => status === 'open' || status === 'redeemed');

function expectedRefusal(model, person) {
  const own = counting(model.codes).filter((code) => code.person === person);
  if (own.some((code) => code.status === 'open')) return 'already_holding';
  if (counting(model.codes).length === model.offer.totalUses) return 'sold_out';
  if (model.now >= model.offer.endsAt) return 'not_live';
  return own.length === model.offer.perUserLimit ? 'limit_reached' : undefined;
}

const ACTIONS = {
  async claim(model, { call, people }, pick) {
    const person = people[pick % PEOPLE];
    const { body } = await call('POST', `/offers/${model.offer.id}/claim`, { as: person });
    assert.equal(body.error, expectedRefusal(model, person));
    if (body.error) return;
    const expiresAt = Math.min(model.now + 30 * MINUTE, model.offer.endsAt);
    model.codes.unshift({ person, status: 'open', expiresAt, id: body.code.id, value: body.code.value });
  },

  async cancel(model, { call }, pick) {
    const code = model.codes[pick % PEOPLE];
    if (!code) return;
    if (code.status === 'open') code.status = 'cancelled';
    const { body } = await call('POST', `/codes/${code.id}/cancel`, { as: code.person });
    assert.equal(body.code.status, code.status);
  },

  async redeem(model, { call, cafe }, pick) {
    const code = model.codes[pick % PEOPLE];
    if (!code) return;
    const { body } = await call('POST', '/codes/redeem', { as: cafe.owner, body: { value: code.value } });
    const refusals = { redeemed: 'already_used', expired: 'expired', cancelled: 'expired' };
    assert.equal(body.error, refusals[code.status]);
    if (code.status === 'open') code.status = 'redeemed';
  },

  async wait(model, { clock }, pick) {
    clock.advance(pick * 5 * MINUTE);
    model.now = clock.now();
    for (const code of model.codes) {
      if (code.status === 'open' && code.expiresAt <= model.now) code.status = 'expired';
    }
  },
};

async function checkAgainst(model, { call, db }) {
  const { id, totalUses, endsAt } = model.offer;
  const { offer } = (await call('GET', `/offers/${id}`)).body;
  const row = await db.read.selectFrom('offers').selectAll().where('id', '=', id).executeTakeFirst();
  const codes = await db.read.selectFrom('codes').selectAll().where('offerId', '=', id).execute();
  const statuses = (list) => Object.fromEntries(list.map((code) => [code.id, code.status]));
  assert.deepEqual(statuses(codes), statuses(model.codes));
  assert.equal(row.usesClaimed, counting(codes).length);
  assert.equal(row.usesRedeemed, codes.filter((code) => code.status === 'redeemed').length);
  const statusWhileRunning = row.usesClaimed === totalUses ? 'sold_out' : 'live';
  assert.equal(offer.status, model.now >= endsAt ? 'ended' : statusWhileRunning);
}

test('through any claims, cancels, expiries and redeems, usesClaimed is the open and redeemed codes', async (t) => {
  const server = await serverFor(t, { env: { RATE_LIMIT_PER_MINUTE: '1000000' } });
  const people = await Promise.all(Array.from({ length: PEOPLE }, () => server.addUser()));
  const real = { ...server, people, cafe: await server.addCafe() };
  const terms = fc.record({
    totalUses: fc.integer({ min: 1, max: 5 }),
    perUserLimit: fc.integer({ min: 1, max: 3 }),
  });
  const step = fc.tuple(fc.constantFrom('claim', ...Object.keys(ACTIONS)), fc.nat(6));

  await fc.assert(
    fc.asyncProperty(terms, fc.array(step, { minLength: 10, maxLength: 30 }), async (fields, steps) => {
      const now = server.clock.now();
      const offer = await server.addOffer(real.cafe, { ...fields, endsAt: now + 70 * MINUTE });
      const model = { offer, now, codes: [] };
      for (const [action, pick] of steps) {
        await ACTIONS[action](model, real, pick);
        await checkAgainst(model, real);
      }
    }),
    { seed: 4, numRuns: 40 },
  );
});
