import { startKeyServer } from '../../server/testing/keyServer.js';
import { expect, test as base } from '../support/test.js';
import { button, shown, tab } from './scene.js';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  keyServer: async ({}, use) => {
    const keyServer = await startKeyServer();
    await use(keyServer);
    keyServer.close();
  },
  serverOptions: ({ keyServer: { providerKeysUrls } }, use) =>
    use({ env: { APPLE_CLIENT_IDS: 'apple-client' }, providerKeysUrls }),
});

/** Opens a blank pop-up in place of the provider's page, and keeps the address that the app asked for. */
const withBlankPopUp = (page) =>
  page.addInitScript(() => {
    const open = window.open.bind(window);
    window.open = (url, ...rest) => {
      window.askedUrl = url;
      return open('about:blank', ...rest);
    };
  });

/** Taps the button, and posts `answer(request)` from the pop-up as the provider would. */
async function visitApple(page, answer) {
  const [popUp] = await Promise.all([page.waitForEvent('popup'), button(page, 'Sign in with Apple').click()]);
  const request = Object.fromEntries(new URL(await page.evaluate(() => window.askedUrl)).searchParams);
  const fields = Object.entries({ state: request.state, ...(await answer(request)) });
  const inputs = fields.map(([name, value]) => `<input name="${name}" value="${value}">`).join('');
  await popUp.setContent(`<form method="post" action="${request.redirect_uri}">${inputs}</form>`);
  await Promise.all([popUp.waitForEvent('close'), popUp.evaluate(() => document.forms[0].submit())]);
}

test("a provider's answer comes back through the relay and signs in", async ({
  server,
  keyServer,
  openApp,
}) => {
  const page = await openApp('/app/sign-in', { prepare: withBlankPopUp });
  await expect(button(page, 'Sign in with Apple')).toBeVisible();
  await expect(button(page, 'Sign in with Google')).toHaveCount(0);

  await visitApple(page, () => ({ error: 'user_cancelled_authorize' }));
  await visitApple(page, () => ({ id_token: 'not.a.token' }));
  await expect(shown(page, 'That sign-in was not accepted — try again')).toBeVisible();

  await visitApple(page, async ({ client_id: aud, nonce }) => {
    const person = { sub: 'person', email: 'deniz@example.com', email_verified: 'true' };
    const exp = Math.round(server.clock.now() / 1000) + 600;
    return {
      id_token: await keyServer.sign({ iss: 'https://appleid.apple.com', aud, nonce, exp, ...person }),
    };
  });
  await tab(page, 'Profile').click();
  await expect(shown(page, 'deniz@example.com')).toBeVisible();
});
