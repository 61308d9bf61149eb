import { boxWidthDegrees } from '../../rules/geo.js';
import { latToY, worldPoints } from '../../rules/mercator.js';
import { CATEGORIES } from '../../rules/offers.js';
import { countCells } from './cells.js';
import { clusterCells } from './clusters.js';
import { Tally } from './Tally.js';

const MAX_VIEW_POINTS = 2048;
/** Cafés in one cell always share a pin, and its diagonal is under 60 points. */
const MAX_CELL_POINTS = 42;

/** A lowered zoom is a whole number, so that it stays the same while the view pans. */
function zoomThatFits({ bbox, zoom }) {
  const [, south, , north] = bbox;
  const side = Math.max(boxWidthDegrees(bbox) / 360, latToY(south) - latToY(north));
  // Half a point of slack keeps rounding from lowering a view of exactly the largest size.
  const highest = Math.log2((MAX_VIEW_POINTS + 0.5) / (side * worldPoints(0)));
  return zoom > highest ? Math.floor(highest) : zoom;
}

function sumOf(cells) {
  const sum = new Tally();
  for (const { tally } of cells) sum.addTally(tally);
  return sum;
}

/** `counts` by name, and their total, keeping only `category` if there is one. */
function describeCounts({ counts }, category) {
  const named = {};
  let total = 0;
  CATEGORIES.forEach((name, index) => {
    named[name] = !category || name === category ? counts[index] : 0;
    total += named[name];
  });
  return { named, total };
}

/** A cluster on the antimeridian has cells on both sides, and its bounds cross it. */
function boundsOf(sum, cells) {
  if (sum.east - sum.west <= 180) return [sum.west, sum.south, sum.east, sum.north];
  const { west } = sumOf(cells.filter(({ tally }) => tally.west >= 0));
  const { east } = sumOf(cells.filter(({ tally }) => tally.west < 0));
  return [west, sum.south, east, sum.north];
}

function describePin({ lat, lon, cells }, level, category) {
  const [{ column, row, tally }] = cells;
  const sum = cells.length === 1 ? tally : sumOf(cells);
  const { cafeCount, block, cafe, offer } = sum;
  const { named: counts, total: offerCount } = describeCounts(sum, category);
  const cafeId = cafeCount === 1 ? block.cafes[cafe].id : undefined;
  return {
    id: cafeId ?? `${level}/${column}/${row}`,
    lat,
    lon,
    offerCount,
    cafeCount,
    counts,
    cafeId,
    offerId: offerCount === 1 ? block.offers[offer].id : undefined,
    bounds: cafeId ? undefined : boundsOf(sum, cells),
  };
}

/** Pins and counts for every offer that passes the query. */
export function findPins(index, query, now) {
  const width = worldPoints(zoomThatFits(query));
  const level = Math.ceil(Math.log2(width / MAX_CELL_POINTS));
  const cells = countCells(index, query, now, level);
  const occupied = cells.filter(({ tally }) => tally.cafeCount > 0);
  const sum = sumOf(cells);
  return {
    pins: clusterCells(occupied, width).map((pin) => describePin(pin, level, query.category)),
    total: describeCounts(sum, query.category).total,
    counts: describeCounts(sum).named,
  };
}
