import { expect } from '@playwright/test';
import { offsetPoint } from '../../rules/geo.js';
import { WEEKDAYS } from '../../rules/hours.js';
import { MODA } from '../../server/testing/seeds.js';
import { toGeolocation } from './test.js';

export const EMPTY_VIEW = 'No deals nearby — zoom out';
export const MAP_REQUESTS = /\/(offers|pins)\?/;
export const API_REQUESTS = /\/(offers|pins|cafes|geo|geocode|about|basemap|tiles)\b/;

/** So many metres from where the tests stand. */
export const fromModa = (north, east = 0) => offsetPoint(MODA, { north, east });

export const everyDay = (from, to) => Object.fromEntries(WEEKDAYS.map((day) => [day, [[from, to]]]));

/** Adds a café named after its first offer, unless `cafe` names it. Resolves to { cafe, offers }. */
export async function addDeals(server, cafe, ...offers) {
  const row = await server.addCafe({ name: `${offers[0].title} Evi`, ...cafe });
  const added = [];
  for (const offer of offers) added.push(await server.addOffer(row, offer));
  return { cafe: row, offers: added };
}

export const rows = (page) => page.getByTestId('offer-list').getByTestId('offer-row');
export const row = (page, title) => page.getByRole('button', { name: new RegExp(`^${title},`) });
export const chip = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}(,|$)`) });
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const shown = (page, text) => page.getByText(text, { exact: true }).filter({ visible: true });
export const pins = (page) => page.getByTestId('pin');

export const rowSentences = (page) =>
  rows(page).evaluateAll((elements) => elements.map((element) => element.getAttribute('aria-label')));

export const rowTitles = async (page) => (await rowSentences(page)).map((sentence) => sentence.split(',')[0]);

export const expectRows = (page, titles, options) =>
  expect.poll(() => rowTitles(page), options).toEqual(titles);

/** The numbers on the pins, smallest first. */
export const expectPinCounts = (page, counts) =>
  expect
    .poll(async () =>
      (await pins(page).allInnerTexts()).map((text) => Number(text.replace(/\D/g, ''))).sort((a, b) => a - b),
    )
    .toEqual(counts);

export const walkTo = (page, place) => page.context().setGeolocation(toGeolocation(place));

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags the map, and holds still before letting go so that it does not glide on. */
export async function dragMap(page, { x = 0, y = 0 }, from = { x: 30, y: 200 }) {
  await page.locator('.maplibregl-canvas').waitFor();
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + x, from.y + y, { steps: 6 });
  await page.waitForTimeout(250);
  await page.mouse.up();
}

/** A finger that stays down between calls. */
export async function finger(page) {
  const devtools = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) => devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    down: (point) => send('touchStart', point),
    up: () => send('touchEnd'),
    async swipe(from, toY) {
      await send('touchStart', from);
      for (let step = 1; step <= 12; step += 1)
        await send('touchMove', { x: from.x, y: from.y + ((toY - from.y) * step) / 12 });
      await send('touchEnd');
    },
  };
}

/** Lists the URLs asked for from now on. */
export function recordRequests(page, pattern = MAP_REQUESTS) {
  const urls = [];
  page.on('request', (request) => pattern.test(request.url()) && urls.push(new URL(request.url())));
  return urls;
}

/** Leaves matching requests unanswered until `release()`. */
export async function holdRequests(page, pattern = MAP_REQUESTS) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  // The app may have given up on a request by then.
  await page.route(pattern, (route) => released.then(() => route.continue()).catch(() => {}));
  return release;
}

/** Resolves to a function that says whether the text has been on the page, however briefly. */
export async function watchForText(page, text) {
  await page.evaluate((wanted) => {
    new MutationObserver(() => {
      window.hasShownText ||= document.body.textContent.includes(wanted);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  }, text);
  return () => page.evaluate(() => Boolean(window.hasShownText));
}

/** As when the phone goes to another app and comes back. */
export function setAppInFront(page, isInFront) {
  return page.evaluate(
    (state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isInFront ? 'visible' : 'hidden',
  );
}

/** Resolves once the list is saved on the device, so that a restart finds it. */
export const whenSaved = (page, title) =>
  page.waitForFunction((text) => localStorage.getItem('cafe-deals.nearby')?.includes(text), title);
