import { sql } from 'kysely';
import { codeStatusAt, readCodeValue } from '../../rules/codes.js';
import { Refusal } from '../../rules/refusals/index.js';
import { MINUTE, toIso } from '../../rules/time.js';
import { lockAllowance, writeThenRefuse } from '../accounts/allowances.js';
import { lockUser } from '../accounts/users.js';
import { locking } from '../db/engines.js';
import { recordChange } from '../live/changes.js';
import { toPublicOffer } from '../offers/rows.js';
import { IS_OPEN, selectCodes } from './queries.js';
import { toPublicCode } from './replies.js';

const WRONG_GUESSES = { name: 'wrong codes at the till', max: 20, per: MINUTE };

/** Values are used again: an open code counts first, then the café's own newest. */
async function findByValue(tx, text, cafeId) {
  const value = readCodeValue(text);
  if (!value) return undefined;
  return selectCodes(tx)
    .where('codes.value', '=', value)
    .orderBy(IS_OPEN, 'desc')
    .orderBy(sql`offers."cafeId" = ${cafeId}`, 'desc')
    .orderBy('codes.createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

function checkUsable(code, now) {
  const status = codeStatusAt(code, now);
  if (status === 'redeemed') throw new Refusal('already_used', { redeemedAt: toIso(code.redeemedAt) });
  if (status !== 'open') throw new Refusal('expired');
}

/** Resolves to { code, offer } for a usable code of the owner's café, after `act(tx, code, now)` on it. */
function withUsableCode({ db, clock }, owner, text, act) {
  return writeThenRefuse(db, async (tx) => {
    await lockUser(tx, owner.id);
    const now = clock.now();
    const wrongGuesses = await lockAllowance(tx, WRONG_GUESSES, owner.id, now);
    if (wrongGuesses.isSpent) throw new Refusal('rate_limited');

    const found = await findByValue(tx, text, owner.cafeId);
    if (found?.cafeId !== owner.cafeId) {
      await wrongGuesses.use(now);
      return new Refusal(found ? 'other_cafe' : 'not_found');
    }

    const offerQuery = tx.selectFrom('offers').selectAll().where('id', '=', found.offerId);
    const offer = await locking(tx, offerQuery, 'offers').executeTakeFirstOrThrow();
    // Read again: whatever closes a code holds its offer first, so this is now the last word.
    const code = await selectCodes(tx).where('codes.id', '=', found.id).executeTakeFirstOrThrow();
    checkUsable(code, now);
    return { code: toPublicCode(await act(tx, code, now), now), offer: toPublicOffer(offer, now) };
  });
}

export const lookUpCode = (context, owner, text) => withUsableCode(context, owner, text, (tx, code) => code);

export const redeemCode = (context, owner, text) =>
  withUsableCode(context, owner, text, async (tx, code, now) => {
    const redemption = { status: 'redeemed', redeemedAt: now, redeemedBy: owner.id };
    await tx.updateTable('codes').set(redemption).where('id', '=', code.id).execute();
    await tx
      .updateTable('offers')
      .set((row) => ({ usesRedeemed: row('usesRedeemed', '+', 1) }))
      .where('id', '=', code.offerId)
      .execute();
    await recordChange(tx, 'user', code.userId);
    return { ...code, ...redemption };
  });
