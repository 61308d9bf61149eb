import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { recordChanges } from '../live/changes.js';

const BATCH = 200;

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

/** For the timekeeper. */
export function lapseJob(db) {
  const soonestFirst = db.read
    .selectFrom('subscriptions')
    .select(['userId', 'expiresAt'])
    .where('active', '=', 1)
    .orderBy('expiresAt');

  return {
    nextDueAt: async () => (await soonestFirst.limit(1).executeTakeFirst())?.expiresAt ?? null,
    async apply(now) {
      for (;;) {
        const due = await soonestFirst.where('expiresAt', '<=', now).limit(BATCH).execute();
        if (due.length === 0) return;
        const userIds = due.map(({ userId }) => userId);
        await db.write((tx) => lapsePlans(tx, userIds, now));
        await yieldToRequests();
      }
    },
  };
}
