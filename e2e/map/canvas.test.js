import { importMap } from '../../server/importing/importMap.js';
import { mapFile, street } from '../../server/importing/testing/files.js';
import {
  addDeals,
  chip,
  expectRows,
  fromModa,
  holdRequests,
  pins,
  row,
  shown,
  walkTo,
} from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const NOT_LOADED = 'The map has not loaded. Trying again…';

test.beforeEach(({ server }) => addDeals(server, fromModa(0, 307), { title: 'Latte' }));

test('a walk while the streets are loading breaks nothing', async ({ openApp }) => {
  let sendStreets;
  const page = await openApp('/', {
    prepare: async (page) => (sendStreets = await holdRequests(page, /\/basemap/)),
  });
  await expect(page.getByTestId('ring-label')).toHaveCount(3);

  // MapLibre loads a style at the next frame, so with no frames it stays half loaded.
  await page.evaluate(() => void (window.requestAnimationFrame = () => 0));
  const streets = page.waitForResponse(/\/basemap/);
  sendStreets();
  await streets;
  await walkTo(page, fromModa(0, 100));
  await expect(row(page, 'Latte')).toContainText('4 min');
  await expect(page.getByTestId('ring-label')).toHaveCount(3);
});

test('the map outlives losing WebGL, as a phone browser does in the background', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByTestId('ring-label')).toHaveCount(3);
  const graphics = await page
    .locator('.maplibregl-canvas')
    .evaluateHandle((canvas) => canvas.getContext('webgl2').getExtension('WEBGL_lose_context'));

  await graphics.evaluate((extension) => extension.loseContext());
  await walkTo(page, fromModa(0, 100));
  await expect(row(page, 'Latte')).toContainText('4 min');
  await page.emulateMedia({ colorScheme: 'dark' });
  await walkTo(page, fromModa(3000));
  await expectRows(page, []);

  await graphics.evaluate((extension) => extension.restoreContext());
  await walkTo(page, fromModa(0));
  await expect(pins(page)).toBeInViewport();
});

test('with no WebGL at all it says so, and the list still works', async ({ openApp }) => {
  const dropWebGl = (page) => page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  const page = await openApp('/', { prepare: dropWebGl });
  await expect(shown(page, 'The map could not be drawn in this browser.')).toBeInViewport();
  await chip(page, 'Coffee').tap();
  await expectRows(page, ['Latte']);
});

for (const [part, pattern] of Object.entries({
  script: /maplibre-gl-\w{32}\.js/,
  worker: /maplibre-gl-worker/,
  tiles: /\/tiles\//,
})) {
  test(`after losing its ${part} to a bad connection, the map gets its streets by itself`, async ({
    server,
    openApp,
  }) => {
    await importMap(
      server.db,
      mapFile([
        street('Moda Caddesi', [
          [-200, 50],
          [200, 50],
        ]),
      ]),
    );
    let lost;
    const prepare = (page) => {
      lost = page.context().waitForEvent('requestfailed', (request) => pattern.test(request.url()));
      return page.context().route(pattern, (route) => route.abort());
    };
    const page = await openApp('/', { prepare });
    await lost;
    await expectRows(page, ['Latte']);
    if (part !== 'tiles') await expect(shown(page, NOT_LOADED)).toBeInViewport();

    // Only a working worker asks for tiles.
    const tile = page.context().waitForEvent('response', (response) => /\/tiles\//.test(response.url()));
    await page.context().unroute(pattern);
    expect((await tile).ok()).toBe(true);
    await expect(pins(page)).toBeInViewport();
    await expect(shown(page, NOT_LOADED)).toBeHidden();
  });
}
