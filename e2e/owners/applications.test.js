import { writeFile } from 'node:fs/promises';
import { MAX_PHOTO_BYTES } from '../../rules/photos.js';
import { importMap } from '../../server/importing/importMap.js';
import { mapFile, street } from '../../server/importing/testing/files.js';
import { applicationBody, plainImage } from '../../server/testing/owners.js';
import { MODA } from '../../server/testing/seeds.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { button, card, dialog, expect, fillIn, shown, tab, test } from './steps.js';

test.use({ serverOptions: { env: { BILLING: 'local' } } });

const me = async (server, as) => (await server.call('GET', '/me', { as })).body;

async function choosePhoto(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (await chooser).setFiles(file);
}

const jpegFile = (buffer) => ({ name: 'cafe.jpg', mimeType: 'image/jpeg', buffer });

test('acceptance check 10: application approval', async ({ server, openAs }) => {
  const user = await server.addUser({ email: 'koz@example.com' });
  const page = await openAs(user, '/app/profile');
  await page.getByRole('button', { name: 'Add your café' }).click();
  await fillIn(page, {
    'Café name': 'Köz Ocağı',
    'Search for your street': 'Nowhere Sokak',
    Address: 'Bahariye Caddesi 7',
    'Tax number': '454 053 6920',
    Phone: '0216 345 00 00',
  });
  await expect(shown(page, 'No street found')).toBeVisible();
  await page
    .getByTestId('pin-map')
    .locator('canvas')
    .click({ position: { x: 60, y: 180 } });
  await page.getByRole('checkbox', { name: 'Meal card' }).click();
  await button(page, 'Add hours').click();
  await page.getByRole('checkbox', { name: 'Sun' }).click();
  await fillIn(page, { Closes: '01:30' });
  await choosePhoto(page, jpegFile(await plainImage().jpeg().toBuffer()));
  await expect(page.getByTestId('cafe-photo')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
  await button(page, 'Send application').click();
  await expect(shown(page, 'Pending review')).toBeVisible();

  const { cafeDraft } = (await me(server, user)).application;
  expect([cafeDraft.hours.sat, cafeDraft.hours.sun]).toEqual([[['08:00', '01:30']], undefined]);
  // The tap was south-west of the middle, where the user stands.
  expect([cafeDraft.lat < MODA.lat, cafeDraft.lon < MODA.lon]).toEqual([true, true]);

  const admin = await openAs(await server.addUser({ role: 'admin' }), '/app/profile');
  await admin.getByRole('button', { name: 'Review applications' }).click();
  await admin.getByRole('button', { name: 'Köz Ocağı' }).click();
  for (const fact of ['koz@example.com', '4540536920', '+90 216 345 00 00', 'Meal card']) {
    await expect(shown(admin, fact)).toBeVisible();
  }
  await expect(admin.getByTestId('cafe-pin')).toBeVisible();
  await expect(admin.getByTestId('cafe-photo').locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expectNoSeriousAxeFindings(admin);
  await button(admin, 'Approve').click();
  await button(dialog(admin), 'Approve').click();
  await expect(shown(admin, 'No applications are waiting')).toBeVisible();

  await expect(shown(page, 'Köz Ocağı is approved')).toBeVisible();
  await button(page, 'Purchase').click();
  await expect(tab(page, 'Scan')).toBeVisible();
  await expect(shown(page, 'Plan ends 9 Apr')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: 'Business panel' })).toBeVisible();
});

test('a rejection needs a reason, and the applicant applies again from a filled-in form', async ({
  server,
  openAs,
}) => {
  const user = await server.addUser();
  await server.call('POST', '/applications', { as: user, body: applicationBody() });
  await server.call('POST', '/applications', {
    as: await server.addUser(),
    body: applicationBody({ name: 'Twin' }),
  });
  const page = await openAs(user, '/app/business');
  const admin = await openAs(await server.addUser({ role: 'admin' }), '/app/review');
  await expect(card(admin, 'Köz Ocağı')).toContainText('Tax number already in use');
  await expectNoSeriousAxeFindings(admin);
  await button(card(admin, 'Köz Ocağı'), 'Reject').click();
  await button(dialog(admin), 'Reject').click();
  await expect(dialog(admin).getByRole('alert')).toHaveText('This is required');
  await fillIn(admin, { Reason: 'The tax number is another café’s' });
  await button(dialog(admin), 'Close').click();
  await button(admin, 'Keep editing').click();
  await button(dialog(admin), 'Reject').click();

  await expect(shown(page, 'rejected: The tax number is another café’s')).toBeVisible();
  await expect(page.getByLabel('Café name')).toHaveValue('Köz Ocağı');
  await fillIn(page, { 'Tax number': '17291716060' });
  await button(page, 'Apply again').click();
  await expect(shown(page, 'Pending review')).toBeVisible();
  expect((await me(server, user)).application.cafeDraft).toMatchObject({ ...MODA, phone: '+902163450000' });
});

test('a street that is found places the pin and starts the address', async ({ server, openAs }) => {
  await importMap(
    server.db,
    mapFile([
      street('Bahariye Caddesi', [
        [42, 22],
        [210, 245],
      ]),
    ]),
  );
  const page = await openAs(await server.addUser(), '/app/business', { at: null });
  await fillIn(page, { 'Search for your street': 'bahariye cad. no:7' });
  await page.getByRole('button', { name: 'Bahariye Caddesi' }).click();
  await expect(page.getByLabel('Address', { exact: true })).toHaveValue(/^Bahariye Caddesi/);
  await page.getByTestId('pin-map').scrollIntoViewIfNeeded();
  await expect(page.getByTestId('cafe-pin')).toBeInViewport();
});

test('errors stand beside their fields, and a file that is no photo or too large is refused', async ({
  server,
  openAs,
}, testInfo) => {
  const page = await openAs(await server.addUser(), '/app/business');
  await fillIn(page, { 'Café name': 'Köz', 'Tax number': '4540536921', Phone: '0216 345' });
  await button(page, 'Send application').click();
  await expect(page.getByRole('alert')).toHaveText([
    "Tap the map to place your café's pin",
    'This is required',
    /valid 10-digit tax number/,
    /Enter a phone number/,
    'Choose at least one way to pay',
  ]);
  await expectNoSeriousAxeFindings(page);

  const photoError = page.getByRole('group', { name: 'Photo' }).getByRole('alert');
  await choosePhoto(page, jpegFile(Buffer.from('A menu')));
  await expect(photoError).toHaveText('Choose a JPEG, PNG or WebP picture');
  const heavy = testInfo.outputPath('heavy.jpg');
  await writeFile(heavy, Buffer.alloc(MAX_PHOTO_BYTES + 1));
  await choosePhoto(page, heavy);
  await expect(photoError).toHaveText('Choose a photo of at most 15 MB');
  await expect(page.getByLabel('Café name')).toHaveValue('Köz');
});

test('a link to the review or the editor shows nothing of them to a customer or a guest', async ({
  server,
  openApp,
  openAs,
}) => {
  const customer = await openAs(await server.addUser(), '/app/review');
  await expect(shown(customer, 'Your account cannot do this')).toBeVisible();
  await expect(shown(await openApp('/app/offer-editor'), 'Sign in to continue')).toBeVisible();
});
