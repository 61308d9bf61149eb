import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, HOUR, toIso } from '../time.js';
import { taxNumberField } from './application.js';
import { cafeSchema, hoursSchema, phoneField } from './cafe.js';
import { emailField, lineOfText, timeField } from './fields.js';
import { offerSchema } from './offer.js';
import {
  blankOffer,
  fromWallClock,
  nextRunOf,
  offerFormSchema,
  toOfferForm,
  toWallClock,
} from './offerForm.js';
import { PROBLEMS } from './problems.js';

const SEEDED = { seed: 5, numRuns: 300 };
const NOW = Date.parse('2027-03-10T09:00:00Z');

const LATTE = {
  title: 'Latte',
  category: 'coffee',
  type: 'discount',
  originalPrice: 130_00,
  dealPrice: 85_50,
  giftText: null,
  totalUses: 20,
  perUserLimit: 1,
  startsAt: toIso(NOW),
  endsAt: toIso(NOW + HOUR),
};

const problemsOf = (schema, value) =>
  Object.fromEntries(
    (schema.safeParse(value).error?.issues ?? []).map(({ path, message }) => [path.join('.'), message]),
  );

const digits = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });

test('a line of text is tidied, keeps its Turkish letters, and refuses what cannot be stored', () => {
  assert.equal(lineOfText(20).parse('  C\u0327ay \r\n  Ocağı '), 'Çay Ocağı');
  assert.deepEqual(problemsOf(lineOfText(5), ' \t'), { '': PROBLEMS.required });
  assert.deepEqual(problemsOf(lineOfText(5), 'Kahveci'), { '': PROBLEMS.tooLong });
  for (const text of ['a\0b', 'a\ud800']) {
    assert.deepEqual(problemsOf(lineOfText(5), text), { '': PROBLEMS.controlCharacters });
  }
});

test('an e-mail address ignores case, spaces and the Turkish capital İ', () => {
  assert.equal(emailField.parse(' İpek@Example.COM '), 'ipek@example.com');
  assert.deepEqual(problemsOf(emailField, 'ipek@'), { '': PROBLEMS.email });
});

test('a time needs its zone, and a year that can be written back', () => {
  assert.equal(timeField.parse('2027-03-10T12:00:00+03:00'), NOW);
  for (const text of ['2027-03-10T12:00:00', '9999-12-31T23:59:59-05:00', '0000-01-01T00:00:00+03:00']) {
    assert.deepEqual(problemsOf(timeField, text), { '': PROBLEMS.time }, text);
  }
});

test('phone numbers are read as people write them', () => {
  assert.equal(phoneField.parse('0216 345 00 00'), '+902163450000');
  assert.equal(phoneField.parse('+90 (532) 123 45 67'), '+905321234567');
  for (const text of ['', '345', 'call 0216 345 00 00', '0216 345 00 0', '0216 345 00 000', '1'.repeat(50)]) {
    assert.deepEqual(problemsOf(phoneField, text), { '': PROBLEMS.phone }, text);
  }
});

test('every way of writing one Turkish number gives the same number', () => {
  const prefix = fc.constantFrom('', '0', '+90', '+90 ', '0090 ', '90');
  const area = fc.constantFrom('212', '216', '312', '532', '555', '850');
  const gap = fc.constantFrom('', ' ', '-', '.', '\u00a0');
  fc.assert(
    fc.property(prefix, area, digits(7), gap, fc.boolean(), (start, code, rest, space, bracketed) => {
      const parts = [bracketed ? `(${code})` : code, rest.slice(0, 3), rest.slice(3, 5), rest.slice(5)];
      assert.equal(phoneField.parse(` ${start}${parts.join(space)} `), `+90${code}${rest}`);
    }),
    SEEDED,
  );
});

test('a tax number is a valid VKN or TCKN, however it is spaced', () => {
  assert.equal(taxNumberField.parse('454 053 6920'), '4540536920');
  assert.equal(taxNumberField.parse('17291716060'), '17291716060');
  for (const text of ['', '4540536921', '17291716050', '07291716092', '454053692', '454053692O']) {
    assert.deepEqual(problemsOf(taxNumberField, text), { '': PROBLEMS.taxNumber }, text);
  }
});

test('any nine digits make a VKN with exactly one last digit', () => {
  fc.assert(
    fc.property(digits(9), (front) => {
      assert.equal(
        [...'0123456789'].filter((last) => taxNumberField.safeParse(front + last).success).length,
        1,
      );
    }),
    SEEDED,
  );
});

test('hours take known days and clock times only', () => {
  assert.ok(hoursSchema.safeParse({ mon: [['08:00', '24:00']], sat: [['20:00', '02:00']] }).success);
  assert.deepEqual(problemsOf(hoursSchema, { mon: [['8', '22:00']] }), { 'mon.0.0': PROBLEMS.clockTime });
  assert.ok(!hoursSchema.safeParse({ monday: [['08:00', '22:00']] }).success);
});

test("a café's payment options come out once each, and its photo is one of ours", () => {
  const cafe = {
    name: 'Martı',
    address: 'Moda',
    lat: 41,
    lon: 29,
    phone: '0216 345 00 00',
    paymentOptions: ['cash', 'bank_card', 'cash'],
  };
  assert.deepEqual(cafeSchema.parse(cafe).paymentOptions, ['bank_card', 'cash']);
  assert.deepEqual(problemsOf(cafeSchema, { ...cafe, paymentOptions: [] }), {
    paymentOptions: PROBLEMS.paymentOptions,
  });
  assert.ok(problemsOf(cafeSchema, { ...cafe, photoUrl: 'https://example.com/photos/a' }).photoUrl);
});

test('an offer passes exactly when its prices, uses and dates keep the rules', () => {
  const around = (...edges) => fc.constantFrom(...edges.flatMap((edge) => [edge - 1, edge, edge + 1]));
  const numbers = fc.record({
    originalPrice: around(1, 130_00),
    dealPrice: around(1, 130_00),
    totalUses: around(1, 10_000),
    perUserLimit: around(1, 10),
    length: around(0, HOUR),
  });
  fc.assert(
    fc.property(numbers, ({ length, ...fields }) => {
      const { originalPrice, dealPrice, totalUses, perUserLimit } = fields;
      const isValid =
        dealPrice > 0 &&
        dealPrice < originalPrice &&
        totalUses >= 1 &&
        totalUses <= 10_000 &&
        perUserLimit >= 1 &&
        perUserLimit <= 10 &&
        length > 0;
      assert.equal(
        offerSchema.safeParse({ ...LATTE, ...fields, endsAt: toIso(NOW + length) }).success,
        isValid,
      );
    }),
    SEEDED,
  );
});

test('a gift needs its text, and drops a deal price', () => {
  assert.deepEqual(problemsOf(offerSchema, { ...LATTE, type: 'gift' }), { giftText: PROBLEMS.required });
  assert.equal(offerSchema.parse({ ...LATTE, type: 'gift', giftText: 'Free lokum' }).dealPrice, null);
});

test('an offer that is opened in the editor and saved is unchanged', () => {
  const gift = { ...LATTE, type: 'gift', dealPrice: null, giftText: 'Free lokum' };
  for (const offer of [LATTE, gift, { ...gift, originalPrice: null }]) {
    assert.deepEqual(offerFormSchema(() => NOW).parse(toOfferForm(offer, 'tr')), offerSchema.parse(offer));
  }
});

test("the editor's problems each name their field, and a hidden field has none", () => {
  const schema = offerFormSchema(() => NOW);
  const blank = toOfferForm(blankOffer(NOW), 'en');
  assert.deepEqual(
    problemsOf(schema, { ...blank, originalPrice: '1.250', dealPrice: '0', totalUses: 'many', endsAt: NOW }),
    {
      title: PROBLEMS.required,
      originalPrice: PROBLEMS.priceAmbiguous,
      dealPrice: PROBLEMS.price,
      totalUses: PROBLEMS.totalUses,
      endsAt: PROBLEMS.endsInPast,
    },
  );
  assert.deepEqual(problemsOf(schema, { ...blank, title: 'Tea', type: 'gift', dealPrice: 'junk' }), {
    giftText: PROBLEMS.required,
  });
});

test("the pickers hold Turkey's wall clock, and give nothing while half filled", () => {
  const lateInLondon = Date.parse('2027-07-01T22:30:00Z');
  assert.deepEqual(toWallClock(lateInLondon), { date: '2027-07-02', time: '01:30' });
  assert.equal(fromWallClock({ date: '2027-07-02', time: '01:30' }), lateInLondon);
  assert.equal(fromWallClock({ date: '2027-07-02', time: '' }), null);
  assert.equal(fromWallClock({ date: '', time: '01:30' }), null);
});

test('running again keeps the hours, and takes the first later day that has not ended', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40 * 24, max: 3 * 24 }), (hours) => {
      const offer = { startsAt: NOW + (hours - 3) * HOUR, endsAt: NOW + hours * HOUR };
      const next = nextRunOf(offer, NOW);
      const days = (next.startsAt - offer.startsAt) / DAY;
      assert.ok(Number.isInteger(days) && days >= 1);
      assert.equal(next.endsAt - next.startsAt, 3 * HOUR);
      assert.ok(next.endsAt > NOW && (days === 1 || next.endsAt - DAY <= NOW));
    }),
    SEEDED,
  );
});
