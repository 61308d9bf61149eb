import { sql } from 'kysely';
import { isVisible } from '../../rules/offers.js';
import { DAY } from '../../rules/time.js';
import { lockCafe } from '../cafes/queries.js';
import { apart } from '../db/apart.js';
import { locking } from '../db/engines.js';
import { recordChange } from '../live/changes.js';

const MAX_PUSHES_A_DAY = 3;
// Each statement stays far inside PostgreSQL's limit on silence.
const FOLLOWERS_PER_BATCH = 10_000;

/** Records the pushes of one batch of followers, and resolves to the last one's id: null if none was left. */
async function pushToFollowersAfter(tx, offer, afterUserId, now) {
  const { rows } = await sql`
    select max("userId") as "lastUserId" from (
      select "userId" from favourites
      where "cafeId" = ${offer.cafeId} and "userId" > ${afterUserId}
      order by "userId" limit ${sql.lit(FOLLOWERS_PER_BATCH)}
    ) as batch`.execute(tx);
  const [{ lastUserId }] = rows;
  // With the time in its `where`, PostgreSQL may count through the index by age, which is quadratic here.
  await sql`
    insert into pushes ("userId", "cafeId", "offerId", "createdAt")
    select follower."userId", follower."cafeId", ${offer.id}, ${now}
    from favourites as follower
    where follower."cafeId" = ${offer.cafeId}
      and follower."userId" > ${afterUserId} and follower."userId" <= ${lastUserId}
      and (select "notifyEnabled" from users where users.id = follower."userId") = 1
      and (
        select count(*) filter (where pushes."cafeId" = follower."cafeId" and pushes."createdAt" > ${now - DAY})
        from pushes where pushes."userId" = follower."userId"
      ) < ${MAX_PUSHES_A_DAY}`.execute(tx);
  return lastUserId;
}

/** If the offer has just become visible for the first time, records a push for each follower who is due one. */
export async function announceOffer(tx, offer, now) {
  // The café is held until commit, so two of its offers never count pushes at once.
  if (offer.announcedAt != null || !isVisible(offer, await lockCafe(tx, offer.cafeId), now)) return;
  const isFirst = await tx
    .updateTable('offers')
    .set({ announcedAt: now })
    .where('id', '=', offer.id)
    .where('announcedAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  if (!isFirst) return;

  let lastUserId = '';
  do lastUserId = await pushToFollowersAfter(tx, offer, lastUserId, now);
  while (lastUserId);
  await recordChange(tx, 'push', offer.id);
}

/** Announces a scheduled offer whose start has come. */
export const announceStart = apart(import.meta.url, 'announceStart', ({ db, clock }, { id, cafeId }) =>
  db.write(async (tx) => {
    await lockCafe(tx, cafeId);
    const offer = locking(tx, tx.selectFrom('offers').selectAll().where('id', '=', id), 'offers');
    await announceOffer(tx, await offer.executeTakeFirstOrThrow(), clock.now());
  }),
);
