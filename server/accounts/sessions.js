import { createHash, randomBytes } from 'node:crypto';
import { DAY } from '../../rules/time.js';
import { precompiled } from '../db/precompiled.js';
import { recordChange } from '../live/changes.js';

export const SESSION_IDLE_LIMIT = 90 * DAY;

export const hashSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

/** Resolves to the token, which is stored only as a hash. */
export async function startSession(tx, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await tx
    .insertInto('sessions')
    .values({ tokenHash: hashSecret(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

const selectSessionUser = precompiled((read, { tokenHash, usedSince }) =>
  read
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('cafes', 'cafes.ownerId', 'users.id')
    .selectAll('users')
    .select(['cafes.id as cafeId', 'sessions.lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .where('lastUsedAt', '>', usedSince),
);

/** The token's user as they are now, with their `cafeId` if they own one; else null. */
export async function findSessionUser({ db, clock }, token) {
  const now = clock.now();
  const tokenHash = hashSecret(token);
  const [user] = await selectSessionUser(db.read, { tokenHash, usedSince: now - SESSION_IDLE_LIMIT });
  // Once a day is enough, and keeps a write off every call.
  if (user && now - user.lastUsedAt > DAY) {
    await db.write((tx) =>
      tx.updateTable('sessions').set({ lastUsedAt: now }).where('tokenHash', '=', tokenHash).execute(),
    );
  }
  return user ?? null;
}

export function endSession({ db }, userId, token) {
  return db.write(async (tx) => {
    // The device's push token leaves with its session.
    await tx.updateTable('users').set({ pushToken: null }).where('id', '=', userId).execute();
    await tx.deleteFrom('sessions').where('tokenHash', '=', hashSecret(token)).execute();
    await recordChange(tx, 'user', userId);
  });
}
