import { offerStatusAt } from '../../rules/offers.js';
import { isPlanActive } from '../../rules/plans.js';
import { Refusal } from '../../rules/refusals/index.js';
import { changedOfferSchema } from '../../rules/schemas/offer.js';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { lockCafe } from '../cafes/queries.js';
import { apart } from '../db/apart.js';
import { locking } from '../db/engines.js';
import { invalidFrom } from '../http/errors.js';
import { recordChange } from '../live/changes.js';
import { announceOffer } from '../notifications/announce.js';
import { subscriptionOf } from '../subscriptions/rows.js';
import { newOfferRow } from './rows.js';

export const MAX_UNFINISHED_OFFERS = 500;

const isRunning = (offer) => offer.status === 'live' || offer.status === 'sold_out';

const runningStatus = (offer) => (offer.usesClaimed < offer.totalUses ? 'live' : 'sold_out');

function refuseIfEnded(offer, now) {
  if (offerStatusAt(offer, now) === 'ended') throw new Refusal('offer_ended');
}

function refuseIfDraft(offer) {
  if (offer.status === 'draft') throw new Refusal('not_published');
}

/** Claims lock the same row, so the counters that this reads hold until commit. */
async function lockOwnOffer(tx, owner, offerId) {
  // Announcing takes the café, which comes first in the lock order.
  const cafe = await lockCafe(tx, owner.cafeId);
  const query = tx.selectFrom('offers').selectAll().where('id', '=', offerId).where('cafeId', '=', cafe.id);
  const offer = await locking(tx, query, 'offers').executeTakeFirst();
  if (!offer) throw new Refusal('not_found');
  return { cafe, offer };
}

async function save(tx, offer, now) {
  const { id, cafeId, ...columns } = offer;
  await tx.updateTable('offers').set(columns).where('id', '=', id).execute();
  await recordChange(tx, 'offer', id);
  await announceOffer(tx, offer, now);
  return offer;
}

/** Saves what `change(offer, now)` makes of the owner's offer. */
function changeOffer({ db, clock }, owner, offerId, change) {
  return db.write(async (tx) => {
    const { offer } = await lockOwnOffer(tx, owner, offerId);
    const now = clock.now();
    return save(tx, change(offer, now), now);
  });
}

async function countUnfinished(tx, cafeId, now) {
  const { count } = await tx
    .selectFrom('offers')
    .select(({ fn }) => fn.countAll().as('count'))
    .where('cafeId', '=', cafeId)
    .where('status', '!=', 'ended')
    .where((where) => where('status', '=', 'draft').or('endsAt', '>', now))
    .executeTakeFirst();
  return count;
}

/** `draftId`, if the client made one, lets it repeat a save whose reply was lost. */
export function createDraft({ db, clock }, owner, { draftId, ...fields }) {
  return db.write(async (tx) => {
    await lockCafe(tx, owner.cafeId);
    const now = clock.now();
    const offer = newOfferRow({ ...fields, id: draftId }, owner.cafeId, now);
    const ownDraft = tx.deleteFrom('offers').where('id', '=', offer.id).where('cafeId', '=', owner.cafeId);
    await ownDraft.where('status', '=', 'draft').execute();
    if ((await countUnfinished(tx, owner.cafeId, now)) >= MAX_UNFINISHED_OFFERS) {
      throw new Refusal('too_many_offers');
    }
    const insert = tx
      .insertInto('offers')
      .values(offer)
      .onConflict((conflict) => conflict.column('id').doNothing());
    const isStored = await insert.returning('id').executeTakeFirst();
    if (!isStored) throw new Refusal('invalid', { fields: { draftId: PROBLEMS.id } });
    return offer;
  });
}

export function deleteDraft({ db }, owner, offerId) {
  return db.write(async (tx) => {
    const { offer } = await lockOwnOffer(tx, owner, offerId);
    if (offer.status !== 'draft') throw new Refusal('not_draft');
    await tx.deleteFrom('offers').where('id', '=', offerId).execute();
  });
}

/** Apart, as publishing is: an earlier start can announce the offer to any number of followers. */
export const editOffer = apart(import.meta.url, 'editOffer', (context, owner, offerId, changes) =>
  changeOffer(context, owner, offerId, (offer, now) => {
    refuseIfEnded(offer, now);
    const { data: edited, error } = changedOfferSchema.safeParse({ ...offer, ...changes });
    if (error) throw invalidFrom(error);
    if (edited.totalUses < edited.usesClaimed) {
      throw new Refusal('invalid', { fields: { totalUses: PROBLEMS.belowClaimed } });
    }
    return isRunning(edited) ? { ...edited, status: runningStatus(edited) } : edited;
  }),
);

/** Publishes a draft, or resumes a paused offer. */
export const publishOffer = apart(import.meta.url, 'publishOffer', ({ db, clock }, owner, offerId) =>
  db.write(async (tx) => {
    // Holding the plan keeps a lapse from passing between this check and the write.
    const plan = await locking(tx, subscriptionOf(tx, owner.id), 'subscriptions').executeTakeFirst();
    const { cafe, offer } = await lockOwnOffer(tx, owner, offerId);
    const now = clock.now();
    if (!isPlanActive(plan, now)) throw new Refusal('no_subscription');
    if (cafe.status === 'suspended') throw new Refusal('cafe_suspended');
    refuseIfEnded(offer, now);
    if (offer.endsAt <= now) throw new Refusal('end_has_passed');
    return save(tx, { ...offer, status: runningStatus(offer) }, now);
  }),
);

export function pauseOffer(context, owner, offerId) {
  return changeOffer(context, owner, offerId, (offer, now) => {
    refuseIfDraft(offer);
    refuseIfEnded(offer, now);
    return { ...offer, status: 'paused' };
  });
}

export function endOffer(context, owner, offerId) {
  return changeOffer(context, owner, offerId, (offer) => {
    refuseIfDraft(offer);
    return { ...offer, status: 'ended' };
  });
}
