import { createDistrictFinder } from './districts.js';
import { boxArea, boxOf, innerPosition, toPoint } from './geometry.js';
import { wholeStreets } from './streets.js';

// The quarter and the district are enough to tell a street by.
const DISTRICTS_IN_A_LABEL = 2;

function toSite({ name, geometry }) {
  const box = boxOf(geometry);
  if (geometry.type === 'Point') return { name, box, position: geometry.coordinates };
  return { name, box, position: innerPosition(geometry), isArea: true };
}

/** Every street, district, park and settlement that has a name, as { name, districts, lat, lon, size, bounds }. */
export function namedPlaces(features) {
  const districtsAt = createDistrictFinder(features);
  const sites = features
    .filter(({ layer, name }) => name && ['land', 'park', 'place'].includes(layer))
    .map(toSite);

  return [...wholeStreets(features, districtsAt), ...sites].flatMap(({ name, box, position, isArea }) => {
    const size = boxArea(box);
    const around = districtsAt(position).filter((district) => !isArea || boxArea(district.box) > size);
    // OpenStreetMap has many a district twice: as a boundary, and as a point inside it.
    if (!isArea && around.some((district) => district.name === name) && size === 0) return [];
    const districts = [...new Set(around.map((district) => district.name))].slice(0, DISTRICTS_IN_A_LABEL);
    return { name, districts, ...toPoint(position), size, ...(isArea && { bounds: box }) };
  });
}
