import { MINUTE } from '../../rules/time.js';
import {
  addDeals,
  button,
  centreOf,
  dragMap,
  everyDay,
  expectRows,
  finger,
  fromModa,
  pins,
  recordRequests,
  row,
  rowTitles,
  setAppInFront,
  shown,
  walkTo,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

async function northAndSouth(server) {
  await addDeals(
    server,
    fromModa(195),
    { title: 'North' },
    { title: 'North cake', category: 'dessert', endsAt: server.clock.now() + 1e9 },
  );
  await addDeals(server, fromModa(-205), { title: 'South' });
}

/** Resolves once the app has taken a new fix: its dot has moved. */
async function walkAndWait(page, place) {
  const dot = page.getByTestId('user-dot');
  const before = await centreOf(dot);
  await walkTo(page, place);
  await expect.poll(() => centreOf(dot)).not.toEqual(before);
}

test('minutes and order follow a walk, with no request', async ({ server, openApp }) => {
  await northAndSouth(server);
  // With the page's timers stopped there is no refresh either, so any request would be the walk's.
  const page = await openApp('/', { prepare: (page) => page.clock.install() });
  await expectRows(page, ['North', 'North cake', 'South']);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  const requests = recordRequests(page);

  await walkTo(page, fromModa(-120));
  await expect(row(page, 'South')).toHaveAccessibleName(/2 min walk/);
  await expect(row(page, 'North')).toHaveAccessibleName(/6 min walk/);
  await expectRows(page, ['South', 'North', 'North cake']);
  expect(requests).toEqual([]);
});

test('the row, the card, the detail and the café page agree on the minutes', async ({ server, openApp }) => {
  await northAndSouth(server);
  const page = await openApp();
  await expect(pins(page)).toHaveCount(2);
  await walkTo(page, fromModa(-120));
  await expect(row(page, 'North')).toContainText('6 min');

  await button(page, 'Café with 2 deals').tap();
  await expect(page.getByTestId('pin-cards')).toContainText('2 deals · 6 min walk');
  await expect(row(page, 'North')).toContainText('6 min');
  await row(page, 'North').tap();
  await expect(page.getByRole('heading', { name: 'North', exact: true })).toBeVisible();
  await expect(shown(page, '6 min')).toBeVisible();
  await button(page, 'North Evi, café page').tap();
  await expect(shown(page, '6 min walk')).toBeVisible();
  await walkTo(page, fromModa(100));
  await expect(shown(page, '2 min walk')).toBeVisible();
});

test('GPS jitter moves the dot but no row', async ({ server, openApp }) => {
  await northAndSouth(server);
  const page = await openApp();
  await expect(pins(page)).toHaveCount(2);
  for (const north of [-12, 9, -15]) {
    await walkAndWait(page, fromModa(north));
    expect(await rowTitles(page)).toEqual(['North', 'North cake', 'South']);
  }
});

test('rows keep their places under a finger, and take their new order after it', async ({
  server,
  openApp,
}) => {
  await northAndSouth(server);
  const page = await openApp();
  await expectRows(page, ['North', 'North cake', 'South']);
  const thumb = await finger(page);

  await thumb.down(await centreOf(shown(page, 'Nearest first')));
  await walkTo(page, fromModa(-120));
  await expect(row(page, 'South')).toContainText('2 min');
  await page.waitForTimeout(1500);
  expect(await rowTitles(page)).toEqual(['North', 'North cake', 'South']);

  await thumb.up();
  await expectRows(page, ['South', 'North', 'North cake']);
});

test('the watch stops in the background and starts again on return', async ({ server, openApp }) => {
  await northAndSouth(server);
  const countWatches = (page) =>
    page.addInitScript(() => {
      const { watchPosition, clearWatch } = Geolocation.prototype;
      window.watches = new Set();
      Geolocation.prototype.watchPosition = function (...args) {
        const id = watchPosition.apply(this, args);
        window.watches.add(id);
        return id;
      };
      Geolocation.prototype.clearWatch = function (id) {
        window.watches.delete(id);
        clearWatch.call(this, id);
      };
    });
  const page = await openApp('/', { prepare: countWatches });
  const watchCount = () => page.evaluate(() => window.watches.size);
  await expect.poll(watchCount).toBe(1);

  await setAppInFront(page, false);
  await expect.poll(watchCount).toBe(0);
  await walkTo(page, fromModa(-120));
  await setAppInFront(page, true);
  await expect(row(page, 'South')).toContainText('2 min');
  expect(await watchCount()).toBe(1);
});

test('the rings lie where the minutes say, and hide when too small to read', async ({ server, openApp }) => {
  // 307 m is the last metre of five minutes.
  await addDeals(server, fromModa(0, 307), { title: 'On the ring' });
  const page = await openApp();
  await expect(row(page, 'On the ring')).toContainText('5 min');
  const labels = page.getByTestId('ring-label');
  await expect(labels).toHaveText(['5 min', '10 min', '15 min']);

  await expect(async () => {
    const dot = await centreOf(page.getByTestId('user-dot'));
    const toPin = (await centreOf(pins(page))).x - dot.x;
    for (const ring of [0, 1, 2]) {
      const label = await centreOf(labels.nth(ring));
      expect(Math.abs(Math.hypot(label.x - dot.x, label.y - dot.y) - toPin * (ring + 1))).toBeLessThan(5);
    }
  }).toPass();
  await expect(labels.first()).toBeInViewport();

  await page.locator('.maplibregl-canvas').focus();
  await expect(async () => {
    await page.keyboard.press('Minus');
    await expect(labels).toHaveCount(0, { timeout: 1000 });
  }).toPass();
});

test("a ring's label steps aside for a pin", async ({ server, openApp }) => {
  await addDeals(server, fromModa(307), { title: 'At the top of the ring' });
  const page = await openApp();
  await expect(pins(page)).toHaveCount(1);
  const label = page.getByTestId('ring-label').first();
  await expect(async () => {
    const [pin, text] = [await centreOf(pins(page)), await centreOf(label)];
    expect(Math.hypot(pin.x - text.x, pin.y - text.y)).toBeGreaterThan(44);
  }).toPass();
  await expect(label).toBeInViewport();
});

test('a row warns of an end or a closing that comes first, soon, or has come', async ({
  server,
  openApp,
}) => {
  const now = server.clock.now();
  await addDeals(server, fromModa(600), { title: 'Ending', endsAt: now + 8 * MINUTE });
  await addDeals(server, { ...fromModa(-600), hours: everyDay('08:00', '12:08') }, { title: 'Closing' });
  await addDeals(server, { ...fromModa(0, 100), hours: everyDay('08:00', '12:45') }, { title: 'Soon' });
  await addDeals(server, { ...fromModa(0, -200), hours: everyDay('08:00', '11:00') }, { title: 'Shut' });
  await addDeals(server, { ...fromModa(0, 300), hours: everyDay('20:00', '14:00') }, { title: 'Overnight' });
  const page = await openApp();

  await expect(row(page, 'Ending')).toContainText('ends 12:08, before you get there');
  await expect(row(page, 'Closing')).toContainText('closes 12:08, before you get there');
  await expect(row(page, 'Soon')).toContainText('Soon Evi · closes 12:45');
  await expect(row(page, 'Shut')).toContainText('Closed · opens 08:00');
  await expect(row(page, 'Overnight')).not.toContainText(/close/i);
});

test('the map keeps a walker in view, until they move it themselves', async ({ server, openApp }) => {
  await addDeals(server, fromModa(100), { title: 'Start' });
  await addDeals(server, fromModa(3100), { title: 'Finish' });
  const page = await openApp();
  await expectRows(page, ['Start']);
  await walkTo(page, fromModa(3000));
  await expectRows(page, ['Finish']);

  await expect(page.getByTestId('user-dot')).toBeInViewport();
  await dragMap(page, { x: 40 });
  await walkTo(page, fromModa(0));
  await expect(row(page, 'Finish')).toContainText('51 min');
  await expect(page.getByTestId('user-dot')).not.toBeInViewport();

  await button(page, 'Show where I am').tap();
  await expectRows(page, ['Start']);
});

test('the map follows before the walker slips under the chips', async ({ server, openApp }) => {
  await addDeals(server, fromModa(0, 100), { title: 'Latte' });
  const page = await openApp();
  await expect(pins(page)).toHaveCount(1);
  const dot = page.getByTestId('user-dot');
  const chips = await page.getByRole('radiogroup').boundingBox();

  await walkTo(page, fromModa(400));
  await expect(row(page, 'Latte')).toContainText('7 min');
  await expect.poll(async () => (await centreOf(dot)).y).toBeGreaterThan(chips.y + chips.height + 100);
});

test('a walker who is reading the raised list keeps it, and the map catches up once it is lowered', async ({
  server,
  openApp,
}) => {
  await addDeals(server, fromModa(100), { title: 'Start' });
  await addDeals(server, fromModa(3100), { title: 'Finish' });
  const page = await openApp();
  await expect(pins(page)).toHaveCount(1);
  await button(page, 'Show more of the list').tap();
  await expect(button(page, 'Show more of the map')).toBeVisible();
  const requests = recordRequests(page, /limit=/);

  await walkTo(page, fromModa(3000));
  await expect(row(page, 'Start')).toContainText('48 min');
  expect(requests).toEqual([]);

  await button(page, 'Show more of the map').tap();
  await expectRows(page, ['Finish']);
});

test("on a pin, the user's dot becomes a collar that leaves the pin in sight", async ({
  server,
  openApp,
}) => {
  await addDeals(server, fromModa(100), { title: 'Latte' });
  const page = await openApp();
  await expect(pins(page)).toHaveCount(1);
  const dotWidth = async () => (await page.getByTestId('user-dot').boundingBox())?.width;
  await expect.poll(dotWidth).toBeLessThan(38);

  await walkTo(page, fromModa(100));
  await expect.poll(dotWidth).toBeGreaterThan(48);
});
