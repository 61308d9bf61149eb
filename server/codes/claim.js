import { sql } from 'kysely';
import { isVisible, offerStatusAt, remainingUses } from '../../rules/offers.js';
import { Refusal } from '../../rules/refusals/index.js';
import { lockUser } from '../accounts/users.js';
import { recordChanges } from '../live/changes.js';
import { toPublicOffer } from '../offers/rows.js';
import { CAFE_COLUMNS } from './queries.js';
import { toPublicCode } from './replies.js';
import { newCodeRow } from './rows.js';

/** The café is held too, so that a suspension either comes first or finds the new code. */
async function lockOffer(db, tx, offerId) {
  const query = tx
    .selectFrom('cafes')
    .innerJoin('offers', 'offers.cafeId', 'cafes.id')
    .selectAll('offers')
    .select([...CAFE_COLUMNS, 'cafes.status as cafeStatus'])
    .where('offers.id', '=', offerId);
  const offer = await db.locking(query, ['cafes', 'offers']).executeTakeFirst();
  if (!offer) throw new Refusal('not_found');
  return offer;
}

const findCountingCodes = (tx, userId, offerId) =>
  tx
    .selectFrom('codes')
    .selectAll()
    .where('userId', '=', userId)
    .where('offerId', '=', offerId)
    .where(sql`status in ('open', 'redeemed')`)
    .execute();

const withCafe = (code, { cafeId, cafeName, lat, lon }) => ({ ...code, cafeId, cafeName, lat, lon });

/** A held code comes first, so that a retry, or the holder of the last use, gets it back. */
function checkClaim(offer, countingCodes, now) {
  const held = countingCodes.find((code) => code.status === 'open');
  if (held) throw new Refusal('already_holding', { code: toPublicCode(withCafe(held, offer), now) });
  if (offerStatusAt(offer, now) === 'sold_out' || remainingUses(offer) === 0) throw new Refusal('sold_out');
  if (!isVisible(offer, { status: offer.cafeStatus }, now)) throw new Refusal('not_live');
  if (countingCodes.length >= offer.perUserLimit) throw new Refusal('limit_reached');
}

/** Draws again for as long as the value belongs to another open code. */
async function insertCode(tx, offer, { userId, useNumber }, now) {
  const claimNumber = sql`(select coalesce(max("claimNumber"), 0) + 1 from codes where "userId" = ${userId})`;
  for (;;) {
    const code = newCodeRow(offer, { userId, useNumber, claimNumber }, now);
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('codes')
      .values(code)
      .onConflict((conflict) =>
        conflict
          .column('value')
          .where(sql`status = 'open'`)
          .doNothing(),
      )
      .executeTakeFirst();
    if (numInsertedOrUpdatedRows > 0) return code;
  }
}

async function takeUse(tx, offer) {
  const taken = {
    usesClaimed: offer.usesClaimed + 1,
    status: remainingUses(offer) === 1 ? 'sold_out' : offer.status,
  };
  await tx.updateTable('offers').set(taken).where('id', '=', offer.id).execute();
  return { ...offer, ...taken };
}

/** Takes one use of the offer for the user, and resolves to { code, offer }. */
export function claimOffer({ db, clock }, offerId, userId) {
  return db.write(async (tx) => {
    await lockUser(db, tx, userId);
    const offer = await lockOffer(db, tx, offerId);
    const countingCodes = await findCountingCodes(tx, userId, offerId);
    const now = clock.now();
    checkClaim(offer, countingCodes, now);

    const code = await insertCode(tx, offer, { userId, useNumber: countingCodes.length + 1 }, now);
    const claimedOffer = await takeUse(tx, offer);
    await recordChanges(tx, [
      { kind: 'offer', subject: offerId },
      { kind: 'user', subject: userId },
    ]);
    return { code: toPublicCode(withCafe(code, offer), now), offer: toPublicOffer(claimedOffer, now) };
  });
}
