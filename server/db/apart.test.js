import assert from 'node:assert/strict';
import { existsSync, renameSync } from 'node:fs';
import { test } from 'node:test';
import { threadId } from 'node:worker_threads';
import { Refusal } from '../../rules/refusals/index.js';
import { ON_SQLITE } from '../testing/databases.js';
import { isDatabaseUnavailable } from './faults.js';
import { addFactApart, crashApart, refuseApart } from './testing/apartWrites.js';
import { addFact, databaseFor, factsIn } from './testing/facts.js';

const clock = { now: () => 42 };

test("a write runs on another thread, at the caller's time, in turn with the caller's own", async (t) => {
  const { db } = await databaseFor(t);
  const [first] = await Promise.all([
    addFactApart({ db, clock }, 'a'),
    db.write((tx) => addFact(tx, 'b')),
    addFactApart({ db, clock }, 'c'),
  ]);
  assert.notEqual(first.threadId, threadId);
  assert.equal(first.now, 42);
  assert.deepEqual(await factsIn(db), ['a', 'b', 'c']);
});

test("a refusal keeps its class and details, and a database's error its code", async (t) => {
  const { db } = await databaseFor(t);
  await assert.rejects(refuseApart({ db, clock }), new Refusal('invalid', { fields: { name: 'No' } }));
  await assert.rejects(refuseApart({ db, clock }), Refusal);
  await addFactApart({ db, clock }, 'twice');
  await assert.rejects(addFactApart({ db, clock }, 'twice'), { code: /^(SQLITE_CONSTRAINT|23505)/ });
});

test('a thread that crashes fails its write, and the next starts another', async (t) => {
  const { db } = await databaseFor(t);
  await assert.rejects(crashApart({ db, clock }), /Crashed/);
  await addFactApart({ db, clock }, 'after');
  assert.deepEqual(await factsIn(db), ['after']);
});

test(
  'the thread makes no new file in place of one that is missing',
  { skip: ON_SQLITE.skip || process.platform === 'win32' },
  async (t) => {
    const { db, url } = await databaseFor(t);
    renameSync(url, `${url}.moved`);
    await assert.rejects(addFactApart({ db, clock }, 'lost'), isDatabaseUnavailable);
    assert.equal(existsSync(url), false);
    renameSync(`${url}.moved`, url);
    await addFactApart({ db, clock }, 'kept');
    assert.deepEqual(await factsIn(db), ['kept']);
  },
);
