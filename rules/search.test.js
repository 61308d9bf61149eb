import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { beginsWords, searchWords } from './search.js';
import { holds } from './testing/properties.js';

/** The ways that keyboards give each letter. */
const SPELLINGS = {
  i: 'iıIİî',
  s: 'sşSŞ',
  g: 'gğGĞ',
  c: 'cçCÇ',
  o: 'oöOÖ',
  u: 'uüUÜû',
  a: 'aâA',
  k: 'kK',
  7: '7',
};

const letters = fc.constantFrom(
  ...Object.entries(SPELLINGS).flatMap(([plain, ways]) => [...ways].map((typed) => ({ plain, typed }))),
);
const phrases = fc.array(fc.array(letters, { minLength: 1, maxLength: 6 }), { maxLength: 4 });
const spell = (phrase, way) => phrase.map((word) => word.map((letter) => letter[way]).join(''));

test('case, accents, the four i letters and what stands between words make no difference', () => {
  const gaps = fc.constantFrom(' ', '  ', '. ', '-', '\u00a0', '\r\n', ' ☕ ');
  holds(phrases, gaps, fc.constantFrom('NFC', 'NFD'), (phrase, gap, form) => {
    const text = (gap + spell(phrase, 'typed').join(gap)).normalize(form);
    assert.deepEqual(searchWords(text), spell(phrase, 'plain'));
  });
});

test('any text is found by its own words', () => {
  holds(fc.string({ unit: 'grapheme' }), (text) => {
    const words = searchWords(text);
    assert.deepEqual(searchWords(words.join(' ')), words);
  });
});

test('beginnings of words match in any order, and their middles do not', () => {
  holds(phrases, fc.integer({ min: 1, max: 6 }), (phrase, length) => {
    const words = spell(phrase, 'plain');
    const typed = words.map((word) => word.slice(0, length)).reverse();
    assert.ok(beginsWords(typed, words));
    assert.ok(!beginsWords([...typed, 'z'], words));
    assert.equal(
      beginsWords(
        typed,
        words.map((word) => `z${word}`),
      ),
      typed.length === 0,
    );
  });
});
