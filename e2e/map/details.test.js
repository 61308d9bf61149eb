import { offsetPoint } from '../../rules/geo.js';
import { MODA } from '../../server/testing/seeds.js';
import { expectNoSeriousAxeFindings } from '../support/accessibility.js';
import { expect, test } from '../support/test.js';

const EVERY_DAY = (spans) =>
  Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'].map((day) => [day, spans]));

test('a link opens Offer detail from cold, and its café page from there', async ({ server, openApp }) => {
  const cafe = await server.addCafe({
    ...offsetPoint(MODA, { north: 400 }),
    hours: EVERY_DAY([['08:00', '22:00']]),
  });
  const offer = await server.addOffer(cafe, { title: 'Latte, any size', totalUses: 12 });
  const page = await openApp(`/deal/${offer.id}`);

  await expect(page.getByRole('heading', { name: 'Latte, any size' })).toBeVisible();
  for (const text of ['₺85', '₺130', 'Save ₺45', '7 min', 'Open until 22:00', 'Bank card', 'ends 13 Mar']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  await expectNoSeriousAxeFindings(page);

  await page.getByRole('button', { name: 'Martı Kahve, café page' }).click();
  await expect(page.getByText('7 min walk')).toBeVisible();
  await expectNoSeriousAxeFindings(page);
});
