import { importMap } from '../../server/importing/importMap.js';
import { district, mapFile, street } from '../../server/importing/testing/files.js';
import {
  addDeals,
  API_REQUESTS,
  button,
  expectPinCounts,
  expectRows,
  fromModa,
  row,
  shown,
  whenSaved,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const TOWN = [
  district('Kadıköy', [-2000, -1000, 2000, 4000]),
  district('Üsküdar', [-2000, 4000, 2000, 8000]),
  ...[
    [-100, 0, 3000],
    [0, 100, 3000],
    [-100, 100, 6000],
  ].map(([west, east, north]) =>
    street('Moda Caddesi', [
      [west, north],
      [east, north],
    ]),
  ),
];

const searchBox = (page) => page.getByRole('searchbox');
const places = (page) => page.getByRole('group', { name: 'Streets and districts' }).getByRole('button');

test.beforeEach(async ({ server }) => {
  await importMap(server.db, mapFile(TOWN));
  await addDeals(server, { ...fromModa(100), name: 'Işık Kahve' }, { title: 'Latte' });
  await addDeals(server, fromModa(-150), { title: 'Çikolatalı brownie', category: 'dessert' });
  await addDeals(server, fromModa(6020), { title: 'On the far street' });
});

test('streets and districts are found as typed, and choosing one moves the map', async ({ openApp }) => {
  const page = await openApp();
  await expect(shown(page, '© OpenStreetMap contributors')).toBeInViewport();
  for (const typed of ['moda cad.', 'Moda Caddesi No: 12']) {
    await searchBox(page).fill('kadikoy');
    await expect(places(page)).toHaveText([/Kadıköy/]);
    await searchBox(page).fill(typed);
    await expect(places(page)).toHaveText([/Moda Caddesi, Kadıköy/, /Moda Caddesi, Üsküdar/]);
  }
  await places(page).last().tap();
  await expectRows(page, ['On the far street']);
});

test('a café is found in capitals, and opens', async ({ openApp }) => {
  const page = await openApp();
  await searchBox(page).fill('IŞIK');
  await page
    .getByRole('group', { name: 'Cafés' })
    .getByRole('button', { name: /Işık Kahve/ })
    .tap();
  await expect(page.getByRole('heading', { name: 'Işık Kahve' })).toBeVisible();
});

test('the search key filters the map by a deal, visibly, until cleared', async ({ openApp }) => {
  const page = await openApp();
  await expectPinCounts(page, [1, 1]);
  await searchBox(page).fill('cikolata');
  await searchBox(page).press('Enter');
  await expectRows(page, ['Çikolatalı brownie']);
  await expectPinCounts(page, [1]);
  await expect(shown(page, '“cikolata”')).toBeVisible();

  await button(page, 'Clear search').tap();
  await expectRows(page, ['Latte', 'Çikolatalı brownie']);
});

test('the search key goes to a street, even when pressed before the answer', async ({ openApp }) => {
  const page = await openApp();
  await expectPinCounts(page, [1, 1]);
  await searchBox(page).fill('moda cad');
  await searchBox(page).press('Enter');
  await expect(button(page, /^Nearest deal/)).toBeVisible();
  await expect(searchBox(page)).toHaveValue('');
});

test('what looks like markup stays text, and finds nothing', async ({ openApp }) => {
  const page = await openApp();
  await searchBox(page).fill('<b>{{x}} $t(map.title)');
  await expect(shown(page, 'Nothing found for “<b>{{x}} $t(map.title)”')).toBeVisible();
});

test('offline, the saved deals are searched', async ({ openApp }) => {
  const page = await openApp();
  await whenSaved(page, 'Latte');
  await page.route(API_REQUESTS, (route) => route.abort());
  await searchBox(page).fill('isik');
  await expect(shown(page, "You're offline, so only saved deals are searched.")).toBeVisible();
  await expect(row(page, 'Latte')).toBeVisible();
});
