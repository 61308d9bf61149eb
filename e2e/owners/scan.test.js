import { MINUTE } from '../../rules/time.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { button, card, claimOn, dialog, expect, getCode, shown, tab, test, typeCode } from './steps.js';

const SCAN = '/app/business/scan';

test('acceptance check 6: redeem', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe);
  const customer = await openAs(await server.addUser(), `/deal/${offer.id}`);
  const value = await getCode(customer);

  const owner = await openAs(cafe.owner, '/app/profile');
  await owner.getByRole('button', { name: 'Business panel' }).click();
  await tab(owner, 'Scan').click();
  await typeCode(owner, `${value.slice(0, 3)} - ${value.slice(3)}`.toLowerCase());
  await expect(dialog(owner)).toContainText('Latte');
  await expect(dialog(owner)).toContainText('Charge ₺85');
  await button(owner, 'Redeem').click();
  await expect(dialog(owner).getByRole('alert')).toContainText('Redeemed');
  await expectNoSeriousAxeFindings(owner);

  await expect(customer.getByText('Redeemed', { exact: true })).toBeVisible();
  await button(owner, 'Next customer').click();
  await expect(owner.getByLabel("Customer's code")).toHaveValue('');
  await tab(owner, 'Reports').click();
  await expect(card(owner, 'Latte').getByTestId('figure-redeemed')).toHaveText('1Redeemed');
});

test('acceptance check 7: second scan', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe);
  const value = await getCode(await openAs(await server.addUser(), `/deal/${offer.id}`));
  const owner = await openAs(cafe.owner, SCAN);
  await typeCode(owner, value);
  await button(owner, 'Redeem').click();
  await button(owner, 'Next customer').click();

  await typeCode(owner, value);
  await expect(dialog(owner).getByRole('alert')).toContainText(/Already usedRedeemed 10 Mar 12:0\d/);
  await expect(button(owner, 'Redeem')).toBeHidden();
  await expectNoSeriousAxeFindings(owner);
});

test('with the camera denied, typed codes get their reasons', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const stale = await claimOn(server, await server.addOffer(cafe));
  server.clock.advance(31 * MINUTE);
  const foreign = await claimOn(server, await server.addOffer(await server.addCafe()));
  const owner = await openAs(cafe.owner, SCAN);
  await expect(shown(owner, 'The camera is off, so type the code.')).toBeVisible();
  await expectNoSeriousAxeFindings(owner);

  for (const [value, reason, wayOn] of [
    [stale.value, /Expired.*can get a new one/, 'Next customer'],
    [foreign.value, /Other café's code.*works only at/, 'Next customer'],
    ['ZZZZZZ', /Not found.*Check each character/, 'Try again'],
  ]) {
    await typeCode(owner, value);
    await expect(dialog(owner).getByRole('alert')).toContainText(reason);
    await button(owner, wayOn).click();
  }
  await expect(owner.getByLabel("Customer's code")).toHaveValue('ZZZZZZ');
});

test('a redeem whose reply is lost says offline, and its retry says when the code was used', async ({
  server,
  openAs,
}) => {
  const cafe = await server.addCafe();
  const code = await claimOn(server, await server.addOffer(cafe));
  const owner = await openAs(cafe.owner, SCAN);
  await typeCode(owner, code.value);
  await owner.route('**/codes/redeem', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(owner, 'Redeem').click();
  await expect(dialog(owner)).toContainText("You're offline — try again");
  await button(owner, 'Redeem').click();
  await expect(dialog(owner).getByRole('alert')).toContainText(/Already used.*just now/);
});

test('the till shows the terms that a code was claimed with', async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe, { type: 'gift', giftText: 'Free lokum', dealPrice: null });
  const code = await claimOn(server, offer);
  await server.call('PATCH', `/offers/${offer.id}`, { as: cafe.owner, body: { giftText: 'Free water' } });
  const owner = await openAs(cafe.owner, SCAN);
  await typeCode(owner, code.value);
  await expect(dialog(owner)).toContainText('Free lokum');
});
