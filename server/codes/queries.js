import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { toPublicCode } from './replies.js';

const PAGE_SIZE = 200;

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

/** The user's codes, newest first, read a page at a time, with other requests served in between. */
export async function* codesOfUser({ db, clock }, userId) {
  const firstPage = newestOf(db, userId).orderBy('codes.id', 'desc').limit(PAGE_SIZE);
  let rows = await firstPage.execute();
  while (rows.length > 0) {
    yield* rows.map((row) => toPublicCode(row, clock.now()));
    if (rows.length < PAGE_SIZE) return;
    await yieldToRequests();
    const { claimNumber, id } = rows.at(-1);
    rows = await firstPage.where(sql`("claimNumber", codes.id) < (${claimNumber}, ${id})`).execute();
  }
}

/** The user's latest code for the offer, or null. */
export async function findLatestCode({ db, clock }, offerId, userId) {
  const row = await newestOf(db, userId).where('codes.offerId', '=', offerId).limit(1).executeTakeFirst();
  return row ? toPublicCode(row, clock.now()) : null;
}
