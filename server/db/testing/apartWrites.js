import assert from 'node:assert/strict';
import { threadId } from 'node:worker_threads';
import { Refusal } from '../../../rules/refusals/index.js';
import { apart } from '../apart.js';
import { addFact } from './facts.js';

export const addFactApart = apart(import.meta.url, 'addFactApart', async ({ db, clock }, name) => {
  await db.write((tx) => addFact(tx, name));
  return { threadId, now: clock.now() };
});

export const refuseApart = apart(import.meta.url, 'refuseApart', () => {
  throw new Refusal('invalid', { fields: { name: 'No' } });
});

export const crashApart = apart(import.meta.url, 'crashApart', () => {
  return new Promise(() => setImmediate(() => assert.fail('Crashed')));
});
