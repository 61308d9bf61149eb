import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { SECOND } from '../../rules/time.js';
import { recordChange } from '../live/changes.js';
import { ON_POSTGRES } from '../testing/databases.js';
import { mailServerFor } from '../testing/mailServer.js';
import { tallyAtOnce } from '../testing/twinServers.js';
import { eventually } from '../testing/waiting.js';
import { deploymentFor } from './support/deployment.js';
import { assertCountersAddUp, times } from './support/Rush.js';
import { listenAs } from './support/sockets.js';

const WRITES_TIMED = 40;

function describeDelays(delays) {
  const sorted = delays.toSorted((a, b) => a - b).map(Math.round);
  return `median ${sorted[sorted.length >> 1]} ms, slowest ${sorted.at(-1)} ms, of ${sorted.length}`;
}

describe('two processes on one PostgreSQL', ON_POSTGRES, () => {
  const cleanUps = [];
  let servers, seeds, mail;
  let spotsUsed = 0;

  before(async () => {
    const suite = { after: (cleanUp) => cleanUps.push(cleanUp) };
    mail = await mailServerFor(suite);
    const deployment = await deploymentFor(suite, { env: { SMTP_URL: mail.url } });
    seeds = await deployment.connect();
    servers = await times(2, () => deployment.serve());
  });
  after(async () => {
    for (const cleanUp of cleanUps) await cleanUp();
  });

  const either = (index) => servers[index % 2];
  const claim = (server, offer, user) => server.call('POST', `/offers/${offer.id}/claim`, { as: user });
  const redeem = (server, cafe, { value }) =>
    server.call('POST', '/codes/redeem', { as: cafe.owner, body: { value } });

  /** Each café stands alone, so that a test sees only its own offers on the map. */
  const addLoneCafe = () => seeds.addCafe({ lat: 40, lon: 27 + spotsUsed++ });

  async function usesOnMap(server, { lat, lon }) {
    const { body } = await server.call('GET', `/offers?bbox=${lon},${lat},${lon},${lat}`);
    return body.offers.map((offer) => offer.remainingUses);
  }

  test('200 people claiming 5 uses get 5 codes', async () => {
    const offer = await seeds.addOffer(await addLoneCafe(), { totalUses: 5 });
    const people = await times(200, () => seeds.addUser());
    const tally = await tallyAtOnce(200, (index) => claim(either(index), offer, people[index]));
    assert.deepEqual(tally, { 201: 5, sold_out: 195 });
    await assertCountersAddUp(seeds.db);
  });

  test('one person claiming 50 times gets one code', async () => {
    const offer = await seeds.addOffer(await addLoneCafe(), { perUserLimit: 10 });
    const person = await seeds.addUser();
    const tally = await tallyAtOnce(50, (index) => claim(either(index), offer, person));
    assert.deepEqual(tally, { 201: 1, already_holding: 49 });
    await assertCountersAddUp(seeds.db);
  });

  test('20 tills redeeming one code succeed once', async () => {
    const cafe = await addLoneCafe();
    const { code } = (await claim(servers[0], await seeds.addOffer(cafe), await seeds.addUser())).body;
    const tally = await tallyAtOnce(20, (index) => redeem(either(index), cafe, code));
    assert.deepEqual(tally, { 200: 1, already_used: 19 });
    await assertCountersAddUp(seeds.db);
  });

  test('a code that is cancelled on one while it is redeemed on the other ends one way for both', async () => {
    const cafe = await addLoneCafe();
    const offer = await seeds.addOffer(cafe);
    await times(20, async (index) => {
      const person = await seeds.addUser();
      const { code } = (await claim(either(index), offer, person)).body;
      const [redemption, cancellation] = await Promise.all([
        redeem(either(index), cafe, code),
        either(index + 1).call('POST', `/codes/${code.id}/cancel`, { as: person }),
      ]);
      const outcome = [redemption.body.error ?? 'accepted', cancellation.body.code.status].join(', ');
      assert.match(outcome, /^(accepted, redeemed|expired, cancelled)$/);
    });
    await assertCountersAddUp(seeds.db);
  });

  test("each write shows on the other's map and reaches a socket there", async (t) => {
    const cafe = await addLoneCafe();
    const offer = await seeds.addOffer(cafe, { totalUses: WRITES_TIMED + 1 });
    const delays = { map: [], socket: [] };
    for (let write = 0; write < WRITES_TIMED; write += 1) {
      const [writer, other] = [either(write), either(write + 1)];
      const person = await seeds.addUser();
      const heard = await listenAs(t, other.address, person);
      await claim(writer, offer, person);
      const writtenAt = performance.now();
      const timed = (list, check) => eventually(check).then(() => list.push(performance.now() - writtenAt));
      await Promise.all([
        timed(delays.map, async () => (await usesOnMap(other, cafe))[0] === WRITES_TIMED - write),
        timed(delays.socket, () => heard.changes > 0),
      ]);
    }
    t.diagnostic(`To the other's map: ${describeDelays(delays.map)}`);
    t.diagnostic(`To its socket: ${describeDelays(delays.socket)}`);
  });

  test('of many writes at once, neither misses one', async (t) => {
    const pairs = await times(60, async (index) => {
      const [cafe, person] = [await addLoneCafe(), await seeds.addUser()];
      const heard = await listenAs(t, either(index + 1).address, person);
      return { cafe, person, heard, offer: await seeds.addOffer(cafe, { totalUses: 2 }) };
    });
    await times(pairs.length, (index) => claim(either(index), pairs[index].offer, pairs[index].person));
    for (const { cafe, heard } of pairs) {
      await eventually(() => heard.changes > 0);
      for (const server of servers) await eventually(async () => (await usesOnMap(server, cafe))[0] === 1);
    }
  });

  test('a write that commits after a later one is not skipped', async () => {
    const [slowCafe, quickCafe] = [await addLoneCafe(), await addLoneCafe()];
    const offer = await seeds.addOffer(slowCafe, { totalUses: 1 });
    const bothShow = (cafe, uses) =>
      times(2, (index) => eventually(async () => (await usesOnMap(either(index), cafe))[0] === uses));
    await bothShow(slowCafe, 1);

    await seeds.db.write(async (tx) => {
      await tx.updateTable('offers').set({ totalUses: 7 }).where('id', '=', offer.id).execute();
      await recordChange(tx, 'offer', offer.id);
      await seeds.addOffer(quickCafe, { totalUses: 3 });
      await bothShow(quickCafe, 3);
    });
    await bothShow(slowCafe, 7);
  });

  test('codes that both see expire give their uses back once', async () => {
    const cafe = await addLoneCafe();
    const offer = await seeds.addOffer(cafe, { totalUses: 50 });
    const claims = await times(40, async (index) => claim(either(index), offer, await seeds.addUser()));
    // Half stay open, so that a use given back twice would show.
    const expiring = claims.slice(0, 20).map(({ body }) => body.code.id);
    const expiresAt = Date.now() + SECOND / 2;
    await seeds.db.write(async (tx) => {
      await tx.updateTable('codes').set({ expiresAt }).where('id', 'in', expiring).execute();
      await recordChange(tx, 'offer', offer.id);
    });

    await times(2, (index) => eventually(async () => (await usesOnMap(either(index), cafe))[0] === 30));
    await assertCountersAddUp(seeds.db);
  });

  test('a scheduled start that both see is pushed once to each follower', async (t) => {
    const cafe = await addLoneCafe();
    const followers = await times(4, async (index) => {
      const person = await seeds.addUser();
      await either(index).call('PUT', `/favourites/${cafe.id}`, { as: person });
      return listenAs(t, either(index).address, person);
    });

    // A repeat of the first offer's push would come before the second's.
    const offerIds = [];
    for (let round = 0; round < 2; round += 1) {
      const { id } = await seeds.addOffer(cafe, { startsAt: Date.now() + SECOND / 2, announcedAt: null });
      offerIds.push(id);
      await eventually(() => followers.every(({ pushes }) => pushes.includes(id)));
    }
    for (const { pushes } of followers) assert.deepEqual(pushes, offerIds);
  });

  test('an address gets 5 codes an hour from both together', async () => {
    const body = { email: 'often@example.com' };
    const tally = await tallyAtOnce(12, (index) => either(index).call('POST', '/auth/email', { body }));
    assert.deepEqual(tally, { 204: 5, too_many_codes: 7 });
    assert.equal(mail.codesFor(body.email).length, 5);
  });

  test('wrong tries at both kill a code at 5, and bar the address at 20', async () => {
    const email = 'guessed@example.com';
    const verify = (index, code) =>
      either(index).call('POST', '/auth/email/verify', { body: { email, code } });
    const mailNewCode = async (index) => {
      await either(index).call('POST', '/auth/email', { body: { email } });
      return mail.codesFor(email).at(-1);
    };
    for (let round = 0; round < 4; round += 1) {
      const code = await mailNewCode(round);
      await times(5, (index) => verify(index, code === '000000' ? '111111' : '000000'));
      assert.notEqual((await verify(round, code)).status, 200);
    }
    assert.equal((await verify(0, await mailNewCode(1))).body.error, 'too_many_wrong_codes');
  });

  test('a code from one signs in once at either, and signing out holds at both', async () => {
    const email = 'once@example.com';
    await servers[0].call('POST', '/auth/email', { body: { email } });
    const body = { email, code: mail.codesFor(email)[0] };
    const attempts = await times(4, (index) => either(index).call('POST', '/auth/email/verify', { body }));
    assert.deepEqual(attempts.map(({ status }) => status).sort(), [200, 401, 401, 401]);

    const as = attempts.find(({ status }) => status === 200).body;
    assert.equal((await servers[1].call('GET', '/me', { as })).status, 200);
    await servers[0].call('POST', '/auth/sign-out', { as });
    assert.equal((await servers[1].call('GET', '/me', { as })).status, 401);
  });
});
