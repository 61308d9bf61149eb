import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { suspendCafe } from '../cafes/suspension.js';
import { cancelOpenCodes } from '../codes/release.js';
import { recordChange } from '../live/changes.js';
import { forgetSignInCode } from './emailSignIn.js';
import { lockUser } from './users.js';

const CODES_PER_BATCH = 500;

/** In batches, because a till's account may be named on every code that its café ever took. */
async function clearFromCodes(tx, column, userId, alsoCleared = {}) {
  const batch = tx
    .updateTable('codes')
    .set({ [column]: null, ...alsoCleared })
    .where('id', 'in', tx.selectFrom('codes').select('id').where(column, '=', userId).limit(CODES_PER_BATCH));
  while ((await batch.executeTakeFirst()).numUpdatedRows > 0) await yieldToRequests();
}

/** An owner's photos are deleted with the account, so the café loses its picture. */
async function abandonCafe(tx, ownerId) {
  const cafe = await tx
    .updateTable('cafes')
    .set({ photoUrl: null })
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
  if (cafe) await suspendCafe(tx, cafe.id);
}

/** Sessions, favourites, identities, applications and the plan go with the user's row. */
export function deleteAccount({ db }, userId) {
  return db.write(async (tx) => {
    const { email } = await lockUser(tx, userId);
    await abandonCafe(tx, userId);
    await cancelOpenCodes(tx, { userId });
    await clearFromCodes(tx, 'userId', userId, { value: null });
    await clearFromCodes(tx, 'redeemedBy', userId);
    await tx.deleteFrom('pushes').where('userId', '=', userId).execute();
    if (email) await forgetSignInCode(tx, email);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await recordChange(tx, 'user', userId);
  });
}
