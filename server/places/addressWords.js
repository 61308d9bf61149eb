import { searchWords } from '../../rules/search.js';

// The ways to write each kind of street, as search words.
const STREET_KINDS = [
  ['caddesi', 'cadde', 'cad', 'cd'],
  ['sokagi', 'sokak', 'sok', 'sk'],
  ['bulvari', 'bulvar', 'bulv', 'blv'],
  ['cikmazi', 'cikmaz', 'ck'],
];
const QUARTER = ['mahallesi', 'mahalle', 'mah', 'mh'];

const SPELLINGS = new Map([...STREET_KINDS, QUARTER].flatMap((ways) => ways.map((word) => [word, ways])));

// "No: 12", "No:7/A", "Kat 3", once they are search words.
const DOOR_NUMBER = /(^| )(no|numara|kat|daire) ?\d\w*( (\d+|[a-z])\b)*/g;

const isStreetKind = (word) => SPELLINGS.has(word) && !QUARTER.includes(word);
const isBareNumber = (word) => /^(\d\w*|[a-z])$/.test(word);

/** Whether the word says only what kind of place this is, as "Caddesi" does. */
export const isKindWord = (word) => SPELLINGS.has(word);

/** The same text for every spelling of a name: "Moda Cd." and "MODA CADDESİ". */
export const nameKey = (words) => words.map((word) => SPELLINGS.get(word)?.[0] ?? word).join(' ');

/** The words by which a name is found: its own, and their other spellings. */
export const findableWords = (name) => searchWords(name).flatMap((word) => SPELLINGS.get(word) ?? word);

/** What typed text may mean, as lists of words. The first reading that finds something is the one meant. */
export function readingsOf(text) {
  const words = searchWords(searchWords(text).join(' ').replace(DOOR_NUMBER, ''));
  const withoutNumbersAfter = (end) => words.filter((word, index) => index <= end || !isBareNumber(word));

  const kindAt = words.findLastIndex(isStreetKind);
  // Without "Sokak" or the like after a name, a last number may be part of the name.
  if (kindAt <= 0) return [words, withoutNumbersAfter(words.findLastIndex((word) => !isBareNumber(word)))];

  // A full address also names a quarter, an avenue or a city that the map may not know the street by.
  const nameAt = words.slice(0, kindAt - 1).findLastIndex(isKindWord) + 1;
  return [withoutNumbersAfter(kindAt), words.slice(nameAt, kindAt + 1)];
}
