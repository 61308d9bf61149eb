import { Refusal } from '../../rules/refusals/index.js';
import { toIso } from '../../rules/time.js';
import { findCafe } from '../cafes/queries.js';
import { toPublicCafe } from '../cafes/rows.js';
import { findLatestCode } from '../codes/queries.js';
import { toPublicOffer } from './rows.js';

/** The latest ending first. */
export const offersOfCafe = (connection, cafeId) =>
  connection.selectFrom('offers').where('cafeId', '=', cafeId).orderBy('endsAt', 'desc').orderBy('id');

/** `user` is null for someone who is not signed in. */
export async function describeOffer(context, offerId, user) {
  const { db, clock } = context;
  const now = clock.now();
  const offer = await db.read.selectFrom('offers').selectAll().where('id', '=', offerId).executeTakeFirst();
  if (!offer || offer.status === 'draft') throw new Refusal('not_found');
  return {
    offer: toPublicOffer(offer, now),
    cafe: toPublicCafe(await findCafe(db.read, offer.cafeId)),
    myCode: user && (await findLatestCode(context, offerId, user.id)),
    now: toIso(now),
  };
}
