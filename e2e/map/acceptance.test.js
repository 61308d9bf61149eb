import {
  addDeals,
  chip,
  EMPTY_VIEW,
  expectPinCounts,
  expectRows,
  fromModa,
  row,
  shown,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

test('acceptance 1: empty map', async ({ openApp }) => {
  const page = await openApp();
  await expect(shown(page, EMPTY_VIEW)).toBeInViewport();
  await expect(page.getByTestId('user-dot')).toBeInViewport();
});

test('acceptance 2: distance and walk time', async ({ server, openApp }) => {
  await addDeals(server, fromModa(-1000), { title: 'Far' });
  await addDeals(server, fromModa(0, 400), { title: 'Near' });
  const page = await openApp();

  await expectRows(page, ['Near', 'Far']);
  await expect(row(page, 'Near').getByText('7 min', { exact: true })).toBeInViewport();
  await expect(row(page, 'Far').getByText('17 min', { exact: true })).toBeInViewport();
  await expectPinCounts(page, [1, 1]);
});

test('acceptance 3: category filter', async ({ server, openApp }) => {
  await addDeals(server, fromModa(100), { title: 'Latte' }, { title: 'Brownie', category: 'dessert' });
  await addDeals(server, fromModa(-150), { title: 'Filter coffee' });
  await addDeals(server, fromModa(0, 200), { title: 'Cheesecake', category: 'dessert' });
  const page = await openApp();
  await expectPinCounts(page, [1, 1, 2]);

  await chip(page, 'Dessert').tap();
  await expectRows(page, ['Brownie', 'Cheesecake']);
  await expectPinCounts(page, [1, 1]);
});

test.describe(() => {
  const city = fromModa(5000, 5000);
  test.use({ serverOptions: { env: { DEFAULT_CITY: `Üsküdar,${city.lat},${city.lon}` } } });

  test('acceptance 12: location denied', async ({ server, openApp }) => {
    await addDeals(server, fromModa(5000, 5500), { title: 'Outskirts' });
    await addDeals(server, fromModa(5100, 5000), { title: 'Central' });
    await addDeals(server, fromModa(0), { title: 'Where the phone is' });
    const page = await openApp('/', { at: null });

    await expect(shown(page, 'Turn on location to see walk times from where you are.')).toBeInViewport();
    await expectRows(page, ['Central', 'Outskirts']);
    await expect(row(page, 'Central')).toHaveAccessibleName(/2 min from map centre/);
    await expect(shown(page, 'From map centre')).toBeVisible();
    await expect(page.getByTestId('crosshair')).toBeInViewport();
    await expect(page.getByTestId('user-dot')).toHaveCount(0);
  });
});
