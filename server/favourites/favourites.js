import { Refusal } from '../../rules/refusals/index.js';
import { lockUser } from '../accounts/users.js';
import { toPublicCafe } from '../cafes/rows.js';

export async function listFavourites({ db }, userId) {
  const rows = await db.read
    .selectFrom('favourites')
    .innerJoin('cafes', 'cafes.id', 'favourites.cafeId')
    .selectAll('cafes')
    .where('favourites.userId', '=', userId)
    .orderBy('favourites.createdAt', 'desc')
    .orderBy('cafes.id')
    .execute();
  return rows.map(toPublicCafe);
}

export function addFavourite({ db, clock }, userId, cafeId) {
  return db.write(async (tx) => {
    await lockUser(tx, userId);
    const cafe = await tx.selectFrom('cafes').select('id').where('id', '=', cafeId).executeTakeFirst();
    if (!cafe) throw new Refusal('not_found');
    await tx
      .insertInto('favourites')
      .values({ userId, cafeId, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export function removeFavourite({ db }, userId, cafeId) {
  return db.write((tx) =>
    tx.deleteFrom('favourites').where('userId', '=', userId).where('cafeId', '=', cafeId).execute(),
  );
}
