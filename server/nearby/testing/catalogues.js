import { WORLD_BOX } from '../../../rules/geo.js';
import { DAY, HOUR } from '../../../rules/time.js';
import { newCafeRow } from '../../cafes/rows.js';
import { recordChange } from '../../live/changes.js';
import { newOfferRow } from '../../offers/rows.js';
import { MODA } from '../../testing/seeds.js';
import { NOON } from '../../testing/testServer.js';

const CAFE = { ...MODA, name: 'Martı', address: 'Moda', phone: '+902163450000', paymentOptions: ['cash'] };

const OFFER = {
  title: 'Latte',
  category: 'coffee',
  type: 'gift',
  giftText: 'Su',
  totalUses: 5,
  perUserLimit: 1,
  startsAt: NOON - HOUR,
  endsAt: NOON + DAY,
  status: 'live',
  announcedAt: NOON,
};

export const cafeRow = (fields) => newCafeRow({ ...CAFE, ...fields }, null, NOON);

export const offerRow = (fields, cafeId) => newOfferRow({ ...OFFER, ...fields }, cafeId, NOON);

/** Inserts cafés, each with its `offers` or else one latte. Fields that are left out get defaults. */
export async function insertCafes(tx, cafes) {
  for (const { offers = [{}], ...fields } of cafes) {
    const cafe = cafeRow(fields);
    await tx.insertInto('cafes').values(cafe).execute();
    const rows = offers.map((offer, index) => offerRow({ id: `${cafe.id}-${index}`, ...offer }, cafe.id));
    if (rows.length > 0) await tx.insertInto('offers').values(rows).execute();
  }
}

/** Makes these the only cafés. Ids default to c0, c1, … and their offers' to c0-0, c0-1, … */
export const replaceCatalogue = (db, cafes) =>
  db.write(async (tx) => {
    await tx.deleteFrom('cafes').execute();
    await insertCafes(
      tx,
      cafes.map((cafe, index) => ({ id: `c${index}`, ...cafe })),
    );
    await recordChange(tx, 'catalogue');
  });

export const totalOn = async ({ call }) => (await call('GET', `/pins?bbox=${WORLD_BOX}&zoom=0`)).body.total;

/** A query as the routes take it, from one with `bbox` as an array and `near` as a point. */
export function toQueryText({ near, ...rest }) {
  const fields = Object.entries({ ...rest, near: near && [near.lat, near.lon] });
  return Object.fromEntries(fields.map(([name, value]) => [name, String(value ?? '')]));
}
