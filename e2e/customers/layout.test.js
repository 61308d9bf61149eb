import { expect, test } from '../support/test.js';
import { CRAMPED, expectNothingCutOff, LONG_NAME, LONG_TITLE } from './cramped.js';
import { button, customerScene, shown, tab } from './scene.js';

const LONG_NAMES = { cafe: { name: LONG_NAME }, offer: { title: LONG_TITLE } };

test("with little room and long names, a customer's screens fit and the QR needs no scroll", async ({
  server,
  openApp,
}) => {
  const { open, follow } = await customerScene(server, openApp, LONG_NAMES);
  await follow();
  const page = await open(undefined, CRAMPED);
  const title = await page.getByRole('heading', { name: LONG_TITLE }).boundingBox();
  const cafeName = await shown(page, LONG_NAME).boundingBox();
  expect(cafeName.y).toBeGreaterThanOrEqual(title.y + title.height);
  await expectNothingCutOff(page);

  await button(page, 'Kod al').click();
  await expect(page.getByRole('img', { name: 'QR kodun' })).toBeInViewport({ ratio: 1 });
  await expectNothingCutOff(page);

  await page.goto('/app/favourites');
  await expect(shown(page, LONG_NAME)).toBeVisible();
  await page.context().setOffline(true);
  await expect(shown(page, 'çevrimdışı')).toBeVisible();
  await expectNothingCutOff(page);
  await tab(page, 'Profil').click();
  await expect(shown(page, LONG_TITLE)).toBeVisible();
  await expectNothingCutOff(page);
});

test('a page that is scrolled past its picture gets a header, so no words run under its buttons', async ({
  server,
  openApp,
}) => {
  const { open } = await customerScene(server, openApp, LONG_NAMES);
  const page = await open(undefined, CRAMPED);
  const header = page.getByTestId('picture-header');
  await expect(header).toHaveCSS('background-color', 'rgba(0, 0, 0, 0)');
  await shown(page, 'Nakit').scrollIntoViewIfNeeded();
  await expect(header).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(header).toContainText(LONG_TITLE);
});

test('a link to a deal that is gone leads on to the map', async ({ openApp }) => {
  const page = await openApp('/deal/gone');
  await expect(shown(page, 'Not found')).toBeVisible();
  await button(page, 'Find deals').click();
  await expect(tab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
});
