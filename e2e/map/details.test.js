import { HOUR } from '../../rules/time.js';
import {
  addDeals,
  button,
  everyDay,
  expectRows,
  fromModa,
  holdRequests,
  row,
  shown,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const MARTI = { ...fromModa(400), name: 'Martı Kahve', hours: everyDay('08:00', '22:00') };

test('a shared link opens the offer from cold, with the map behind it', async ({ server, openApp }) => {
  await addDeals(server, MARTI, { title: 'Latte', totalUses: 12 });
  const sharer = await openApp('/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await row(sharer, 'Latte').tap();
  await button(sharer, 'Share').tap();
  await expect(shown(sharer, 'Link copied')).toBeVisible();

  const page = await openApp(await sharer.evaluate(() => navigator.clipboard.readText()));
  await expect(page.getByRole('heading', { name: 'Latte' })).toBeVisible();
  for (const text of [
    'Coffee',
    '₺85',
    '₺130',
    'Save ₺45',
    '7 min',
    '12',
    'ends 13 Mar',
    'Open until 22:00',
    'Bank card',
    'Cash',
  ]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await button(page, 'Back').tap();
  await expectRows(page, ['Latte']);
  await expect(row(page, 'Latte')).toBeInViewport();
  await expect(page.getByTestId('pin')).toBeInViewport();
});

test('the offer and its café show from the list before any reply', async ({ server, openApp }) => {
  await addDeals(server, MARTI, {
    title: 'Turkish coffee',
    type: 'gift',
    giftText: 'Free lokum',
    dealPrice: null,
  });
  const page = await openApp();
  await holdRequests(page, /\/(offers|cafes)\//);
  await row(page, 'Turkish coffee').tap();
  await expect(page.getByRole('heading', { name: 'Turkish coffee' })).toBeVisible();
  await expect(shown(page, 'Free lokum')).toBeVisible();

  await button(page, 'Martı Kahve, café page').tap();
  await expect(shown(page, 'Moda Caddesi 12, Kadıköy')).toBeVisible();
  await expect(shown(page, '08:00–22:00')).toHaveCount(7);
  await expect(row(page, 'Turkish coffee')).toBeVisible();
});

test('Directions asks the maps app for a walk to the café', async ({ server, openApp }) => {
  const { cafe } = await addDeals(server, MARTI, { title: 'Latte' });
  const recordOpens = (page) => page.addInitScript(() => (window.open = (url) => (window.opened = url)));
  const page = await openApp(`/cafe/${cafe.id}`, { prepare: recordOpens });
  await button(page, 'Directions').tap();
  const { searchParams } = new URL(await page.evaluate(() => window.opened));
  expect([searchParams.get('destination'), searchParams.get('travelmode')]).toEqual([
    `${cafe.lat},${cafe.lon}`,
    'walking',
  ]);
});

test('a link to an offer that is over, or never was, says so', async ({ server, openApp }) => {
  const now = server.clock.now();
  const { offers } = await addDeals(server, MARTI, {
    title: 'Old',
    startsAt: now - 3 * HOUR,
    endsAt: now - HOUR,
  });
  const page = await openApp(`/deal/${offers[0].id}`);
  await expect(shown(page, 'This deal has ended')).toBeVisible();
  await page.goto('/deal/no-such-offer');
  await expect(shown(page, 'Not found')).toBeVisible();
});

test('a screen that throws shows a way back to the map', async ({ server, openApp }) => {
  const { cafe } = await addDeals(server, MARTI, { title: 'Latte' });
  const breakReply = (page) =>
    page.route(/\/cafes\//, async (route) => {
      const reply = await (await route.fetch()).json();
      await route.fulfill({ json: { ...reply, cafe: { ...reply.cafe, paymentOptions: null } } });
    });
  const page = await openApp(`/cafe/${cafe.id}`, { prepare: breakReply, mayCrash: true });
  await expect(shown(page, 'This screen ran into a problem')).toBeVisible();
  await button(page, 'Back to the map').tap();
  await expect(row(page, 'Latte')).toBeInViewport();
});
