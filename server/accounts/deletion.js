import { suspendCafe } from '../cafes/suspension.js';
import { cancelOpenCodes } from '../codes/release.js';
import { apart } from '../db/apart.js';
import { recordChange } from '../live/changes.js';
import { forgetSignInCode } from './emailSignIn.js';
import { lockUser } from './users.js';

const CODES_PER_BATCH = 20_000;

/** A till's account may be named on every code that its café ever took: too many for one statement's time limit. */
async function clearFromCodes(tx, column, userId, alsoCleared = {}) {
  const batch = tx
    .updateTable('codes')
    .set({ [column]: null, ...alsoCleared })
    .where('id', 'in', tx.selectFrom('codes').select('id').where(column, '=', userId).limit(CODES_PER_BATCH));
  while ((await batch.executeTakeFirst()).numUpdatedRows > 0);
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
export const deleteAccount = apart(import.meta.url, 'deleteAccount', ({ db }, userId) =>
  db.write(async (tx) => {
    const { email } = await lockUser(tx, userId);
    await abandonCafe(tx, userId);
    await cancelOpenCodes(tx, { userId });
    await clearFromCodes(tx, 'userId', userId, { value: null });
    await clearFromCodes(tx, 'redeemedBy', userId);
    await tx.deleteFrom('pushes').where('userId', '=', userId).execute();
    if (email) await forgetSignInCode(tx, email);
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    await recordChange(tx, 'user', userId);
  }),
);
