import { z } from 'zod';
import { isVisible } from '../../rules/offers.js';
import { isoTime } from '../../rules/schemas/replies.js';
import { DAY, toIso } from '../../rules/time.js';
import { deleteOlder } from '../accounts/tidying.js';

export const notificationSchema = z.object({
  id: z.string(),
  offerId: z.string(),
  title: z.string().describe("The café's name"),
  body: z.string().describe("The offer's title"),
  createdAt: isoTime,
});

/** Pushes are told once for an offer and follower, so the offer's id serves as theirs. */
const toNotification = (row) => ({
  id: row.id,
  offerId: row.id,
  title: row.cafeName,
  body: row.title,
  createdAt: toIso(row.pushedAt),
});

/** Resolves to [{ userId, notification }], newest first: the last day's pushes for offers still visible. */
export async function findPushes({ db, clock }, { userIds, offerIds }) {
  const now = clock.now();
  const rows = await db.read
    .selectFrom('pushes')
    .innerJoin('offers', 'offers.id', 'pushes.offerId')
    .innerJoin('cafes', 'cafes.id', 'pushes.cafeId')
    .selectAll('offers')
    .select(['pushes.userId', 'pushes.createdAt as pushedAt'])
    .select(['cafes.name as cafeName', 'cafes.status as cafeStatus'])
    .where('pushes.userId', 'in', userIds)
    .$if(offerIds != null, (query) => query.where('pushes.offerId', 'in', offerIds))
    .execute();
  return rows
    .filter((row) => row.pushedAt > now - DAY && isVisible(row, { status: row.cafeStatus }, now))
    .sort((a, b) => b.pushedAt - a.pushedAt)
    .map((row) => ({ userId: row.userId, notification: toNotification(row) }));
}

export const tidyPushes = (db, now) =>
  deleteOlder(db, { table: 'pushes', key: ['userId', 'offerId'], column: 'createdAt' }, now - DAY);
