import {
  addDeals,
  button,
  chip,
  EMPTY_VIEW,
  everyDay,
  expectPinCounts,
  expectRows,
  fromModa,
  holdRequests,
  row,
  rows,
  shown,
  watchForText,
  whenSaved,
} from '../support/mapPage.js';
import { addCrowd } from '../support/crowd.js';
import { expect, test } from '../support/test.js';

const MEAL_CARD = { paymentOptions: ['meal_card'] };
const dessert = (title) => ({ title, category: 'dessert' });

async function addStreet(server) {
  const [open, shut] = [{ hours: everyDay('08:00', '22:00') }, { hours: everyDay('18:00', '22:00') }];
  await addDeals(server, { ...fromModa(60), ...open, ...MEAL_CARD }, { title: 'Latte' });
  await addDeals(server, { ...fromModa(-120), ...open }, dessert('Cash only'));
  await addDeals(server, { ...fromModa(0, 180), ...shut, ...MEAL_CARD }, dessert('Shut'));
  await addDeals(server, { ...fromModa(0, -240), ...MEAL_CARD }, dessert('Hours unknown'));
  await addDeals(server, { ...fromModa(400), ...open, ...MEAL_CARD }, dessert('The one'));
}

const choice = (page, name) => page.getByRole('checkbox', { name, exact: true });

test('five taps from launch find the nearest open dessert for a meal card, on a dead connection', async ({
  server,
  openApp,
}) => {
  await addStreet(server);
  const page = await openApp();
  await expect(rows(page)).toHaveCount(5);
  await holdRequests(page);

  await chip(page, 'Dessert').tap();
  await button(page, 'Filters').tap();
  await choice(page, 'Meal card').tap();
  await choice(page, 'Open now').tap();
  await button(page, 'Show 1 deal').tap();

  await expectRows(page, ['The one']);
  await expect(row(page, 'The one')).toBeInViewport();
  await expectPinCounts(page, [1]);
  await expect(shown(page, 'Open now · Meal card')).toBeInViewport();
});

test('all five chips are in sight at 390 points, with their counts', async ({ server, openApp }) => {
  await addStreet(server);
  const page = await openApp();
  await expect(page.getByRole('radio')).toHaveText([
    'All5',
    'Coffee1',
    'Turkish coffee0',
    'Dessert4',
    'Breakfast0',
  ]);
  for (const each of await page.getByRole('radio').all()) await expect(each).toBeInViewport({ ratio: 1 });
});

test('a walk limit narrows the list and the counts, and one tap clears it', async ({ server, openApp }) => {
  await addStreet(server);
  const page = await openApp();
  await button(page, 'Filters').tap();
  await choice(page, '5 min').tap();
  await button(page, 'Show 4 deals').tap();
  await expectRows(page, ['Latte', 'Cash only', 'Shut', 'Hours unknown']);
  await expect(chip(page, 'Dessert')).toHaveText('Dessert3');
  await expect(button(page, 'Filters, 1 on')).toBeVisible();

  await button(page, 'Clear').tap();
  await expect(rows(page)).toHaveCount(5);
  await expect(shown(page, 'Within 5 min')).toBeHidden();
});

test("yesterday's filters are off after a restart", async ({ server, openApp }) => {
  await addStreet(server);
  const page = await openApp();
  await chip(page, 'Coffee').tap();
  await expectRows(page, ['Latte']);
  await whenSaved(page, 'The one');

  await page.reload();
  await expect(rows(page)).toHaveCount(5);
  await expect(chip(page, 'All')).toBeChecked();
});

test('a chip whose deals lie past the first 100 shows its pins at once, and never "No deals"', async ({
  server,
  openApp,
}) => {
  await addCrowd(server, 120);
  await addDeals(server, fromModa(-140, -140), dessert('Far brownie'), dessert('Far cheesecake'));
  const page = await openApp();
  await expect(page.getByRole('heading', { name: 'Nearest 100 of 122' })).toBeVisible();
  const hasSaidEmpty = await watchForText(page, EMPTY_VIEW);
  const release = await holdRequests(page);

  await chip(page, 'Dessert').tap();
  await expectPinCounts(page, [2]);
  await expect(page.getByRole('heading', { name: '2 deals nearby' })).toBeVisible();
  await expect(page.getByTestId('offer-skeleton').first()).toBeVisible();

  release();
  await expect(rows(page)).toHaveCount(2);
  await expect(page.getByTestId('offer-skeleton')).toHaveCount(0);
  expect(await hasSaidEmpty()).toBe(false);
});

test('an empty view offers the nearest matching deal, with its distance', async ({ server, openApp }) => {
  await addDeals(server, fromModa(100), { title: 'Latte' });
  await addDeals(server, fromModa(2400), dessert('Brownie'));
  const page = await openApp();
  await chip(page, 'Dessert').tap();
  await expect(shown(page, EMPTY_VIEW)).toBeInViewport();

  await button(page, 'Nearest deal · 2.4 km').tap();
  await expectRows(page, ['Brownie']);
});

test('a filter that leaves only a far corner widens the map, and finds a nearer deal past its edge', async ({
  server,
  openApp,
}) => {
  await addCrowd(server, 30);
  await addDeals(server, fromModa(230, 160), dessert('In the corner'));
  await addDeals(server, fromModa(-220), dessert('Under the sheet'));
  const page = await openApp();
  await expect(chip(page, 'Dessert')).toHaveText('Dessert1');

  await chip(page, 'Dessert').tap();
  await expectRows(page, ['Under the sheet', 'In the corner']);
});
