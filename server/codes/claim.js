import { sql } from 'kysely';
import { isVisible, offerStatusAt, remainingUses } from '../../rules/offers.js';
import { Refusal } from '../../rules/refusals/index.js';
import { lockUser } from '../accounts/users.js';
import { apart } from '../db/apart.js';
import { locking } from '../db/engines.js';
import { precompiled } from '../db/precompiled.js';
import { recordChanges } from '../live/changes.js';
import { toPublicOffer } from '../offers/rows.js';
import { CAFE_COLUMNS } from './queries.js';
import { toPublicCode } from './replies.js';
import { newCodeRow } from './rows.js';

/** The café is held too, so that a suspension either comes first or finds the new code. */
const selectLockedOffer = precompiled((tx, { offerId }) => {
  const query = tx
    .selectFrom('cafes')
    .innerJoin('offers', 'offers.cafeId', 'cafes.id')
    .selectAll('offers')
    .select([...CAFE_COLUMNS, 'cafes.status as cafeStatus'])
    .where('offers.id', '=', offerId);
  return locking(tx, query, ['cafes', 'offers']);
});

const selectCountingCodes = precompiled((tx, { userId, offerId }) =>
  tx
    .selectFrom('codes')
    .selectAll()
    .where('userId', '=', userId)
    .where('offerId', '=', offerId)
    .where(sql`status in ('open', 'redeemed')`),
);

const NEW_CODE_COLUMNS = Object.keys(newCodeRow({}, {}, 0));

const insertUnlessValueIsTaken = precompiled((tx, code) =>
  tx
    .insertInto('codes')
    .values({
      ...Object.fromEntries(NEW_CODE_COLUMNS.map((column) => [column, code[column]])),
      claimNumber: sql`(select coalesce(max("claimNumber"), 0) + 1 from codes where "userId" = ${code.userId})`,
    })
    .onConflict((conflict) =>
      conflict
        .column('value')
        .where(sql`status = 'open'`)
        .doNothing(),
    ),
);

const updateUses = precompiled((tx, { id, usesClaimed, status }) =>
  tx.updateTable('offers').set({ usesClaimed, status }).where('id', '=', id),
);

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
async function insertCode(tx, offer, holder, now) {
  for (;;) {
    const code = newCodeRow(offer, holder, now);
    const { numAffectedRows } = await insertUnlessValueIsTaken(tx, code);
    if (numAffectedRows > 0) return code;
  }
}

async function takeUse(tx, offer) {
  const status = remainingUses(offer) === 1 ? 'sold_out' : offer.status;
  const claimedOffer = { ...offer, usesClaimed: offer.usesClaimed + 1, status };
  await updateUses(tx, claimedOffer);
  return claimedOffer;
}

/** Takes one use of the offer for the user, and resolves to { code, offer }. */
export const claimOffer = apart(import.meta.url, 'claimOffer', ({ db, clock }, offerId, userId) =>
  db.write(async (tx) => {
    await lockUser(tx, userId);
    const [offer] = await selectLockedOffer(tx, { offerId });
    if (!offer) throw new Refusal('not_found');
    const countingCodes = await selectCountingCodes(tx, { userId, offerId });
    const now = clock.now();
    checkClaim(offer, countingCodes, now);

    const code = await insertCode(tx, offer, { userId, useNumber: countingCodes.length + 1 }, now);
    const claimedOffer = await takeUse(tx, offer);
    await recordChanges(tx, [
      { kind: 'offer', subject: offerId },
      { kind: 'user', subject: userId },
    ]);
    return { code: toPublicCode(withCafe(code, offer), now), offer: toPublicOffer(claimedOffer, now) };
  }),
);
