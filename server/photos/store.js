import { randomUUID } from 'node:crypto';
import { Refusal } from '../../rules/refusals/index.js';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { DAY, HOUR } from '../../rules/time.js';
import { lockAllowance } from '../accounts/allowances.js';
import { lockUser } from '../accounts/users.js';

export const UPLOADS = { name: 'uploads', max: 20, per: HOUR };

const URL_PREFIX = '/photos/';
const KEEP_UNUSED_MS = DAY;
const TIDY_BATCH = 100;

/** Counts before the bytes are read, since a refused photo costs as much to decode as a good one. */
export function countUpload({ db, clock }, userId) {
  return db.write(async (tx) => {
    const now = clock.now();
    const allowance = await lockAllowance(tx, UPLOADS, userId, now);
    if (allowance.isSpent) throw new Refusal('rate_limited');
    await allowance.use(now);
  });
}

/** Resolves to the photo's URL. */
export async function savePhoto({ db, clock }, userId, { thumbnail, large }) {
  const photo = { id: randomUUID(), userId, inUse: 0, createdAt: clock.now(), thumbnail, large };
  await db.write(async (tx) => {
    await lockUser(tx, userId);
    await tx.insertInto('photos').values(photo).execute();
  });
  return URL_PREFIX + photo.id;
}

export async function loadPhoto({ db }, id, size) {
  const photo = await db.read.selectFrom('photos').select(size).where('id', '=', id).executeTakeFirst();
  if (!photo) throw new Refusal('not_found');
  return photo[size];
}

/**
 * Makes this upload the user's one photo in use: their café's, or before that their application's.
 * `photoUrl` may be null. Someone else's upload is refused under the name `field`.
 */
export async function attachPhoto(tx, userId, photoUrl, field) {
  const ownPhotos = tx.updateTable('photos').where('userId', '=', userId);
  await ownPhotos.set({ inUse: 0 }).where('inUse', '=', 1).execute();
  if (photoUrl == null) return;
  const id = photoUrl.slice(URL_PREFIX.length);
  const { numUpdatedRows } = await ownPhotos.set({ inUse: 1 }).where('id', '=', id).executeTakeFirst();
  if (numUpdatedRows === 0n) throw new Refusal('invalid', { fields: { [field]: PROBLEMS.unknownPhoto } });
}

export async function tidyPhotos(db, now) {
  const stale = await db.read
    .selectFrom('photos')
    .select('id')
    .where('inUse', '=', 0)
    .where('createdAt', '<', now - KEEP_UNUSED_MS)
    .limit(TIDY_BATCH)
    .execute();
  if (stale.length === 0) return;
  const ids = stale.map(({ id }) => id);
  await db.write((tx) => tx.deleteFrom('photos').where('id', 'in', ids).where('inUse', '=', 0).execute());
}
