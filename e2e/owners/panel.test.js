import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { NOON } from '../../server/testing/testServer.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { button, card, claimOn, dialog, expect, fillIn, shown, tab, test } from './steps.js';

const PANEL = '/app/business';

const offersOf = async (server, { owner }) =>
  (await server.call('GET', '/panel/offers', { as: owner })).body.offers;

const BROWNIE = { Title: 'Brownie', 'Original price (₺)': '₺110', 'Deal price (₺)': '70,50 TL' };

test("an offer is typed, confirmed and published in Turkey's time, then paused, resumed and ended", async ({
  server,
  openAs,
}) => {
  const cafe = await server.addCafe();
  const page = await openAs(cafe.owner, PANEL);
  await expect(shown(page, 'No offers yet')).toBeVisible();
  await button(page, 'New offer').click();
  await fillIn(page, {
    ...BROWNIE,
    'Starts, time': '09:00',
    'Ends, date': '2027-03-12',
    'Ends, time': '18:30',
  });
  await page.getByRole('radio', { name: 'Dessert' }).click();
  await expectNoSeriousAxeFindings(page);
  await button(page, 'Publish').click();
  await expect(dialog(page)).toContainText('₺70.50₺110−36%');
  await button(dialog(page), 'Publish').click();

  const brownie = card(page, 'Brownie');
  await expect(brownie).toContainText('Live');
  expect(await offersOf(server, cafe)).toMatchObject([
    {
      category: 'dessert',
      dealPrice: 70_50,
      startsAt: '2027-03-10T06:00:00.000Z',
      endsAt: '2027-03-12T15:30:00.000Z',
    },
  ]);
  await expectNoSeriousAxeFindings(page);
  await button(brownie, 'Pause').click();
  await expect(brownie).toContainText('Paused');
  await button(brownie, 'Resume').click();
  await expect(brownie).toContainText('Live');
  await button(brownie, 'End').click();
  await button(dialog(page), 'End').click();
  await expect(brownie).toContainText('Ended');
});

test('a gift is saved as a draft and published from the list; another draft is deleted', async ({
  server,
  openAs,
}) => {
  const cafe = await server.addCafe();
  await server.addOffer(cafe, { status: 'draft' });
  const page = await openAs(cafe.owner, '/app/offer-editor');
  await page.getByRole('radio', { name: 'Gift' }).click();
  await fillIn(page, { Title: 'Turkish coffee', 'Gift text': 'Free lokum' });
  await button(page, 'Save draft').click();
  await button(card(page, 'Turkish coffee'), 'Publish').click();
  await button(dialog(page), 'Publish').click();
  await expect(card(page, 'Turkish coffee')).toContainText('Live');
  await button(card(page, 'Latte'), 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(card(page, 'Latte')).toBeHidden();
});

test('"Run again" copies an offer to the next day at the same hours', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  await server.addOffer(cafe, {
    startsAt: NOON - 4 * HOUR,
    endsAt: NOON - HOUR,
    usesClaimed: 20,
    usesRedeemed: 20,
  });
  const page = await openAs(cafe.owner, PANEL);
  await button(page, 'Run again').click();
  await button(page, 'Publish').click();
  await button(dialog(page), 'Publish').click();
  await expect(card(page, 'Latte')).toHaveText([
    /11 Mar 08:00 – 11 Mar 11:00.*Scheduled.*20 of 20 left/,
    /Ended/,
  ]);
});

test("an ambiguous price and the server's refusal stand beside their fields", async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe, { usesClaimed: 5 });
  const page = await openAs(cafe.owner, `/app/offer-editor?id=${offer.id}`);
  await fillIn(page, { 'Original price (₺)': '1.250', 'Total uses': '4' });
  await button(page, 'Save changes').click();
  await expect(page.getByRole('alert')).toHaveText([/could be read two ways/]);

  await fillIn(page, { 'Original price (₺)': '1.250,00' });
  await button(page, 'Save changes').click();
  await button(dialog(page), 'Save changes').click();
  await expect(page.getByRole('alert')).toHaveText(['This cannot be less than the uses already claimed']);
  await fillIn(page, { 'Total uses': '5' });
  await button(page, 'Save changes').click();
  await button(dialog(page), 'Save changes').click();
  await expect(card(page, 'Latte')).toContainText(/₺1,250.*Sold out/);
});

test('an offline publish keeps what was typed, and trying again makes one offer', async ({
  server,
  openAs,
}) => {
  const cafe = await server.addCafe();
  const page = await openAs(cafe.owner, PANEL);
  await button(page, 'New offer').click();
  await fillIn(page, BROWNIE);
  const publish = async () => {
    await button(page, 'Publish').click();
    await button(dialog(page), 'Publish').click();
  };
  await page.route('**/publish', (route) => route.abort(), { times: 1 });
  await publish();
  await expect(shown(page, "You're offline — try again")).toBeVisible();
  await expect(page.getByLabel('Deal price (₺)')).toHaveValue('70,50 TL');
  await publish();
  await expect(card(page, 'Brownie')).toContainText('Live');
  expect(await offersOf(server, cafe)).toHaveLength(1);
});

test('a first save whose reply is lost, tried again, leaves one draft', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const page = await openAs(cafe.owner, '/app/offer-editor');
  await fillIn(page, BROWNIE);
  await page.route('**/offers', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Save draft').click();
  await expect(shown(page, "You're offline — try again")).toBeVisible();
  await fillIn(page, { Title: 'Warm brownie' });
  await button(page, 'Save draft').click();
  await expect(card(page, 'Warm brownie')).toContainText('Draft');
  expect(await offersOf(server, cafe)).toHaveLength(1);
});

test('a title that is too long names the limit as it is typed', async ({ server, openAs }) => {
  const page = await openAs((await server.addCafe()).owner, '/app/offer-editor');
  await fillIn(page, { Title: 'x'.repeat(61) });
  await expect(page.getByRole('alert')).toHaveText('Use at most 60 characters. This has 61.');
  await fillIn(page, { Title: ` ${'x'.repeat(60)} ` });
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("leaving a changed form asks first, by the app's buttons or the browser's", async ({
  server,
  openAs,
}) => {
  const page = await openAs((await server.addCafe()).owner, PANEL);
  await button(page, 'New offer').click();
  await fillIn(page, { Title: 'Brow' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.evaluate('history.back()');
  await button(page, 'Keep editing').click();
  const question = page.waitForEvent('dialog');
  await page.evaluate('void setTimeout(() => location.reload())');
  expect((await question).type()).toBe('beforeunload');
  await (await question).dismiss();
  await expect(page.getByLabel('Title')).toHaveValue('Brow');
  await button(page, 'Back').click();
  await button(page, 'Discard changes').click();
  await expect(shown(page, 'No offers yet')).toBeVisible();
});

test("an owner changes the café's phone, payment options and hours", async ({ server, openAs }) => {
  const cafe = await server.addCafe({ hours: { mon: [['08:00', '24:00']], tue: [['08:00', '24:00']] } });
  const page = await openAs(cafe.owner, PANEL);
  await button(page, 'Edit café').click();
  await fillIn(page, { Phone: '+90 (532) 123 45 67', Opens: '07:30' });
  await page.getByRole('checkbox', { name: 'Cash' }).click();
  await expectNoSeriousAxeFindings(page);
  await button(page, 'Save changes').click();
  await expect(button(page, 'New offer')).toBeVisible();
  expect((await server.call('GET', '/me', { as: cafe.owner })).body.cafe).toMatchObject({
    phone: '+905321234567',
    paymentOptions: ['bank_card'],
    hours: { mon: [['07:30', '00:00']], tue: [['07:30', '00:00']] },
  });
});

for (const colorScheme of ['light', 'dark']) {
  test(`Reports show four figures, 30 days and the same as text (${colorScheme})`, async ({
    server,
    openAs,
  }) => {
    const cafe = await server.addCafe();
    const offer = await server.addOffer(cafe);
    await claimOn(server, offer);
    server.clock.advance(DAY + MINUTE);
    const { value } = await claimOn(server, offer);
    await claimOn(server, offer);
    await server.call('POST', '/codes/redeem', { as: cafe.owner, body: { value } });

    const page = await openAs(cafe.owner, PANEL, { colorScheme });
    await tab(page, 'Reports').click();
    const latte = card(page, 'Latte');
    await expect(latte.getByTestId(/^figure-/)).toHaveText([
      '3Claimed',
      '1Redeemed',
      '1Expired',
      '33%Redemption rate',
    ]);
    await expect(latte.getByRole('img')).toHaveAccessibleName(
      'Last 30 days: 3 claimed, 1 redeemed, 2 on the best day',
    );
    await expect(latte.getByTestId('chart-day')).toHaveCount(30);
    await expectNoSeriousAxeFindings(page);
    await button(page, 'Day by day').click();
    await expect(dialog(page)).toContainText(
      '11 Mar2 claimed · 1 redeemed10 Mar1 claimed · 0 redeemed9 Mar0 claimed',
    );
    await expectNoSeriousAxeFindings(page);
  });
}

test('an offer with no codes says so in place of an empty chart', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  await server.addOffer(cafe);
  const page = await openAs(cafe.owner, `${PANEL}/reports`);
  await expect(card(page, 'Latte')).toContainText('No codes were taken in the last 30 days.');
});

test('in Turkish, prices and problems are Turkish too', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe, { dealPrice: 85_50 });
  const page = await openAs(cafe.owner, `/app/offer-editor?id=${offer.id}`, { locale: 'tr-TR' });
  await expect(page.getByLabel('İndirimli fiyat (₺)')).toHaveValue('85,50');
  await fillIn(page, { 'Normal fiyat (₺)': '80' });
  await button(page, 'Değişiklikleri kaydet').click();
  await expect(page.getByRole('alert')).toHaveText(['İndirimli fiyat normal fiyattan düşük olmalı']);
});
