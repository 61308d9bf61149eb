import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PROBLEMS } from './problems.js';
import { priceAsTyped, typedCount, typedPrice } from './typedNumbers.js';

const SEEDED = { seed: 5, numRuns: 500 };
const anyKurus = fc.integer({ min: 1, max: 100_000_00 });

function read(text) {
  const { data, error } = typedPrice.safeParse(text);
  return error ? error.issues[0].message : data;
}

test('prices are read as people type them', () => {
  for (const [text, kurus] of [
    ['85', 85_00],
    ['85,50', 85_50],
    ['85.50', 85_50],
    ['85,5', 85_50],
    ['₺85', 85_00],
    ['85 TL', 85_00],
    [' 85tl ', 85_00],
    ['85\u00a0₺', 85_00],
    ['1.250,00', 1250_00],
    ['1,250.00', 1250_00],
    ['1 250', 1250_00],
    ['19.99', 19_99],
    ['0,05', 5],
  ]) {
    assert.equal(read(text), kurus, text);
  }
});

test('a price that could be read two ways gets a message, never a guess', () => {
  for (const text of ['1.250', '1,250', '₺85.500', '999,999 TL']) {
    assert.equal(read(text), PROBLEMS.priceAmbiguous, text);
  }
});

test('what is not a price is refused', () => {
  for (const text of [
    '',
    'TL',
    '-85',
    '85 50',
    '8,5,0',
    '1.250.00',
    '12.50,00',
    '0,505',
    '1e3',
    '$85',
    '8 TL 5',
  ]) {
    assert.equal(read(text), PROBLEMS.priceUnreadable, text);
  }
});

test('any price with its kuruş is read exactly, as Turkish or English writes it', () => {
  const dress = fc.constantFrom('%', '₺%', '₺ %', '% TL', '%tl', ' % ₺');
  fc.assert(
    fc.property(
      anyKurus,
      fc.constantFrom('tr-TR', 'en-GB'),
      fc.boolean(),
      dress,
      (kurus, locale, useGrouping, pattern) => {
        const amount = (kurus / 100).toLocaleString(locale, { minimumFractionDigits: 2, useGrouping });
        assert.equal(read(pattern.replace('%', amount)), kurus);
      },
    ),
    SEEDED,
  );
});

test('the text that the editor starts with reads back as the same price', () => {
  fc.assert(
    fc.property(
      fc.oneof(
        anyKurus,
        anyKurus.map((lira) => lira * 100),
      ),
      fc.constantFrom('tr', 'en'),
      (kurus, language) => {
        assert.equal(read(priceAsTyped(kurus, language)), kurus);
      },
    ),
    SEEDED,
  );
});

test('a count may have thousands marks, and no fraction', () => {
  const counts = [' 20 ', '1.000', '10,000', '1,5', '', 'ten'].map((text) => typedCount.parse(text));
  assert.deepEqual(counts, [20, 1000, 10_000, NaN, NaN, NaN]);
});
