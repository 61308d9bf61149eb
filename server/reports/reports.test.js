import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../rules/time.js';
import { newCodeRow } from '../codes/rows.js';
import { NOON, serverFor } from '../testing/testServer.js';
import { CODES_A_PAGE } from './reports.js';

const MIDNIGHT = NOON - 12 * HOUR;

async function offerWithCodes(t, codes) {
  const server = await serverFor(t);
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe);
  const rows = codes.map(({ createdAt, ...fields }) => ({
    ...newCodeRow(offer, { userId: null }, createdAt),
    ...fields,
  }));
  await server.db.write(async (tx) => {
    while (rows.length > 0) await tx.insertInto('codes').values(rows.splice(0, 500)).execute();
  });
  const reports = async () => (await server.call('GET', '/reports', { as: cafe.owner })).body.offers;
  return { ...server, cafe, offer, reports };
}

const busyDays = ({ daily }) => daily.filter(({ claimed, redeemed }) => claimed + redeemed > 0);

test("an unused offer reports zeros over 30 days that end today; drafts and others' offers are left out", async (t) => {
  const { addCafe, addOffer, cafe, offer, reports } = await offerWithCodes(t, []);
  await addOffer(cafe, { status: 'draft' });
  await addOffer(await addCafe());
  const [report, ...others] = await reports();
  assert.deepEqual(others, []);
  assert.deepEqual(
    [report.offerId, report.claimed, report.redemptionRate, busyDays(report)],
    [offer.id, 0, 0, []],
  );
  assert.deepEqual(
    [report.daily.length, report.daily[0].date, report.daily[29].date],
    [30, '2027-02-09', '2027-03-10'],
  );
});

test('claimed counts open, redeemed and expired codes, and not cancelled ones', async (t) => {
  const { reports } = await offerWithCodes(t, [
    { createdAt: NOON, status: 'open' },
    { createdAt: NOON, status: 'redeemed', redeemedAt: NOON },
    { createdAt: NOON - HOUR, status: 'expired' },
    { createdAt: NOON - HOUR, status: 'expired' },
    { createdAt: NOON, status: 'cancelled' },
  ]);
  const [{ claimed, redeemed, expired, redemptionRate }] = await reports();
  assert.deepEqual([claimed, redeemed, expired, redemptionRate], [4, 1, 2, 0.25]);
});

test("days turn at Turkey's midnight, and older codes count only in the totals", async (t) => {
  const firstMoment = MIDNIGHT - 29 * DAY;
  const { reports } = await offerWithCodes(t, [
    { createdAt: MIDNIGHT - 1, status: 'redeemed', redeemedAt: MIDNIGHT },
    { createdAt: firstMoment - MINUTE, status: 'redeemed', redeemedAt: firstMoment },
    { createdAt: firstMoment - 1, status: 'expired' },
  ]);
  const [report] = await reports();
  assert.equal(report.claimed, 3);
  assert.deepEqual(busyDays(report), [
    { date: '2027-02-09', claimed: 0, redeemed: 1 },
    { date: '2027-03-09', claimed: 1, redeemed: 0 },
    { date: '2027-03-10', claimed: 0, redeemed: 1 },
  ]);
});

test('codes over several pages, many sharing a millisecond, are each counted once', async (t) => {
  const length = 2 * CODES_A_PAGE + 500;
  const codes = Array.from({ length }, (_, index) => ({
    createdAt: MIDNIGHT + Math.floor(index / 7) * SECOND,
    status: 'expired',
  }));
  const [report] = await (await offerWithCodes(t, codes)).reports();
  assert.deepEqual([report.expired, report.daily[29].claimed], [length, length]);
});
