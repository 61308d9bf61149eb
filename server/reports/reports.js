import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { DAY, toIso, turkeyClock, turkeyDayNumber } from '../../rules/time.js';
import { offersOfCafe } from '../offers/queries.js';

const REPORT_DAYS = 30;
const PAGE = 2000;

/** An offer's codes a page at a time, with the map's requests served in between. */
async function* pagesOfCodes(db, offerId) {
  const codes = db.read.selectFrom('codes').where('offerId', '=', offerId);
  let rest = codes;
  while (rest) {
    // A page ends at a time, not at a row, so codes of one millisecond stay together.
    const last = await rest.select('createdAt').orderBy('createdAt').limit(1).offset(PAGE).executeTakeFirst();
    const page = last ? rest.where('createdAt', '<=', last.createdAt) : rest;
    yield await page.select(['status', 'createdAt', 'redeemedAt']).execute();
    rest = last && codes.where('createdAt', '>', last.createdAt);
    await yieldToRequests();
  }
}

async function reportOn(db, offer, { firstDay, dates }) {
  const totals = { claimed: 0, redeemed: 0, expired: 0 };
  const daily = dates.map((date) => ({ date, claimed: 0, redeemed: 0 }));
  const count = (figure, time) => {
    totals[figure] += 1;
    const day = daily[turkeyDayNumber(time) - firstDay];
    if (day) day[figure] += 1;
  };

  for await (const page of pagesOfCodes(db, offer.id)) {
    for (const { status, createdAt, redeemedAt } of page) {
      if (status !== 'cancelled') count('claimed', createdAt);
      if (status === 'redeemed') count('redeemed', redeemedAt);
      if (status === 'expired') totals.expired += 1;
    }
  }
  return {
    offerId: offer.id,
    title: offer.title,
    startsAt: toIso(offer.startsAt),
    endsAt: toIso(offer.endsAt),
    ...totals,
    redemptionRate: totals.claimed === 0 ? 0 : totals.redeemed / totals.claimed,
    daily,
  };
}

/** The figures of each offer that has been published. Days are Turkey's, and the last is today. */
export async function reportOnCafe({ db, clock }, cafeId) {
  const from = clock.now() - (REPORT_DAYS - 1) * DAY;
  const period = {
    firstDay: turkeyDayNumber(from),
    dates: Array.from({ length: REPORT_DAYS }, (_, day) =>
      turkeyClock(from + day * DAY).format('YYYY-MM-DD'),
    ),
  };
  const offers = await offersOfCafe(db.read, cafeId)
    .select(['id', 'title', 'startsAt', 'endsAt'])
    .where('status', '!=', 'draft')
    .execute();
  const reports = [];
  for (const offer of offers) reports.push(await reportOn(db, offer, period));
  return reports;
}
