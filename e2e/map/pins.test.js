import { addCrowd } from '../support/crowd.js';
import {
  addDeals,
  button,
  centreOf,
  chip,
  dragMap,
  expectPinCounts,
  expectRows,
  finger,
  fromModa,
  holdRequests,
  MAP_REQUESTS,
  pins,
  recordRequests,
  row,
  rows,
  rowTitles,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const cards = (page) => page.getByTestId('pin-cards');

test('a pin with one offer opens it', async ({ server, openApp }) => {
  await addDeals(server, fromModa(0, 150), { title: 'Latte' });
  const page = await openApp();
  await button(page, 'Café with 1 deal').tap();
  await expect(page.getByRole('heading', { name: 'Latte', exact: true })).toBeVisible();
});

test("a café's pin raises its cards, which follow the chip, open an offer and close", async ({
  server,
  openApp,
}) => {
  await addDeals(
    server,
    fromModa(0, 150),
    { title: 'Latte' },
    { title: 'Mocha' },
    { title: 'Brownie', category: 'dessert' },
  );
  await addDeals(server, fromModa(0, -150), { title: 'Elsewhere' });
  const page = await openApp();
  await button(page, 'Café with 3 deals').tap();
  await expect(button(page, 'Café with 3 deals, chosen')).toBeVisible();
  await expect(cards(page).getByTestId('offer-row')).toHaveCount(3);
  await expect(page.getByTestId('offer-list')).toBeHidden();

  await chip(page, 'Dessert').tap();
  await expect(cards(page).getByTestId('offer-row')).toHaveCount(1);
  await row(page, 'Brownie').tap();
  await expect(page.getByRole('heading', { name: 'Brownie' })).toBeVisible();

  await button(page, 'Back').tap();
  await button(page, 'Close').tap();
  await expect(cards(page)).toBeHidden();
  await expect(row(page, 'Brownie')).toBeInViewport();
});

test('a cluster zooms in until its cafés part', async ({ server, openApp }) => {
  await addDeals(server, fromModa(0, 900), { title: 'One' });
  await addDeals(server, fromModa(40, 900), { title: 'Two' });
  const page = await openApp();
  await button(page, 'Group of cafés with 2 deals').tap();
  await expectPinCounts(page, [1, 1]);
});

test('cafés at one spot are listed, since no zoom can part them', async ({ server, openApp }) => {
  await addDeals(server, fromModa(0, 120), { title: 'Upstairs' });
  await addDeals(server, fromModa(0, 120), { title: 'Downstairs' });
  const page = await openApp();
  await button(page, 'Group of cafés with 2 deals').tap();
  await expect(cards(page)).toContainText('2 cafés here');
  await expect(cards(page)).toContainText('Upstairs Evi');
  await expect(cards(page)).toContainText('Downstairs Evi');
});

test('a small pan asks once, and leaves the clusters as they were', async ({ server, openApp }) => {
  await addCrowd(server, 120);
  const page = await openApp();
  await expect(pins(page).first()).toBeVisible();
  const countsBefore = await pins(page).allInnerTexts();
  const pinsBefore = await pins(page).elementHandles();
  const requests = recordRequests(page, /\/pins\?/);

  const answered = page.waitForResponse(/\/pins\?/);
  await dragMap(page, { x: 23, y: 17 });
  await answered;
  await page.waitForTimeout(1500);

  expect(new Set(requests.map((url) => url.searchParams.get('bbox'))).size).toBe(1);
  expect(await pins(page).allInnerTexts()).toEqual(countsBefore);
  for (const pin of pinsBefore) expect(await pin.evaluate((element) => element.isConnected)).toBe(true);
});

test('a pan keeps the old rows meanwhile, and a late reply never replaces a newer one', async ({
  server,
  openApp,
}) => {
  await addDeals(server, fromModa(0, 20), { title: 'Here' });
  await addDeals(server, fromModa(0, -700), { title: 'West' });
  await addDeals(server, fromModa(0, -2400), { title: 'Far west' });
  const page = await openApp();
  await expectRows(page, ['Here', 'West']);

  const lateRequest = page.waitForRequest(/\/pins\?/);
  const releaseLate = await holdRequests(page);
  await dragMap(page, { x: 200 });
  const late = await lateRequest;
  expect(await rowTitles(page)).toEqual(['Here', 'West']);

  await page.route(MAP_REQUESTS, (route) => route.continue());
  await dragMap(page, { x: 300 });
  await expectRows(page, ['Far west']);

  releaseLate();
  await late.response();
  await page.waitForTimeout(1000);
  expect(await rowTitles(page)).toEqual(['Far west']);
});

test('what the resting sheet covers is not in view', async ({ server, openApp }) => {
  await addDeals(server, fromModa(-150), { title: 'South' });
  const page = await openApp();
  await expectRows(page, ['South']);
  const sheetTop = (await page.getByTestId('offer-list').boundingBox()).y;

  await dragMap(page, { y: sheetTop + 20 - (await centreOf(pins(page))).y });
  await expectRows(page, []);
});

test('the sheet drags up, mounts few of its 100 rows, and is as it was after an offer', async ({
  server,
  openApp,
}) => {
  await addCrowd(server, 120);
  const page = await openApp();
  await chip(page, 'Coffee').tap();
  await expect(page.getByRole('heading', { name: 'Nearest 100 of 120' })).toBeVisible();
  const list = page.getByTestId('offer-list');
  const thumb = await finger(page);

  await thumb.swipe({ x: 200, y: 700 }, 250);
  await expect(button(page, 'Show more of the map')).toBeVisible();
  await page.mouse.move(200, 500);
  const [firstTitle] = await rowTitles(page);
  // A wheel does nothing while the swipe is still gliding.
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(row(page, firstTitle)).not.toBeInViewport({ timeout: 1000 });
  }).toPass({ intervals: [500], timeout: 20_000 });
  expect(await rows(page).count()).toBeLessThanOrEqual(25);

  await page.waitForTimeout(500);
  const rowUnderThumb = () =>
    page.evaluate(() => document.elementFromPoint(200, 500).closest('[data-testid=offer-row]')?.ariaLabel);
  const before = {
    row: await rowUnderThumb(),
    sheet: await list.boundingBox(),
    dot: await centreOf(page.getByTestId('user-dot')),
  };
  await page.touchscreen.tap(200, 500);
  await expect(page.getByRole('heading', { name: before.row.split(',')[0], exact: true })).toBeVisible();
  await page.waitForTimeout(1000);
  await button(page, 'Back').tap();

  await expect(chip(page, 'Coffee')).toBeChecked();
  await page.waitForTimeout(1000);
  expect({
    row: await rowUnderThumb(),
    sheet: await list.boundingBox(),
    dot: await centreOf(page.getByTestId('user-dot')),
  }).toEqual(before);
});
