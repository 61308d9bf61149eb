import { HOUR, MINUTE, SECOND } from '../../rules/time.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { expect, test } from '../support/test.js';
import { button, customerScene, SAVED_FAVOURITE, savedText, shown, socketSwitch, tab } from './scene.js';

const EMPTY = 'Tap the heart on a café to follow it.';

const push = (page) => page.getByRole('alert').filter({ hasText: 'New deal at Martı Kahve' });

async function publish(server, cafe, fields) {
  const offer = await server.addOffer(cafe, { title: 'Brownie', status: 'draft', ...fields });
  await server.call('POST', `/offers/${offer.id}/publish`, { as: cafe.owner });
  return offer;
}

const followed = async (server, as) =>
  (await server.call('GET', '/favourites', { as })).body.cafes.map(({ name }) => name);

test('acceptance check 9: New-offer push', async ({ server, openApp }) => {
  const { open, cafe, user } = await customerScene(server, openApp);
  const page = await open();
  await button(page, 'Follow Martı Kahve').click();
  await expect.poll(() => followed(server, user)).toEqual(['Martı Kahve']);

  await publish(server, cafe);
  await push(page).click();
  await expect(page.getByRole('heading', { name: 'Brownie' })).toBeVisible();
});

test('acceptance check 9: a scheduled offer is pushed when it starts', async ({ server, openApp }) => {
  const { open, cafe, follow } = await customerScene(server, openApp);
  await follow();
  await publish(server, cafe, { startsAt: server.clock.now() + HOUR });
  const socket = socketSwitch();
  const page = await open('/', { prepare: socket.prepare });
  await socket.greeted;
  await expect(push(page)).toBeHidden();

  server.clock.advance(HOUR);
  await push(page).click();
  await expect(page.getByRole('heading', { name: 'Brownie' })).toBeVisible();
});

test('a push that was sent while the app was closed shows once', async ({ server, openApp }) => {
  const { open, cafe, follow } = await customerScene(server, openApp);
  await follow();
  const offer = await publish(server, cafe);
  const page = await open('/app/favourites');
  await expect(push(page)).toBeVisible();
  await expect.poll(() => savedText(page)).toMatch(new RegExp(`shownIds[^}]*${offer.id}`));

  await Promise.all([page.waitForResponse('**/notifications'), page.reload()]);
  await expect(button(page, 'Unfollow Martı Kahve')).toBeVisible();
  expect(await push(page).count()).toBe(0);
});

test('a favourite goes with a swipe or a tap, and can be had back', async ({ server, openApp }) => {
  const { open, user, follow } = await customerScene(server, openApp);
  await follow();
  await follow(await server.addCafe({ name: 'Erguvan Fırın' }));
  const page = await open('/app/favourites');
  await expect(shown(page, '4 min walk')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  const { y } = await shown(page, 'Erguvan Fırın').boundingBox();
  await page.mouse.move(300, y + 10);
  await page.mouse.down();
  await page.mouse.move(100, y + 10, { steps: 12 });
  await page.mouse.up();
  await expect.poll(() => followed(server, user)).toEqual(['Martı Kahve']);

  await button(page, 'Unfollow Martı Kahve').click();
  await expect(shown(page, EMPTY)).toBeVisible();
  await page.getByRole('alert').filter({ hasText: 'Martı Kahve removed' }).click();
  await shown(page, 'Martı Kahve').click();
  await expect(page.getByRole('heading', { name: 'Martı Kahve' })).toBeVisible();
  await expect.poll(() => followed(server, user)).toEqual(['Martı Kahve']);
});

test('a push waits long enough to be tapped', async ({ server, openApp }) => {
  const { open, cafe, follow } = await customerScene(server, openApp);
  await follow();
  const socket = socketSwitch();
  const prepare = (page) => Promise.all([page.clock.install(), socket.prepare(page)]);
  const page = await open('/app/favourites', { prepare });
  await socket.greeted;
  await expect(button(page, 'Unfollow Martı Kahve')).toBeVisible();
  await page.clock.pauseAt(Date.now() + MINUTE);
  await publish(server, cafe);
  await expect(async () => {
    await page.clock.runFor(100);
    expect(await push(page).count()).toBe(1);
  }).toPass();
  await page.clock.runFor(7 * SECOND);
  await expect(push(page)).toBeVisible();
  await page.clock.resume();
  await expect(push(page)).toBeHidden();
});

test('a heart that cannot be saved says so and goes back', async ({ server, openApp }) => {
  const { open, cafe } = await customerScene(server, openApp);
  const page = await open('/app/favourites');
  await expect(shown(page, EMPTY)).toBeVisible();
  await expect(tab(page, 'Favourites')).toHaveAttribute('aria-selected', 'true');
  await page.goto(`/cafe/${cafe.id}`);
  await page.route('**/favourites/*', (route) => route.abort());
  await button(page, 'Follow Martı Kahve').click();
  await expect(shown(page, "You're offline — try again")).toBeVisible();
  await expect(button(page, 'Follow Martı Kahve')).toBeVisible();
});

test('favourites show after a restart with the server out of reach', async ({ server, openApp }) => {
  const { open, follow } = await customerScene(server, openApp);
  await follow();
  const page = await open('/app/favourites');
  await expect.poll(() => savedText(page)).toMatch(SAVED_FAVOURITE);

  await page.route(
    (url) => url.pathname === '/favourites',
    (route) => route.abort(),
  );
  await page.reload();
  await expect(button(page, 'Unfollow Martı Kahve')).toBeVisible();
});
