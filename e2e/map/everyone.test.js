import { doubleTextSize, expectNoSeriousAxeFindings } from '../support/accessibility.js';
import {
  addDeals,
  button,
  centreOf,
  chip,
  dragMap,
  everyDay,
  fromModa,
  pins,
  row,
  rows,
  shown,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const LONG_TITLE = 'Çifte kavrulmuş Antep fıstıklı San Sebastián cheesecake dilim'.slice(0, 60);

test.beforeEach(async ({ server }) => {
  const cafe = { ...fromModa(0, 400), name: 'Martı Kahve', hours: everyDay('08:00', '12:45') };
  const soonest = {
    title: LONG_TITLE,
    category: 'dessert',
    dealPrice: 85_50,
    endsAt: server.clock.now() + 86_400_000,
  };
  await addDeals(server, cafe, soonest, { title: 'Latte' });
});

/** Text that is cut off by the screen's edge or by its own box. The map, the chips and the cards run past the edge on purpose. */
const clippedText = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto]')]
      .filter((text) => text.checkVisibility({ visibilityProperty: true }))
      .filter((text) => !text.closest('.maplibregl-map, [role=radiogroup], [aria-hidden=true]'))
      .filter((text) => {
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > window.innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
      })
      .map((text) => text.textContent),
  );

test('a screen reader gets each row as one sentence', async ({ openApp }) => {
  const page = await openApp();
  await expect(row(page, 'Latte')).toHaveAccessibleName(
    'Latte, Martı Kahve, ₺85 instead of ₺130, 7 min walk, closes 12:45, 20 left, ends 13 Mar',
  );
});

test('the keyboard alone filters, reaches a row and opens it', async ({ openApp }) => {
  const page = await openApp();
  await expect(rows(page)).toHaveCount(2);
  await chip(page, 'Coffee').focus();
  await page.keyboard.press('Enter');
  await expect(rows(page)).toHaveCount(1);
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(row(page, 'Latte')).toBeFocused({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Latte' })).toBeVisible();
});

for (const colorScheme of ['light', 'dark']) {
  test(`no serious axe finding, ${colorScheme}`, async ({ openApp }) => {
    test.slow();
    const page = await openApp('/', { colorScheme });
    await expect(pins(page)).toHaveCount(1);
    await expectNoSeriousAxeFindings(page);
    for (const [open, close] of [
      [() => button(page, 'Filters').tap(), 'Close'],
      [() => page.getByRole('searchbox').fill('mar'), 'Close search'],
      [() => button(page, 'Café with 2 deals').tap(), 'Close'],
      [() => row(page, LONG_TITLE).tap(), null],
      [() => button(page, 'Martı Kahve, café page').tap(), null],
    ]) {
      await open();
      await expectNoSeriousAxeFindings(page);
      if (close) await button(page, close).tap();
    }

    const denied = await openApp('/', { colorScheme, at: null });
    await expect(denied.getByRole('link', { name: 'IP Geolocation by DB-IP' })).toBeVisible();
    await expectNoSeriousAxeFindings(denied);
  });
}

for (const [size, prepare] of [
  ['normal', undefined],
  ['double', doubleTextSize],
]) {
  test(`320 points wide in Turkish, with a 60-character title and ${size} text`, async ({ openApp }) => {
    const page = await openApp('/', { locale: 'tr-TR', viewport: { width: 320, height: 568 }, prepare });
    const first = row(page, LONG_TITLE);
    for (const text of [LONG_TITLE, '₺85,50', '7 dk', '−%34']) await expect(first).toContainText(text);
    await expect(first.getByText(LONG_TITLE)).toHaveCSS('font-size', size === 'double' ? '32px' : '16px');
    expect(await clippedText(page)).toEqual([]);

    await chip(page, 'Kahvaltı').scrollIntoViewIfNeeded();
    await expect(chip(page, 'Kahvaltı')).toBeInViewport({ ratio: 1 });
    await button(page, 'Filtreler').tap();
    await expect(button(page, '2 fırsatı göster')).toBeInViewport({ ratio: 1 });
    expect(await clippedText(page)).toEqual([]);
    await button(page, 'Kapat').tap();

    await first.tap({ position: { x: 30, y: 30 } });
    await expect(button(page, 'Yol tarifi')).toBeInViewport({ ratio: 1 });
    expect(await clippedText(page)).toEqual([]);
  });
}

test('under reduced motion the map jumps, with no frames between', async ({ openApp }) => {
  const page = await openApp('/', { reducedMotion: 'reduce' });
  const dot = page.getByTestId('user-dot');
  await expect(pins(page)).toHaveCount(1);
  const home = await centreOf(dot);
  await dragMap(page, { x: 120 });
  await expect.poll(() => centreOf(dot)).not.toEqual(home);
  await dot.evaluate((element) => {
    window.dotPlaces = new Set();
    new MutationObserver(() => window.dotPlaces.add(Math.round(element.getBoundingClientRect().x))).observe(
      element.parentElement,
      { attributes: true },
    );
  });

  await button(page, 'Show where I am').tap();
  await expect.poll(() => centreOf(dot)).toEqual(home);
  expect(await page.evaluate(() => window.dotPlaces.size)).toBe(1);
});

test('a wide window puts the list beside the map', async ({ openApp }) => {
  const page = await openApp('/', { viewport: { width: 1280, height: 800 } });
  await expect(pins(page)).toHaveCount(1);
  const list = await page.getByTestId('offer-list').boundingBox();
  const map = await page.locator('.maplibregl-canvas').boundingBox();
  expect(list.x + list.width).toBeLessThanOrEqual(map.x);
  expect([map.width, map.height]).toEqual([880, 800]);

  await button(page, 'Café with 2 deals').click();
  await expect(page.getByTestId('pin-cards')).toBeInViewport({ ratio: 1 });
  await expect(shown(page, '2 deals nearby')).toBeVisible();
});
