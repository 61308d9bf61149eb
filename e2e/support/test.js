import { test as base, expect } from '@playwright/test';
import { MODA } from '../../server/testing/seeds.js';
import { createTestServer, testClock } from '../../server/testing/testServer.js';

export { expect };

export const toGeolocation = ({ lat, lon, accuracy = 10 }) => ({ latitude: lat, longitude: lon, accuracy });

// React logs the error behind a crashed screen, with its stack.
const CRASH_LOG = /^\w*Error: .*\n\s+at /;

/** Collects what no test may cause: an uncaught error, a crashed screen, or a request to any host but our own. */
function watchForFaults(context, faults, { serverUrl, mayCrash }) {
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    const text = message.text();
    if (/Content Security Policy/.test(text) || (!mayCrash && CRASH_LOG.test(text))) faults.push(text);
  });
  context.on('request', (request) => {
    const url = request.url();
    if (url.startsWith('http') && !url.startsWith(serverUrl)) faults.push(`Asked another host: ${url}`);
  });
}

export const test = base.extend({
  /** For `createTestServer`: `test.use({ serverOptions: { env: { BILLING: 'local' } } })`. */
  serverOptions: [{}, { option: true }],

  /** The real server on an empty database, at `server.url`. Its clock starts at noon on 10 March 2027. */
  server: async ({ serverOptions }, use) => {
    const server = await createTestServer({ clock: testClock({ ticking: true }), ...serverOptions });
    await use({ ...server, url: await server.listen() });
    await server.close();
  },

  /**
   * Opens the app on a phone of its own, and resolves to the page. `at` is where it stands, or null for
   * location denied. `prepare(page)` runs before it loads. `mayCrash` is for a test that breaks a screen on
   * purpose. Other options go to the browser context.
   */
  openApp: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async (path = '/', { at = MODA, prepare, permissions = [], mayCrash, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        geolocation: at ? toGeolocation(at) : undefined,
        ...options,
      });
      // What is not granted here is denied.
      await context.grantPermissions(at ? ['geolocation', ...permissions] : permissions);
      contexts.push(context);
      watchForFaults(context, faults, { serverUrl: server.url, mayCrash });
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
