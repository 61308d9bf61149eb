import { FONT, recordDownloads, SCRIPT } from '../../bench/app/downloads.js';
import { addCrowd } from '../support/crowd.js';
import { addDeals, button, expectRows, fromModa, pins, row, rows, walkTo } from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const SCRIPT_BUDGET = 900_000;
const FONT_BUDGET = 100_000;
const MOST_ROWS_MOUNTED = 25;

/** Text that only the owner's, the admin's and the scanner's code holds. */
const LATER_CODE = ['/codes/redeem', '/admin/applications', 'onBarcodeScanned'];

/** Resolves once the map stands, to its page and all that it has loaded. */
async function loadFirstPage(server, openApp) {
  await addDeals(server, fromModa(100), { title: 'Latte' });
  const downloads = recordDownloads(server);
  const page = await openApp();
  await expect(pins(page).first()).toBeVisible();
  await expect.poll(() => downloads.paths(/worker/)).not.toEqual([]);
  await page.evaluate(() => document.fonts.ready);
  return { page, downloads };
}

async function laterCodeIn(server, downloads) {
  const scripts = await Promise.all(downloads.paths(SCRIPT).map((path) => server.call('GET', path)));
  return LATER_CODE.filter((text) => scripts.some(({ body }) => body.includes(text)));
}

/** Each row's top edge, in the order that a screen reader meets them. */
const rowTops = (page) =>
  page.evaluate(() =>
    Array.from(
      document.querySelectorAll('[data-testid=offer-row]'),
      (each) => each.getBoundingClientRect().top,
    ),
  );

async function expectPageOrderIsVisualOrder(page) {
  const tops = await rowTops(page);
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));
}

async function openLongList(server, openApp, options) {
  await addCrowd(server, 100);
  const page = await openApp('/', options);
  await expect(page.getByRole('heading', { name: '100 deals nearby' })).toBeVisible();
  return page;
}

test('the first page, with the map and its worker, keeps to its budgets', async ({ server, openApp }) => {
  const { downloads } = await loadFirstPage(server, openApp);
  expect(downloads.bytes(SCRIPT)).toBeLessThanOrEqual(SCRIPT_BUDGET);
  expect(downloads.paths(FONT)).toHaveLength(4);
  expect(downloads.bytes(FONT)).toBeLessThanOrEqual(FONT_BUDGET);
});

test('the trimmed fonts draw Turkish letters, the lira sign and icons', async ({ server, openApp }) => {
  await addDeals(server, { ...fromModa(-100), name: 'Çğıİöşü â “Işık”' }, { title: 'Tatlı' });
  const { page } = await loadFirstPage(server, openApp);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('DOM.enable');
  await devtools.send('CSS.enable');
  const { root } = await devtools.send('DOM.getDocument');
  const texts = { nodeId: root.nodeId, selector: '[data-testid=offer-row] [dir=auto]' };

  const families = new Set();
  for (const nodeId of (await devtools.send('DOM.querySelectorAll', texts)).nodeIds) {
    const { fonts } = await devtools.send('CSS.getPlatformFontsForNode', { nodeId });
    for (const { familyName } of fonts) families.add(familyName.split(' ')[0]);
  }
  expect([...families].sort()).toEqual(['Kanit', 'Material']);
});

test('the owner, admin and scanner code loads only with a screen that needs it', async ({
  server,
  openApp,
}) => {
  const { page, downloads } = await loadFirstPage(server, openApp);
  expect(await laterCodeIn(server, downloads)).toEqual([]);

  await page.goto('/app/business');
  await expect.poll(() => laterCodeIn(server, downloads)).toEqual(LATER_CODE);
});

test('rows that a walk re-sorts stand in the page in the order shown', async ({ server, openApp }) => {
  await addDeals(server, fromModa(100), { title: 'North' });
  await addDeals(server, fromModa(0, 150), { title: 'East' });
  await addDeals(server, fromModa(-200), { title: 'South' });
  const page = await openApp();
  await expectRows(page, ['North', 'East', 'South']);
  await row(page, 'South').focus();

  await walkTo(page, fromModa(-100));
  await expectRows(page, ['South', 'East', 'North']);
  await expectPageOrderIsVisualOrder(page);
  await page.keyboard.press('Tab');
  await expect(row(page, 'East')).toBeFocused();
});

test('a browser that is never idle still mounts rows past the edge of the list', async ({
  server,
  openApp,
}) => {
  const prepare = (page) => page.addInitScript(() => (window.requestIdleCallback = () => 1));
  const page = await openLongList(server, openApp, { prepare });
  await button(page, 'Show more of the list').tap();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    expect((await rowTops(page))[0]).toBeLessThan(-3000);
  }).toPass({ intervals: [200], timeout: 30_000 });
});

test('one long scroll goes all its way, past the rows that were mounted', async ({ server, openApp }) => {
  const page = await openLongList(server, openApp, { viewport: { width: 1280, height: 800 } });
  await page.mouse.move(200, 500);
  await page.mouse.wheel(0, 5000);
  await expect.poll(async () => (await rowTops(page))[0]).toBeLessThan(-4500);
  await expect
    .poll(async () => (await rowTops(page)).filter((top) => top > 200 && top < 700).length)
    .toBeGreaterThan(3);
});

for (const [layout, viewport] of Object.entries({
  sheet: { width: 390, height: 844 },
  'side column': { width: 1920, height: 1080 },
})) {
  test(`in the ${layout}, Tab meets all 100 rows in order, with few mounted`, async ({ server, openApp }) => {
    const page = await openLongList(server, openApp, { viewport });
    if (layout === 'sheet') await button(page, 'Show more of the list').tap();
    await rows(page).first().focus();

    const met = new Set();
    const focusedSentence = () => page.evaluate(() => document.activeElement.ariaLabel);
    for (let count = 1; count < 100; count += 1) {
      met.add(await focusedSentence());
      await expect(rows(page).last()).not.toBeFocused();
      await page.keyboard.press('Tab');
      expect(await rows(page).count()).toBeLessThanOrEqual(MOST_ROWS_MOUNTED);
      await expectPageOrderIsVisualOrder(page);
    }
    met.add(await focusedSentence());
    expect([...met].filter((sentence) => /^Deal \d+,/.test(sentence))).toHaveLength(100);
  });
}
