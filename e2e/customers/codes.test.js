import { offsetPoint } from '../../rules/geo.js';
import { MINUTE } from '../../rules/time.js';
import { MODA } from '../../server/testing/seeds.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { expect, test } from '../support/test.js';
import { button, customerScene, savedText, shown, socketSwitch, tab } from './scene.js';

const codeValue = (page) => page.getByTestId('code-value');
const remaining = (page) => shown(page, 'remaining').locator('..');
const OFFLINE = "You're offline — try again";

test('acceptance check 4: Get code', async ({ server, openApp }) => {
  const { open } = await customerScene(server, openApp);
  const page = await open();
  await expect(remaining(page)).toContainText('5');
  await button(page, 'Get code').click();

  await expect(codeValue(page)).toHaveText(/^[2-9A-HJ-NP-Z]{6}$/);
  await expect(page.getByRole('timer')).toHaveText(/^(30:00|29:[3-5]\d)$/);
  await expect(page.getByRole('timer')).not.toHaveText(await page.getByRole('timer').innerText());
  await expect(shown(page, 'Martı Kahve · pay ₺85')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await button(page, 'Back').click();
  await expect(remaining(page)).toContainText('4');
  await expectNoSeriousAxeFindings(page);
});

test('acceptance check 5: Duplicate claim', async ({ server, openApp }) => {
  const { open, claim, remainingUses } = await customerScene(server, openApp);
  const { value } = await claim();
  const page = await open();
  await button(page, 'Get code').click();
  await expect(codeValue(page)).toHaveText(value);
  expect(await remainingUses()).toBe(4);
});

test('acceptance check 8: Expiry', async ({ server, openApp }) => {
  const { open } = await customerScene(server, openApp);
  const page = await open();
  await button(page, 'Get code').click();
  await expect(codeValue(page)).toBeVisible();

  server.clock.advance(31 * MINUTE);
  await expect(shown(page, 'Expired')).toBeVisible();
  await expect(codeValue(page)).toBeHidden();
  await expectNoSeriousAxeFindings(page);
  await button(page, 'See the deal').click();
  await expect(page.getByText(/Your last code expired/)).toBeVisible();
  await expect(remaining(page)).toContainText('5');
});

test('the holder of the last use gets their code again, and can copy it', async ({ server, openApp }) => {
  const { open, claim } = await customerScene(server, openApp, { offer: { totalUses: 1 } });
  const { value } = await claim();
  const page = await open(undefined, { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Get code').click();
  await button(page, 'Copy the code').click();
  await expect(shown(page, 'Code copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(value);
});

test('a lost reply and a retry take one use', async ({ server, openApp }) => {
  const { open, remainingUses } = await customerScene(server, openApp);
  const page = await open();
  await expect(remaining(page)).toContainText('5');
  // The app must not learn of the code by any other way than the retry.
  await page.route(/\/(codes|offers\/[\w-]+)$/, (route) => route.abort());
  await page.route('**/claim', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Get code').click();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await button(page, 'Get code').click();
  await expect(codeValue(page)).toBeVisible();
  expect(await remainingUses()).toBe(4);
});

test('offline, a claim says so', async ({ server, openApp }) => {
  const { open } = await customerScene(server, openApp);
  const page = await open();
  await expect(remaining(page)).toContainText('5');
  await page.context().setOffline(true);
  await button(page, 'Get code').click();
  await expect(shown(page, OFFLINE)).toBeVisible();
});

test("a refusal shows its reason in the user's language", async ({ server, openApp }) => {
  const { open, claim, redeem } = await customerScene(server, openApp);
  await redeem((await claim()).value);
  const page = await open(undefined, { locale: 'tr-TR' });
  await button(page, 'Kod al').click();
  await expect(shown(page, 'Bu fırsat için kullanım hakkın doldu')).toBeVisible();
});

test('a closed café and a long walk are told beside Get code', async ({ server, openApp }) => {
  const { open } = await customerScene(server, openApp);
  const farAway = await open(undefined, { at: offsetPoint(MODA, { north: -2000 }) });
  await expect(farAway.getByText(/The walk is longer than a code lasts/)).toBeVisible();
  await farAway.context().setGeolocation({ latitude: MODA.lat, longitude: MODA.lon });
  await expect(shown(farAway, '4 min')).toBeVisible();
  await expect(farAway.getByText(/The walk is longer/)).toBeHidden();

  const evenings = await server.addOffer(await server.addCafe({ hours: { wed: [['18:00', '23:00']] } }));
  await expect((await open(`/deal/${evenings.id}`)).getByText(/The café is closed now/)).toBeVisible();
});

test('Cancel asks first, then gives the use back', async ({ server, openApp }) => {
  const { open, claim, remainingUses } = await customerScene(server, openApp);
  const page = await open(`/app/code/${(await claim()).id}`);
  await button(page, 'Cancel').click();
  await expectNoSeriousAxeFindings(page);
  await button(page, 'Keep it').click();
  expect(await remainingUses()).toBe(4);

  await button(page, 'Cancel').click();
  await page.route('**/cancel', (route) => route.abort(), { times: 1 });
  await button(page, 'Cancel the code').click();
  await expect(shown(page, OFFLINE)).toBeVisible();
  await button(page, 'Cancel the code').click();
  await expect(shown(page, 'Cancelled')).toBeVisible();
  expect(await remainingUses()).toBe(5);
});

test('an open code shows after a restart with no server, and runs out by itself', async ({
  server,
  openApp,
}) => {
  const { open, claim } = await customerScene(server, openApp);
  const { value } = await claim();
  const wrongClock = (page) => page.clock.install({ time: '2019-05-05T05:05:00Z' });
  const page = await open('/app/profile', { prepare: wrongClock, colorScheme: 'dark' });
  await expect.poll(() => savedText(page)).toContain(value);

  await page.route('**/*', (route) =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();
  await page.getByRole('button', { name: /Latte.*Open/ }).click();
  await expect(codeValue(page)).toHaveText(value);
  await expect(page.getByRole('timer')).toHaveText(/^(30:00|2[89]:\d\d)$/);
  await expect(shown(page, 'offline')).toBeVisible();

  const qr = page.getByRole('img', { name: 'QR of your code' });
  await expect(qr).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(qr.locator('path')).toHaveAttribute('stroke', '#1A1A1A');
  await expectNoSeriousAxeFindings(page);

  await page.clock.fastForward(30 * MINUTE);
  await expect(shown(page, 'Expired')).toBeVisible();
});

test('a code turns to Redeemed by itself, also after a dropped connection', async ({ server, openApp }) => {
  const { open, claim, redeem } = await customerScene(server, openApp, { offer: { perUserLimit: 2 } });
  const socket = socketSwitch();
  const page = await open('/app/favourites', { prepare: socket.prepare });
  await socket.greeted;

  // This tab does not poll, so only the socket can move the Profile tab's count of open codes.
  const first = await claim();
  await expect(tab(page, 'Profile')).toHaveAccessibleName('Profile, 1 open code');
  await socket.cut();
  await redeem(first.value);
  socket.restore();
  await expect(tab(page, 'Profile')).not.toContainText('1');

  const second = await claim();
  await tab(page, 'Profile').click();
  await page.getByRole('button', { name: /Latte.*Open/ }).click();
  await expect(codeValue(page)).toHaveText(second.value);
  await redeem(second.value);
  await expect(page.getByRole('alert').filter({ hasText: 'Redeemed' })).toBeVisible();
});

test("after losing the socket's script to a bad connection, codes go live by themselves", async ({
  server,
  openApp,
}) => {
  const { open, claim } = await customerScene(server, openApp);
  const socket = socketSwitch();
  let lostCount = 0;
  const loseOnce = (route) => route.abort().then(() => (lostCount += 1));
  const page = await open('/app/favourites', {
    prepare: (page) =>
      Promise.all([socket.prepare(page), page.route(/socket-\w{32}\.js/, loseOnce, { times: 1 })]),
  });
  await socket.greeted;
  expect(lostCount).toBe(1);

  await claim();
  await expect(tab(page, 'Profile')).toHaveAccessibleName('Profile, 1 open code');
});
