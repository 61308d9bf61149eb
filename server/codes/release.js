import { sql } from 'kysely';
import { precompiled } from '../db/precompiled.js';
import { groupBy } from '../groupBy.js';
import { recordChanges } from '../live/changes.js';
import { IS_OPEN } from './queries.js';

const BATCH_SIZE = 5000;

const distinct = (rows, field) => [...new Set(rows.map((row) => row[field]))];

/** One batch of open codes. Narrow it with `where`, and pass its rows to `releaseCodes`. */
export const selectOpenCodes = (connection) =>
  connection.selectFrom('codes').select(['codes.id', 'codes.offerId']).where(IS_OPEN).limit(BATCH_SIZE);

const giveBackUses = precompiled((tx, { offerId, count }) =>
  tx
    .updateTable('offers')
    .set({
      usesClaimed: sql`"usesClaimed" - ${count}`,
      status: sql`case status when 'sold_out' then 'live' else status end`,
    })
    .where('id', '=', offerId),
);

/** Closes those of `codes` that are still open, as expired or cancelled, and gives their uses back. */
export async function releaseCodes(tx, codes, status) {
  if (codes.length === 0) return;
  // A write that changes nothing locks the offers, which come before their codes in the lock order.
  await tx
    .updateTable('offers')
    .set({ usesClaimed: sql.ref('usesClaimed') })
    .where('id', 'in', distinct(codes, 'offerId'))
    .execute();
  const released = await tx
    .updateTable('codes')
    .set({ status })
    .where('id', 'in', distinct(codes, 'id'))
    .where(IS_OPEN)
    .returning(['offerId', 'userId'])
    .execute();

  for (const ofOffer of groupBy(released, ({ offerId }) => offerId)) {
    await giveBackUses(tx, { offerId: ofOffer[0].offerId, count: ofOffer.length });
  }
  await recordChanges(tx, [
    ...distinct(released, 'offerId').map((subject) => ({ kind: 'offer', subject })),
    ...distinct(released, 'userId').map((subject) => ({ kind: 'user', subject })),
  ]);
}

/** Cancels every open code of one user or one café. Lock that user or café first, to keep claims out. */
export async function cancelOpenCodes(tx, { userId, cafeId }) {
  const offersOfCafe = tx
    .selectFrom('offers')
    .select('id')
    .where('cafeId', '=', cafeId ?? null);
  const batch = userId
    ? selectOpenCodes(tx).where('userId', '=', userId)
    : selectOpenCodes(tx).where('offerId', 'in', offersOfCafe);
  for (let codes = await batch.execute(); codes.length > 0; codes = await batch.execute()) {
    await releaseCodes(tx, codes, 'cancelled');
  }
}
