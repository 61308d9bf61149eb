import { addDeals, fromModa } from './mapPage.js';

const OFFERS_A_CAFE = 4;
const CAFES_A_ROW = 6;
const METRES_APART = 25;

/** Coffee offers "Deal 1" and on, in a block of cafés within 150 m of where the tests stand. */
export async function addCrowd(server, offerCount) {
  for (let cafe = 0; cafe < offerCount / OFFERS_A_CAFE; cafe += 1) {
    const place = fromModa(
      (Math.floor(cafe / CAFES_A_ROW) - 2) * METRES_APART,
      ((cafe % CAFES_A_ROW) - 2.4) * METRES_APART,
    );
    const offers = Array.from({ length: OFFERS_A_CAFE }, (_, index) => ({
      title: `Deal ${cafe * OFFERS_A_CAFE + index + 1}`,
    }));
    await addDeals(server, place, ...offers);
  }
}
