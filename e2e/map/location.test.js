import { MODA } from '../../server/testing/seeds.js';
import { addDeals, button, dragMap, expectRows, fromModa, row, shown, walkTo } from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const ASKING = 'Turn on location to see walk times from where you are.';
const city = fromModa(5000);

test.use({ serverOptions: { env: { DEFAULT_CITY: `Üsküdar,${city.lat},${city.lon}` } } });

test.beforeEach(async ({ server }) => {
  await addDeals(server, fromModa(5100), { title: 'In the city' });
  await addDeals(server, fromModa(100), { title: 'By the user' });
});

/** Allowed, but no fix comes until the test calls `window.sendFix`. */
const withLateFix = (page) =>
  page.addInitScript(() => {
    Geolocation.prototype.watchPosition = (onFix) => {
      window.sendFix = ({ lat, lon }) => onFix({ coords: { latitude: lat, longitude: lon, accuracy: 10 } });
      return 1;
    };
  });

test('a prompt left unanswered blocks nothing', async ({ openApp }) => {
  const neverAnswered = (page) =>
    page.addInitScript(() => {
      Permissions.prototype.query = async () => ({ state: 'prompt' });
      window.prompts = 0;
      Geolocation.prototype.getCurrentPosition = () => (window.prompts += 1);
    });
  const page = await openApp('/', { prepare: neverAnswered });
  await expectRows(page, ['In the city']);
  await expect(shown(page, ASKING)).toBeVisible();
  expect(await page.evaluate(() => window.prompts)).toBe(1);

  await button(page, 'Turn on').tap();
  await expect.poll(() => page.evaluate(() => window.prompts)).toBe(2);
});

test('denied, it says where the setting is; allowed there, it finds the user by itself', async ({
  openApp,
}) => {
  const page = await openApp('/', { at: null });
  await expectRows(page, ['In the city']);
  await expect(page.getByRole('link', { name: 'IP Geolocation by DB-IP' })).toBeVisible();
  await button(page, 'Settings').tap();
  await expect(page.getByText(/Allow location in this site’s settings/)).toBeVisible();

  await walkTo(page, MODA);
  await page.context().grantPermissions(['geolocation']);
  await expectRows(page, ['By the user']);
  await expect(shown(page, ASKING)).toBeHidden();
  await expect(page.getByTestId('crosshair')).toBeHidden();
});

test('with no fix it shows the city and says so, and a late fix brings the map to the user', async ({
  openApp,
}) => {
  const page = await openApp('/', { prepare: withLateFix });
  await expectRows(page, ['In the city']);
  await expect(page.getByText(/^Still looking for you/)).toBeVisible();

  await page.evaluate((place) => window.sendFix(place), MODA);
  await expectRows(page, ['By the user']);
  await expect(page.getByText(/^Still looking for you/)).toBeHidden();
});

test('a late fix never pulls the map from someone who has moved it', async ({ openApp }) => {
  const page = await openApp('/', { prepare: withLateFix });
  await expectRows(page, ['In the city']);
  await dragMap(page, { x: 40 }, { x: 30, y: 260 });

  await page.evaluate((place) => window.sendFix(place), MODA);
  await expect(row(page, 'In the city')).toHaveAccessibleName(/5\.1 km walk/);
  await page.waitForTimeout(1500);
  await expectRows(page, ['In the city']);
  await expect(page.getByTestId('user-dot')).not.toBeInViewport();
});

test('without a position, the order follows the centre as the map moves', async ({ server, openApp }) => {
  await addDeals(server, fromModa(5000, -200), { title: 'To the west' });
  const page = await openApp('/', { at: null });
  await expectRows(page, ['In the city', 'To the west']);
  await dragMap(page, { x: 90 }, { x: 30, y: 340 });
  await expectRows(page, ['To the west', 'In the city']);
});

test('an approximate position is used, and its minutes are marked as rough', async ({ openApp }) => {
  const page = await openApp('/', { at: { ...MODA, accuracy: 1500 } });
  await expect(row(page, 'By the user')).toContainText('~2 min');
  await expect(row(page, 'By the user')).toHaveAccessibleName(/about 2 min walk/);
  await expect(shown(page, 'Your position is approximate, so walk times are rough.')).toBeVisible();
  await expect(page.getByTestId('ring-label')).toHaveCount(0);

  await walkTo(page, MODA);
  await expect(row(page, 'By the user')).not.toContainText('~');
});
