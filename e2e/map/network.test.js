import { HOUR, MINUTE, SECOND } from '../../rules/time.js';
import {
  addDeals,
  API_REQUESTS,
  button,
  chip,
  EMPTY_VIEW,
  expectPinCounts,
  expectRows,
  fromModa,
  holdRequests,
  row,
  rows,
  setAppInFront,
  shown,
  walkTo,
  whenSaved,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const offlineTag = (page) => page.getByText(/^offline/).filter({ visible: true });
const withOwnClock = { prepare: (page) => page.clock.install() };

async function openWithSavedList(server, openApp, options) {
  await addDeals(server, fromModa(100), { title: 'Latte', endsAt: server.clock.now() + HOUR });
  await addDeals(
    server,
    { ...fromModa(-200), paymentOptions: ['meal_card'] },
    { title: 'Brownie', category: 'dessert' },
  );
  await addDeals(server, fromModa(0, 250), { title: 'Cheesecake', category: 'dessert' });
  const page = await openApp('/', options);
  await whenSaved(page, 'Cheesecake');
  return page;
}

test('a first start shows skeleton rows until the reply', async ({ server, openApp }) => {
  await addDeals(server, fromModa(100), { title: 'Latte' });
  let release;
  const page = await openApp('/', { prepare: async (page) => (release = await holdRequests(page)) });
  await expect(page.getByTestId('offer-skeleton')).toHaveCount(3);
  await expect(shown(page, EMPTY_VIEW)).toBeHidden();
  release();
  await expectRows(page, ['Latte']);
});

test('a start shows the saved list before any reply, and tags it once the server hangs', async ({
  server,
  openApp,
}) => {
  const page = await openWithSavedList(server, openApp);
  const release = await holdRequests(page, API_REQUESTS);
  await page.reload();
  await expectRows(page, ['Latte', 'Brownie', 'Cheesecake']);
  await expect(offlineTag(page)).toBeVisible();

  release();
  await expect(offlineTag(page)).toBeHidden();
});

test('with the server down, the saved list works, ages, and recovers by itself', async ({
  server,
  openApp,
}) => {
  const page = await openWithSavedList(server, openApp, withOwnClock);
  await page.route(API_REQUESTS, (route) => route.abort());
  await page.clock.fastForward(2 * HOUR + MINUTE);
  server.clock.advance(2 * HOUR + MINUTE);
  await page.reload();

  await expect(offlineTag(page)).toHaveText('offline · 2 h ago');
  await expectRows(page, ['Brownie', 'Cheesecake']);
  await expectPinCounts(page, [1, 1]);
  await walkTo(page, fromModa(0, 150));
  await expectRows(page, ['Cheesecake', 'Brownie']);

  await chip(page, 'Coffee').tap();
  await expect(shown(page, 'No saved deals to show')).toBeVisible();
  await expect(shown(page, EMPTY_VIEW)).toBeHidden();
  await chip(page, 'Dessert').tap();
  await button(page, 'Filters').tap();
  await page.getByRole('checkbox', { name: 'Meal card' }).tap();
  await button(page, 'Show 1 deal').tap();
  await row(page, 'Brownie').tap();
  await expect(page.getByRole('heading', { name: 'Brownie' })).toBeVisible();
  await expect(shown(page, '5 min')).toBeVisible();
  await button(page, 'Back').tap();
  await button(page, 'Clear').tap();

  await addDeals(server, fromModa(0, 140), { title: 'New' });
  await page.unroute(API_REQUESTS);
  await expectRows(page, ['New', 'Cheesecake', 'Brownie']);
  await expect(offlineTag(page)).toBeHidden();
});

test('losing the connection tags the list at once, and getting it back clears the tag', async ({
  server,
  openApp,
}) => {
  const page = await openWithSavedList(server, openApp);
  await page.context().setOffline(true);
  await expect(offlineTag(page)).toHaveText('offline · just now', { timeout: 8000 });
  await expect(rows(page)).toHaveCount(3);
  await page.context().setOffline(false);
  await expect(offlineTag(page)).toBeHidden();
});

test("a Wi-Fi sign-in page in place of the server's reply counts as offline", async ({ server, openApp }) => {
  const page = await openWithSavedList(server, openApp);
  await page.route(API_REQUESTS, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Sign in</h1>' }),
  );
  await page.reload();
  await expect(offlineTag(page)).toBeVisible();
  await expect(rows(page)).toHaveCount(3);
});

test('a refusal shows its reason above the rows', async ({ server, openApp }) => {
  const page = await openWithSavedList(server, openApp);
  await page.route(API_REQUESTS, (route) =>
    route.fulfill({ status: 429, json: { error: 'rate_limited', message: '' } }),
  );
  await page.reload();
  await expect(shown(page, 'Too many tries — wait a moment')).toBeVisible();
  await expect(rows(page)).toHaveCount(3);
});

for (const [damage, spoil] of Object.entries({
  'cut short': (text) => text.slice(0, 200),
  altered: (text) => text.replace('\\"cafes\\":[', '\\"cafes\\":[null,'),
  'of another kind': () => '[1,2,3]',
})) {
  test(`a saved state that is ${damage} starts clean`, async ({ server, openApp }) => {
    const page = await openWithSavedList(server, openApp);
    const saved = await page.evaluate(() => localStorage.getItem('cafe-deals.nearby'));
    await page.addInitScript((text) => localStorage.setItem('cafe-deals.nearby', text), spoil(saved));
    const release = await holdRequests(page);
    await page.reload();
    await expect(page.getByTestId('offer-skeleton')).toHaveCount(3);
    release();
    await expect(rows(page)).toHaveCount(3);
  });
}

test('an offer leaves when it ends, with no reply, on a phone whose clock is wrong', async ({
  server,
  openApp,
}) => {
  const page = await openWithSavedList(server, openApp, withOwnClock);
  await holdRequests(page);
  await page.clock.fastForward(55 * MINUTE);
  await expect(rows(page)).toHaveCount(3);
  await page.clock.fastForward(6 * MINUTE);
  await expectRows(page, ['Brownie', 'Cheesecake']);
  await expectPinCounts(page, [1, 1]);
  await expect(chip(page, 'Coffee')).toHaveText('Coffee0');
});

test('a new offer comes and a sold-out one goes within 30 seconds', async ({ server, openApp }) => {
  const { offers } = await addDeals(server, fromModa(100), { title: 'Last one', totalUses: 1 });
  const page = await openApp('/', withOwnClock);
  await expectRows(page, ['Last one']);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * SECOND);
  await addDeals(server, fromModa(-100), { title: 'New' });
  await server.call('POST', `/offers/${offers[0].id}/claim`, { as: await server.addUser() });

  const answered = page.waitForResponse(/\/pins\?/);
  await page.clock.fastForward(25 * SECOND);
  await answered;
  await page.clock.resume();
  await expectRows(page, ['New']);
});

test('returning to the app refreshes at once', async ({ server, openApp }) => {
  const page = await openWithSavedList(server, openApp, withOwnClock);
  await setAppInFront(page, false);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2 * SECOND);
  await addDeals(server, fromModa(0, 20), { title: 'New' });

  const answered = page.waitForResponse(/\/pins\?/);
  await setAppInFront(page, true);
  await answered;
  await page.clock.resume();
  await expect(row(page, 'New')).toBeVisible();
});
