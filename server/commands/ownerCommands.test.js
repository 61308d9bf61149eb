import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { test } from 'node:test';
import { DAY, toIso } from '../../rules/time.js';
import { createTestDatabase, temporaryDatabaseFile } from '../testing/databases.js';
import { terminalFor } from '../testing/terminal.js';
import { createTestServer, testClock } from '../testing/testServer.js';
import { eventually } from '../testing/waiting.js';

/** A running server, and `run` for commands in another process on its database. */
async function serverWithCommands(t) {
  const database = await createTestDatabase(temporaryDatabaseFile());
  const clock = testClock({ start: Date.now() });
  const server = await createTestServer({ env: { DATABASE_URL: database.url }, clock });
  t.after(() => server.close().then(database.drop));
  const terminal = await terminalFor(t, { url: database.url });
  return {
    ...server,
    run: (...args) => terminal.run(args),
    me: async (as) => (await server.call('GET', '/me', { as })).body,
  };
}

test('grant-admin raises an account at once, and creates one that is missing', async (t) => {
  const { addUser, run, me, db } = await serverWithCommands(t);
  const user = await addUser({ email: 'ipek@example.com' });
  assert.equal((await run('grant-admin', ' İpek@Example.com')).status, 0);
  assert.equal((await me(user)).user.role, 'admin');

  await run('grant-admin', 'new@example.com');
  const admins = await db.read.selectFrom('users').select('email').where('role', '=', 'admin').execute();
  assert.deepEqual(admins.map(({ email }) => email).sort(), ['ipek@example.com', 'new@example.com']);
  assert.match((await run('grant-admin', 'nobody')).stderr, /Enter an e-mail address/);
});

test('grant-plan adds to the days that are left, and refuses a mistyped address or count', async (t) => {
  const { addCafe, run, me, clock } = await serverWithCommands(t);
  const { owner } = await addCafe({ planExpiresAt: clock.now() + 5 * DAY });
  const until = toIso(clock.now() + 35 * DAY);
  assert.ok((await run('grant-plan', owner.email, '--days', '30')).stdout.includes(until));

  for (const [args, message] of [
    [['typo@example.com', '--days', '30'], /No account has the address typo@example.com/],
    [[owner.email, '--days', '1.5'], /whole number/],
    [[owner.email], /--days/],
  ]) {
    const { status, stderr } = await run('grant-plan', ...args);
    assert.equal(status, 1);
    assert.match(stderr, message);
  }
  assert.equal((await me(owner)).subscription.expiresAt, until);
});

test("suspend-cafe takes a café off a running server's map and cancels its codes; --undo puts it back", async (t) => {
  const { addCafe, addOffer, addUser, call, run } = await serverWithCommands(t);
  const cafe = await addCafe();
  const offer = await addOffer(cafe, { totalUses: 2 });
  const customer = await addUser();
  await call('POST', `/offers/${offer.id}/claim`, { as: customer });
  const onMap = async () =>
    (await call('GET', '/offers', { query: { bbox: '29,40.9,29.1,41' } })).body.offers;
  assert.equal((await onMap()).length, 1);

  await run('suspend-cafe', cafe.id);
  await eventually(async () => (await onMap()).length === 0);
  assert.equal((await call('GET', '/codes', { as: customer })).body.codes[0].status, 'cancelled');

  await run('suspend-cafe', cafe.id, '--undo');
  assert.equal((await eventually(async () => (await onMap())[0])).remainingUses, 2);
});

test('suspend-cafe refuses an unknown café, and will not put back one that has no owner', async (t) => {
  const { addCafe, call, run } = await serverWithCommands(t);
  const cafe = await addCafe();
  await call('DELETE', '/me', { as: cafe.owner });
  assert.match((await run('suspend-cafe', 'nowhere')).stderr, /No café has the id nowhere/);
  assert.match((await run('suspend-cafe', cafe.id, '--undo')).stderr, /deleted their account/);
  assert.equal((await call('GET', `/cafes/${cafe.id}`)).body.cafe.status, 'suspended');
});

test('grant-plan and suspend-cafe do not create a database that is missing', async (t) => {
  const file = temporaryDatabaseFile();
  const { run } = await terminalFor(t, { url: file });
  for (const args of [
    ['grant-plan', 'a@example.com', '--days', '1'],
    ['suspend-cafe', 'a'],
  ]) {
    assert.match((await run(args)).stderr, /There is no database at/);
  }
  assert.equal(existsSync(file), false);
});
