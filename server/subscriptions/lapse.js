import { precompiled } from '../db/precompiled.js';
import { recordChanges } from '../live/changes.js';

const BATCH = 1000;

/** Marks these users' plans as lapsed where they have run out, and pauses their offers. */
export async function lapsePlans(tx, userIds, now) {
  // The condition is checked again under the row's lock, so a renewal or another server wins cleanly.
  const lapsed = await tx
    .updateTable('subscriptions')
    .set({ active: 0 })
    .where('userId', 'in', userIds)
    .where('active', '=', 1)
    .where('expiresAt', '<=', now)
    .returning('userId')
    .execute();
  if (lapsed.length === 0) return;

  const ownerIds = lapsed.map(({ userId }) => userId);
  const paused = await tx
    .updateTable('offers')
    .set({ status: 'paused' })
    .where('cafeId', 'in', tx.selectFrom('cafes').select('id').where('ownerId', 'in', ownerIds))
    .where('status', 'in', ['live', 'sold_out'])
    .where('endsAt', '>', now)
    .returning('cafeId')
    .execute();
  const cafeIds = [...new Set(paused.map(({ cafeId }) => cafeId))];
  await recordChanges(tx, [
    ...cafeIds.map((subject) => ({ kind: 'cafe', subject })),
    ...ownerIds.map((subject) => ({ kind: 'user', subject })),
  ]);
}

const soonestFirst = (read) =>
  read
    .selectFrom('subscriptions')
    .select(['userId', 'expiresAt'])
    .where('active', '=', 1)
    .orderBy('expiresAt');

const selectNextLapse = precompiled((read) => soonestFirst(read).limit(1));

/** The timekeeper's job of lapsing plans. */
export const lapseJob = (db) => ({
  async nextDueAt() {
    const [next] = await selectNextLapse(db.read);
    return next?.expiresAt ?? null;
  },

  async apply(now) {
    const batch = soonestFirst(db.read).where('expiresAt', '<=', now).limit(BATCH);
    for (let due = await batch.execute(); due.length > 0; due = await batch.execute()) {
      const userIds = due.map(({ userId }) => userId);
      await db.write((tx) => lapsePlans(tx, userIds, now));
    }
  },
});
