import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { discountPercent, formatMoney } from './money.js';
import { holds } from './testing/properties.js';

const prices = fc.oneof(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 1, max: 2_000_000_000 }));

test('money follows the language', () => {
  assert.deepEqual(
    [formatMoney(8500), formatMoney(8505), formatMoney(125_050, 'tr')],
    ['₺85', '₺85.05', '₺1.250,50'],
  );
});

test('any price reads as the language writes that number', () => {
  holds(prices, fc.constantFrom('en', 'tr'), (kurus, language) => {
    const minimumFractionDigits = kurus % 100 === 0 ? 0 : 2;
    assert.equal(
      formatMoney(kurus, language),
      `₺${(kurus / 100).toLocaleString(language, { minimumFractionDigits })}`,
    );
  });
});

test('a discount is the nearest whole percent from 1 to 99', () => {
  holds(prices, prices, (dealPrice, saving) => {
    const originalPrice = dealPrice + saving;
    const error = (percent) => Math.abs(percent * originalPrice - saving * 100);
    const percent = discountPercent({ originalPrice, dealPrice });
    const allowed = Array.from({ length: 99 }, (_, index) => index + 1);
    assert.ok(allowed.includes(percent));
    assert.equal(error(percent), Math.min(...allowed.map(error)));
  });
});
