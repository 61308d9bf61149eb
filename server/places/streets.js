import { boxCentre, distanceMetres, offsetPoint } from '../../rules/geo.js';
import { searchWords } from '../../rules/search.js';
import { groupBy } from '../groupBy.js';
import { nameKey } from './addressWords.js';
import { boxAround, indexBoxes, joinBoxes, partsOf, toPoint, toPosition } from './geometry.js';

// Map data cuts a street at each junction, and leaves gaps at squares and where cars may not go.
const MAX_GAP_METRES = 800;
// The next district may have a street of the same name, so across a border the pieces must meet.
const MAX_GAP_AT_BORDER_METRES = 60;

const widen = ([west, south, east, north], metres) => [
  ...toPosition(offsetPoint({ lat: south, lon: west }, { north: -metres, east: -metres })),
  ...toPosition(offsetPoint({ lat: north, lon: east }, { north: metres, east: metres })),
];

/** Sorts pieces of one name into streets: lists of pieces that lead on from each other. */
function joinPieces(pieces, districtsAt) {
  if (pieces.length === 1) return [pieces];
  const districts = pieces.map(({ line }) => districtsAt(middleOf(line))[0]);
  const index = indexBoxes(pieces.map(({ box }) => box));

  const unjoined = new Set(pieces.keys());
  const streets = [];
  for (const first of unjoined) {
    unjoined.delete(first);
    const members = [first];
    for (const member of members) {
      const within = (metres) => index.search(...widen(pieces[member].box, metres), (at) => unjoined.has(at));
      const inDistrict = within(MAX_GAP_METRES).filter((other) => districts[other] === districts[member]);
      for (const other of [...inDistrict, ...within(MAX_GAP_AT_BORDER_METRES)]) {
        if (unjoined.delete(other)) members.push(other);
      }
    }
    streets.push(members.map((member) => pieces[member]));
  }
  return streets;
}

const halfway = (from, to) => [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2];

function middleOf(line) {
  const middle = Math.floor(line.length / 2);
  return halfway(line[middle - 1], line[middle]);
}

/** A street bends, so the centre of its box may be off it: this is its nearest point that is on it. */
function positionOn(pieces, box) {
  const centre = boxCentre(box);
  let best = { metres: Infinity };
  for (const { line } of pieces) {
    for (const position of line.slice(1).flatMap((to, from) => [halfway(line[from], to), to])) {
      const metres = distanceMetres(centre, toPoint(position));
      if (metres < best.metres) best = { metres, position };
    }
  }
  return best.position;
}

/** Each named street once, however many pieces it has, as { name, box, isMajor, position }. */
export function wholeStreets(features, districtsAt) {
  const namedPieces = features
    .filter(({ layer, name }) => layer === 'street' && name)
    .flatMap(({ kind, name, geometry }) =>
      partsOf(geometry).map((line) => ({ name, kind, line, box: boxAround(line) })),
    );
  // Each spelling is read once, however many pieces have it.
  const bySpelling = groupBy(namedPieces, ({ name }) => name);
  return groupBy(bySpelling, ([{ name }]) => nameKey(searchWords(name)))
    .flatMap((spellings) => joinPieces(spellings.flat(), districtsAt))
    .map((pieces) => {
      const box = joinBoxes(pieces.map((piece) => piece.box));
      // Where the pieces spell the name differently, the longest spelling is the unabbreviated one.
      const { name } = pieces.reduce((best, piece) => (piece.name.length > best.name.length ? piece : best));
      const isMajor = pieces.some(({ kind }) => kind === 'major');
      return { name, box, isMajor, position: positionOn(pieces, box) };
    });
}
