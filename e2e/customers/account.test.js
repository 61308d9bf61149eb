import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { expect, test } from '../support/test.js';
import { button, customerScene, SAVED_FAVOURITE, savedText, shown, tab } from './scene.js';
import { signedInAs, signInByMail } from './signIn.js';

const GUEST = 'You are browsing as a guest';

test('signing in by e-mail explains each mistake, leads to the map and lasts', async ({
  server,
  openApp,
}) => {
  const page = await openApp('/app/profile');
  await button(page, 'Sign in').click();
  await page.getByLabel('E-mail address').fill('deniz@');
  await button(page, 'Send code').click();
  await expect(shown(page, 'Enter an e-mail address, such as name@example.com')).toBeVisible();
  await expect(page.getByRole('button', { name: /Apple|Google/ })).toHaveCount(0);
  await expect(page.getByText(/terminal/)).toHaveCount(0);
  await expectNoSeriousAxeFindings(page);

  await page.getByLabel('E-mail address').fill(' Deniz@Example.com');
  await button(page, 'Send code').click();
  const codeField = page.getByLabel('Sign-in code');
  await codeField.fill('12');
  await codeField.press('Enter');
  await expect(shown(page, 'Enter the 6 digits from the e-mail')).toBeVisible();
  await codeField.fill(server.outbox[0].text.includes('000000') ? '000001' : '000000');
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That code is wrong or no longer works')).toBeVisible();
  await expectNoSeriousAxeFindings(page);

  await button(page, 'Use another address').click();
  await signInByMail(page, server, 'ada@example.com');
  await expect(tab(page, 'Map')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(() => savedText(page)).toContain('ada@example.com');
  await page.goto('/app/profile');
  await expect(shown(page, 'ada@example.com')).toBeVisible();
});

test('an action that needs an account goes on after signing in, and only then', async ({
  server,
  openApp,
}) => {
  const { offer, user } = await customerScene(server, openApp);
  const page = await openApp(`/deal/${offer.id}`);
  await button(page, 'Follow Martı Kahve').click();
  await button(page, 'Continue as guest').click();
  await button(page, 'Get code').click();
  await signInByMail(page, server, user.email);
  await expect(page.getByTestId('code-value')).toBeVisible();
  expect((await server.call('GET', '/favourites', { as: user })).body.cafes).toEqual([]);

  const otherPhone = await openApp(`/deal/${offer.id}`);
  await button(otherPhone, 'Follow Martı Kahve').click();
  await signInByMail(otherPhone, server, user.email);
  await expect(button(otherPhone, 'Unfollow Martı Kahve')).toBeVisible();
});

test.describe('in a demo whose mail fails', () => {
  const mailer = { send: () => Promise.reject(new Error('down')) };
  test.use({ serverOptions: { isDemo: true, mailer, logStream: { write() {} } } });

  test('Sign-in says where the code is printed, and that the mail did not go', async ({ openApp }) => {
    const page = await openApp('/app/sign-in');
    await expect(page.getByText(/The code is printed in the terminal/)).toBeVisible();
    await page.getByLabel('E-mail address').fill('deniz@example.com');
    await button(page, 'Send code').click();
    await expect(shown(page, 'We could not send the e-mail — try again shortly')).toBeVisible();
    await expect(page.getByLabel('E-mail address')).toHaveValue('deniz@example.com');
  });
});

const WAYS_TO_LEAVE = {
  'signing out': (page) => button(page, 'Sign out').click(),
  'a session that the server ends': (page, server, as) => server.call('POST', '/auth/sign-out', { as }),
  async 'deleting the account'(page) {
    await button(page, 'Delete account').click();
    await expectNoSeriousAxeFindings(page);
    await button(page, 'Delete my account').click();
  },
};

for (const [way, leave] of Object.entries(WAYS_TO_LEAVE)) {
  test(`${way} clears everything personal from the device`, async ({ server, openApp }) => {
    const { open, claim, follow, user } = await customerScene(server, openApp);
    const { value } = await claim();
    await follow();
    const page = await open('/app/profile');
    await expect.poll(() => savedText(page)).toContain(value);
    await expect.poll(() => savedText(page)).toMatch(SAVED_FAVOURITE);

    await leave(page, server, user);
    await expect(shown(page, GUEST)).toBeVisible();
    for (const secret of [value, user.token, user.email]) {
      await expect.poll(() => savedText(page)).not.toContain(secret);
    }
    await expect.poll(() => savedText(page)).not.toMatch(SAVED_FAVOURITE);
    await tab(page, 'Favourites').click();
    await expect(shown(page, 'Tap the heart on a café to follow it.')).toBeVisible();
    expect((await server.call('GET', '/me', { as: user })).status).toBe(401);
  });
}

test('Profile lists the codes with their status, and saves the notification switch', async ({
  server,
  openApp,
}) => {
  const { open, claim, redeem, user } = await customerScene(server, openApp, { offer: { perUserLimit: 2 } });
  for (let count = 0; count < 4; count += 1) {
    await server.call('POST', `/codes/${(await claim()).id}/cancel`, { as: user });
  }
  await redeem((await claim()).value);
  await claim();
  const page = await open('/app/profile');
  const rows = page.getByRole('button', { name: /Latte/ });
  await expect(rows).toHaveText([/Open$/, /Redeemed$/, /Cancelled$/, /Cancelled$/]);
  await expectNoSeriousAxeFindings(page);

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect
    .poll(async () => (await server.call('GET', '/me', { as: user })).body.user.notifyEnabled)
    .toBe(false);
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, 'See all codes').click();
  await expect(rows).toHaveCount(6);
});

test('Profile leads on by role', async ({ server, openApp }) => {
  const rowsOf = async (user) =>
    (await openApp('/app/profile', signedInAs(server, user))).getByRole('button', {
      name: /Add your café|Business panel|Review applications/,
    });
  await expect(await rowsOf(await server.addUser())).toHaveText([/Add your café/]);
  await expect(await rowsOf((await server.addCafe()).owner)).toHaveText([/Business panel.*Martı Kahve/]);
  await expect(await rowsOf(await server.addUser({ role: 'admin' }))).toHaveText([/Add your café/, /Review/]);
});

test('a guest who taps "Add your café" reaches the form after signing in', async ({ server, openApp }) => {
  const page = await openApp('/app/profile');
  await page.getByRole('button', { name: /Add your café/ }).click();
  await signInByMail(page, server, 'owner@example.com');
  await expect(page.getByRole('heading', { name: 'Add your café' })).toBeVisible();
});
