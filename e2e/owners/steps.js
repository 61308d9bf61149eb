import { button, tab } from '../customers/scene.js';
import { signedInAs } from '../customers/signIn.js';
import { expect, test as base } from '../support/test.js';

export { button, expect, tab };

export const dialog = (page) => page.getByRole('dialog');
export const card = (page, title) => page.getByRole('group', { name: title, exact: true });
/** Text that is on screen, given by any part of it. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

export async function fillIn(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(text);
  }
}

export async function typeCode(page, value) {
  await fillIn(page, { "Customer's code": value });
  await button(page, 'Check code').click();
}

/** Takes a code as a customer would, and resolves to its value. */
export async function getCode(page) {
  const claim = page.waitForResponse(/\/claim$/);
  await button(page, 'Get code').click();
  await expect(page.getByRole('img', { name: 'QR of your code' })).toBeVisible();
  return (await (await claim).json()).code.value;
}

/** Claims as a new customer, past the app, and resolves to the code. */
export async function claimOn(server, offer) {
  const { body } = await server.call('POST', `/offers/${offer.id}/claim`, { as: await server.addUser() });
  return body.code;
}

export const test = base.extend({
  /** `openApp` for a user from `addUser`, who is signed in already. */
  openAs: ({ openApp, server }, use) =>
    use((user, path, options) => openApp(path, { ...signedInAs(server, user), ...options })),
});
