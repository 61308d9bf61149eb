import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { sql } from 'kysely';
import { DAY, TURKEY_OFFSET, toIso, turkeyClock, turkeyDayNumber } from '../../rules/time.js';
import { precompiled } from '../db/precompiled.js';
import { offersOfCafe } from '../offers/queries.js';

const REPORT_DAYS = 30;
export const CODES_A_PAGE = 5000;
const LONGEST_HOLD_MS = 5;

const dayOf = (column) => sql`(${sql.ref(column)} + ${sql.lit(TURKEY_OFFSET)}) / ${sql.lit(DAY)}`;

/** Counts a page of an offer's codes. It ends at a time, not at a row, so codes of one millisecond stay together. */
const countCodesAfter = precompiled((read, { offerId, after }) => {
  const rest = read.selectFrom('codes').where('offerId', '=', offerId).where('createdAt', '>', after);
  const pageEnd = rest.select('createdAt').orderBy('createdAt').limit(1).offset(CODES_A_PAGE);
  return rest
    .select(['status', dayOf('createdAt').as('claimDay'), dayOf('redeemedAt').as('redeemDay')])
    .select(({ fn }) => [fn.countAll().as('count'), fn.max('createdAt').as('lastAt')])
    .where('createdAt', '<=', sql`coalesce(${pageEnd}, ${sql.lit(Number.MAX_SAFE_INTEGER)})`)
    .groupBy(['status', 'claimDay', 'redeemDay']);
});

/** Resolves to { status, claimDay, redeemDay, count } for all the offer's codes. */
async function countCodes(read, offerId, after = Number.MIN_SAFE_INTEGER) {
  const page = await countCodesAfter(read, { offerId, after });
  if (page.reduce((sum, { count }) => sum + count, 0) <= CODES_A_PAGE) return page;
  await yieldToRequests();
  return page.concat(await countCodes(read, offerId, Math.max(...page.map(({ lastAt }) => lastAt))));
}

function toReport(offer, counts, { firstDay, dates }) {
  const totals = { claimed: 0, redeemed: 0, expired: 0 };
  const daily = dates.map((date) => ({ date, claimed: 0, redeemed: 0 }));
  const add = (figure, dayNumber, count) => {
    totals[figure] += count;
    const day = daily[dayNumber - firstDay];
    if (day) day[figure] += count;
  };
  for (const { status, claimDay, redeemDay, count } of counts) {
    if (status !== 'cancelled') add('claimed', claimDay, count);
    if (status === 'redeemed') add('redeemed', redeemDay, count);
    if (status === 'expired') totals.expired += count;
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

/**
 * The figures of each offer that has been published, with other requests served in between.
 * Days are Turkey's, and the last is today.
 */
export async function* reportsOnCafe({ db, clock }, cafeId) {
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
  let heldSince = performance.now();
  for (const offer of offers) {
    yield toReport(offer, await countCodes(db.read, offer.id), period);
    if (performance.now() - heldSince < LONGEST_HOLD_MS) continue;
    await yieldToRequests();
    heldSince = performance.now();
  }
}
