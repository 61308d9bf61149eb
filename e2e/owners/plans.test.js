import { MINUTE } from '../../rules/time.js';
import { addPlanDays } from '../../server/subscriptions/plans.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { button, card, claimOn, dialog, expect, shown, tab, test, typeCode } from './steps.js';

const subscriptionOf = async (server, as) => (await server.call('GET', '/me', { as })).body.subscription;

test.describe('with local billing', () => {
  test.use({ serverOptions: { env: { BILLING: 'local' } } });

  test('acceptance check 11: lapsed subscription', async ({ server, openApp, openAs }) => {
    const cafe = await server.addCafe({ planExpiresAt: server.clock.now() + 20 * MINUTE });
    const code = await claimOn(server, await server.addOffer(cafe));
    await server.addOffer(await server.addCafe({ name: 'Next door', lat: 40.9872 }), { title: 'Brownie' });
    const owner = await openAs(cafe.owner, '/app/business');
    await expect(shown(owner, 'Plan ends 10 Mar 12:20')).toBeVisible();
    const customer = await openApp('/');
    await expect(customer.getByTestId('offer-row')).toHaveText([/Latte/, /Brownie/]);

    server.clock.advance(20 * MINUTE);
    await customer.reload();
    await expect(customer.getByTestId('offer-row')).toHaveText([/Brownie/]);
    await expect(owner.getByRole('heading', { name: 'Panel locked' })).toBeVisible();
    await expectNoSeriousAxeFindings(owner);
    await tab(owner, 'Reports').click();
    await expect(owner.getByRole('heading', { name: 'Panel locked' })).toBeVisible();

    await tab(owner, 'Scan').click();
    await typeCode(owner, code.value);
    await button(owner, 'Redeem').click();
    await expect(dialog(owner).getByRole('alert')).toContainText('Redeemed');
    await button(owner, 'Next customer').click();

    await tab(owner, 'Offers').click();
    await button(owner, 'Purchase').click();
    await expect(card(owner, 'Latte')).toContainText('Paused');
    await button(owner, 'Resume').click();
    await expect(card(owner, 'Latte')).toContainText('Live');
  });

  test('an unreachable store, a cancelled purchase and an empty restore leave the paywall', async ({
    server,
    openAs,
  }) => {
    const { owner } = await server.addCafe({ planExpiresAt: null });
    const page = await openAs(owner, '/app/business');
    await expect(shown(page, '₺499')).toBeVisible();
    await expectNoSeriousAxeFindings(page);

    await page.getByRole('radio', { name: 'Unreachable' }).click();
    await button(page, 'Purchase').click();
    await expect(shown(page, 'The store cannot be reached — try again')).toBeVisible();
    await page.getByRole('radio', { name: 'Cancelled' }).click();
    await button(page, 'Purchase').click();
    await expect(shown(page, 'The store cannot be reached')).toBeHidden();
    await button(page, 'Restore').click();
    await expect(shown(page, 'no active plan to restore')).toBeVisible();
    expect(await subscriptionOf(server, owner)).toBeNull();
  });
});

test.describe('without billing', () => {
  test.use({ serverOptions: { env: { SUPPORT_EMAIL: 'plans@example.com' } } });

  test('the paywall says how to get a plan, and a granted one opens the Panel', async ({
    server,
    openAs,
  }) => {
    const { owner } = await server.addCafe({ planExpiresAt: null });
    const page = await openAs(owner, '/app/business');
    await expect(shown(page, 'Write to plans@example.com')).toBeVisible();
    await expect(button(page, 'Purchase')).toBeHidden();
    await addPlanDays(server.db, owner.id, 10, server.clock.now());
    await expect(shown(page, 'Plan ends 20 Mar')).toBeVisible();
  });
});
