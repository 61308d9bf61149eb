import { applicationBody } from '../../server/testing/owners.js';
import { CRAMPED, expectNothingCutOff, LONG_NAME, LONG_TITLE } from '../customers/cramped.js';
import { button, card, claimOn, expect, fillIn, tab, test } from './steps.js';

test("with little room and long names, the Panel's screens fit", async ({ server, openAs }) => {
  const cafe = await server.addCafe({ name: LONG_NAME });
  const code = await claimOn(server, await server.addOffer(cafe, { title: LONG_TITLE }));
  const page = await openAs(cafe.owner, '/app/business', CRAMPED);
  await expect(card(page, LONG_TITLE)).toBeInViewport();
  await expectNothingCutOff(page);

  await tab(page, 'Raporlar').click();
  await expect(button(page, 'Günlük döküm')).toBeVisible();
  await expectNothingCutOff(page);

  await tab(page, 'Kod okut').click();
  await fillIn(page, { 'Müşterinin kodu': code.value });
  await button(page, 'Kodu kontrol et').click();
  await expect(button(page, 'Kodu kullan')).toBeInViewport({ ratio: 1 });
  await expectNothingCutOff(page);

  await page.goto('/app/offer-editor');
  await expect(button(page, 'Yayınla')).toBeInViewport({ ratio: 1 });
  await expectNothingCutOff(page);
});

test('with little room and long names, the paywall and the review fit', async ({ server, openAs }) => {
  const { owner } = await server.addCafe({ name: LONG_NAME, planExpiresAt: null });
  const paywall = await openAs(owner, '/app/business', CRAMPED);
  await expect(button(paywall, 'Geri yükle')).toBeVisible();
  await expectNothingCutOff(paywall);

  await server.call('POST', '/applications', {
    as: await server.addUser(),
    body: applicationBody({ name: LONG_NAME }),
  });
  const review = await openAs(await server.addUser({ role: 'admin' }), '/app/review', CRAMPED);
  await button(card(review, LONG_NAME), 'Reddet').click();
  await expect(review.getByLabel('Gerekçe')).toBeInViewport();
  await expectNothingCutOff(review);
});
