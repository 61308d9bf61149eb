import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '../../rules/time.js';
import { startSession } from '../accounts/sessions.js';
import { newUserRow } from '../accounts/users.js';
import { newCafeRow } from '../cafes/rows.js';
import { recordChange } from '../live/changes.js';
import { newOfferRow } from '../offers/rows.js';

export const MODA = { lat: 40.9868, lon: 29.0275 };

export const LATTE = {
  title: 'Latte',
  category: 'coffee',
  type: 'discount',
  originalPrice: 130_00,
  dealPrice: 85_00,
  totalUses: 20,
  perUserLimit: 1,
};

/** Puts rows straight into a test's database. Each takes fields that replace its defaults. */
export function seedsFor({ db, clock }) {
  /** Resolves to the user's row with a `token`. */
  async function addUser({ email = `${randomUUID()}@example.com`, role } = {}) {
    const user = newUserRow({ email, role }, clock.now());
    const token = await db.write(async (tx) => {
      await tx.insertInto('users').values(user).execute();
      return startSession(tx, user.id, clock.now());
    });
    return { ...user, token };
  }

  /** Resolves to the café's row with its `owner`, who has a plan unless `planExpiresAt` is null. */
  async function addCafe({ ownerEmail, planExpiresAt = clock.now() + 30 * DAY, ...fields } = {}) {
    const owner = await addUser({ email: ownerEmail, role: 'owner' });
    const defaults = {
      ...MODA,
      name: 'Martı Kahve',
      address: 'Moda Caddesi 12, Kadıköy',
      phone: '+902163450000',
      paymentOptions: ['bank_card', 'cash'],
    };
    const cafe = newCafeRow({ ...defaults, ...fields }, owner.id, clock.now());
    await db.write(async (tx) => {
      await tx.insertInto('cafes').values(cafe).execute();
      if (planExpiresAt != null) {
        const plan = { userId: owner.id, active: 1, productId: 'monthly', expiresAt: planExpiresAt };
        await tx.insertInto('subscriptions').values(plan).execute();
      }
      await recordChange(tx, 'cafe', cafe.id);
    });
    return { ...cafe, owner };
  }

  /** A live offer that followers have heard of already. */
  async function addOffer(cafe, fields = {}) {
    const now = clock.now();
    const defaults = {
      ...LATTE,
      startsAt: now - HOUR,
      endsAt: now + 3 * DAY,
      status: 'live',
      announcedAt: fields.status === 'draft' ? null : now,
    };
    const offer = newOfferRow({ ...defaults, ...fields }, cafe.id, now);
    await db.write(async (tx) => {
      await tx.insertInto('offers').values(offer).execute();
      await recordChange(tx, 'offer', offer.id);
    });
    return offer;
  }

  return { addUser, addCafe, addOffer };
}
