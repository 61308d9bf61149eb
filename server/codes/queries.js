import { sql } from 'kysely';
import { toPublicCode } from './replies.js';

/** Written out, not bound, so that both engines plan with the partial indexes on open codes. */
export const IS_OPEN = sql`codes.status = 'open'`;

export const CAFE_COLUMNS = ['offers.cafeId', 'cafes.name as cafeName', 'cafes.lat', 'cafes.lon'];

/** Selects the rows that `toPublicCode` takes. */
export const selectCodes = (connection) =>
  connection
    .selectFrom('codes')
    .innerJoin('offers', 'offers.id', 'codes.offerId')
    .innerJoin('cafes', 'cafes.id', 'offers.cafeId')
    .selectAll('codes')
    .select(CAFE_COLUMNS);

const newestOf = (db, userId) =>
  selectCodes(db.read).where('codes.userId', '=', userId).orderBy('codes.claimNumber', 'desc');

export async function listCodes({ db, clock }, userId) {
  const rows = await newestOf(db, userId).execute();
  const now = clock.now();
  return rows.map((row) => toPublicCode(row, now));
}

/** The user's latest code for the offer, or null. */
export async function findLatestCode({ db, clock }, offerId, userId) {
  const row = await newestOf(db, userId).where('codes.offerId', '=', offerId).limit(1).executeTakeFirst();
  return row ? toPublicCode(row, clock.now()) : null;
}
