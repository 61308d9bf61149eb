import { distanceMetres } from '../../rules/geo.js';
import { beginsWords, searchWords } from '../../rules/search.js';
import { findableWords, isKindWord, nameKey, readingsOf } from './addressWords.js';
import { groupNamesakes } from './namedPlaces.js';

export const MAX_PLACES = 10;

// Words are filed under their first one, two and three letters.
const PREFIX_LENGTH = 3;

const ownKey = (words) => words.filter((word) => !isKindWord(word)).join(' ');

/** Places with one name and the same districts share an entry: a country has few names for many streets. */
function toEntry(places) {
  const [{ name, districts }] = places;
  const words = searchWords(name);
  const nameWords = findableWords(name);
  return {
    places,
    key: nameKey(words),
    ownKey: ownKey(words),
    nameWords,
    allWords: [...nameWords, ...districts.flatMap(findableWords)],
  };
}

function fileByPrefix(entries) {
  const shelves = new Map();
  for (const entry of entries) {
    for (const word of entry.allWords) {
      for (let length = 1; length <= PREFIX_LENGTH; length += 1) {
        const prefix = word.slice(0, length);
        if (!shelves.has(prefix)) shelves.set(prefix, []);
        if (shelves.get(prefix).at(-1) !== entry) shelves.get(prefix).push(entry);
      }
    }
  }
  return shelves;
}

/** Returns `rank(entry)`: 0 for the best kind of match, and null for none. */
function rankerFor(typed) {
  const typedKey = nameKey(typed);
  const typedOwnKey = ownKey(typed);
  return (entry) => {
    if (!beginsWords(typed, entry.allWords)) return null;
    if (entry.key === typedKey) return 0;
    if (entry.ownKey === typedOwnKey) return 1;
    if (beginsWords(typed, entry.nameWords)) return entry.key.startsWith(typed[0]) ? 2 : 3;
    // A district's name narrows a search for a street, but alone it does not list all of its streets.
    if (!typed.some((word) => !isKindWord(word) && beginsWords([word], entry.nameWords))) return null;
    return ` ${typedKey} `.includes(` ${entry.key} `) ? 4 : 5;
  };
}

const compareMatches = (a, b) => a.rank - b.rank || a.remoteness - b.remoteness;

function bestMatches(candidates, typed, near) {
  const rankOf = rankerFor(typed);
  const best = [];
  for (const entry of candidates) {
    const rank = rankOf(entry);
    if (rank == null) continue;
    for (const place of entry.places) {
      const match = { place, rank, remoteness: near ? distanceMetres(near, place) : -place.size };
      if (best.length === MAX_PLACES && compareMatches(match, best.at(-1)) >= 0) continue;
      best.push(match);
      best.sort(compareMatches).splice(MAX_PLACES);
    }
  }
  return best.map((match) => match.place);
}

function toResult(place) {
  const { name, districts, lat, lon, bounds } = place;
  const label = [name, place.streetBeside?.(place), ...districts].filter(Boolean).join(', ');
  return { label, lat, lon, ...(bounds && { bounds }) };
}

/**
 * Returns `search({ q, near })` over `namedPlaces`. The closest match of the name comes first;
 * among equals the nearest does, or without `near` the largest.
 */
export function createGeocoder(places) {
  const shelves = fileByPrefix(groupNamesakes(places).map(toEntry));
  const shelfFor = (word) => shelves.get(word.slice(0, PREFIX_LENGTH)) ?? [];

  return function search({ q, near }) {
    for (const typed of readingsOf(q).filter((words) => words.length > 0)) {
      const [candidates] = typed.map(shelfFor).sort((a, b) => a.length - b.length);
      const found = bestMatches(candidates, typed, near);
      if (found.length > 0) return found.map(toResult);
    }
    return [];
  };
}
