import { groupBy } from '../groupBy.js';
import { createDistrictFinder } from './districts.js';
import { boxArea, boxOf, indexBoxes, innerPosition, toPoint } from './geometry.js';
import { wholeStreets } from './streets.js';

// The quarter and the district are enough to tell a street by.
const DISTRICTS_IN_A_LABEL = 2;
const NEIGHBOURS_TRIED = 8;
// About two kilometres.
const NEIGHBOUR_REACH_DEGREES = 0.02;

function toSpot({ name, geometry }) {
  const box = boxOf(geometry);
  if (geometry.type === 'Point') return { name, box, position: geometry.coordinates, isPoint: true };
  return { name, box, position: innerPosition(geometry), isArea: true };
}

export const groupNamesakes = (places) =>
  groupBy(places, ({ name, districts }) => [name, ...districts].join());

/** Maps each of a district's namesakes to the name of a nearby street of its own. */
function streetsBeside(namesakes, streets, index) {
  const taken = new Set([namesakes[0].name]);
  return new Map(
    namesakes.map((place) => {
      const neighbours = index
        .neighbors(place.lon, place.lat, NEIGHBOURS_TRIED, NEIGHBOUR_REACH_DEGREES)
        .map((found) => streets[found])
        .filter(({ name }) => !taken.has(name));
      const name = (neighbours.find((street) => street.isMajor) ?? neighbours[0])?.name;
      taken.add(name);
      return [place, name];
    }),
  );
}

/** Gives namesakes a `streetBeside(place)` to be told apart by. Few are ever shown, so it is found when asked. */
function tellNamesakesApart(places, streets) {
  const index = indexBoxes(streets.map(({ position }) => position));
  for (const namesakes of groupNamesakes(places)) {
    if (namesakes.length === 1) continue;
    let names;
    const streetBeside = (place) => (names ??= streetsBeside(namesakes, streets, index)).get(place);
    for (const place of namesakes) place.streetBeside = streetBeside;
  }
}

/** Every named street, district, park and settlement, as { name, districts, lat, lon, size, bounds, streetBeside }. */
export function namedPlaces(features) {
  const districtsAt = createDistrictFinder(features);
  const streets = wholeStreets(features, districtsAt);
  const spots = features
    .filter(({ layer, name }) => name && ['land', 'park', 'place'].includes(layer))
    .map(toSpot);

  const places = [...streets, ...spots].flatMap(({ name, box, position, isArea, isPoint }) => {
    const size = boxArea(box);
    const around = districtsAt(position).filter((district) => !isArea || boxArea(district.box) > size);
    // OpenStreetMap has many a district twice: as a boundary, and as a point inside it.
    if (isPoint && around.some((district) => district.name === name)) return [];
    const districts = [...new Set(around.map((district) => district.name))].slice(0, DISTRICTS_IN_A_LABEL);
    return { name, districts, ...toPoint(position), size, ...(isArea && { bounds: box }) };
  });
  if (streets.length > 0) tellNamesakesApart(places, streets);
  return places;
}
