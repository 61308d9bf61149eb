import { join } from 'node:path';
import { loadDemo } from '../../server/demo/loadDemo.js';
import { chip, pins, rows, rowSentences } from '../support/mapPage.js';
import { expect, test } from '../support/test.js';

const folder = process.env.KADIKOY_DATA;

test('the map runs on the real cafés and streets of Kadıköy', async ({ server, openApp }) => {
  test.skip(!folder, 'Set KADIKOY_DATA to the folder that holds the Kadıköy files');
  const files = { cafes: join(folder, 'kadikoy-cafes.geojson'), map: join(folder, 'kadikoy-map.geojson') };
  await loadDemo(server.db, { now: server.clock.now(), ...files });
  const page = await openApp();

  await expect.poll(() => pins(page).count()).toBeGreaterThan(5);
  await expect(page.getByText(/^© OpenStreetMap contributors/)).toBeInViewport();
  await chip(page, 'Dessert').tap();
  await expect(rows(page).first()).toBeVisible();
  await expect(async () => {
    const minutes = (await rowSentences(page)).map((sentence) => Number(/(\d+) min walk/.exec(sentence)[1]));
    expect(minutes).toEqual(minutes.toSorted((a, b) => a - b));
  }).toPass();
});
