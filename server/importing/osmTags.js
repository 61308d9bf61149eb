const MAJOR_HIGHWAY = /^(motorway|trunk|primary|secondary)(_link)?$|^tertiary$/;
const PATH_HIGHWAY = /^(footway|path|steps|cycleway|bridleway|track)$/;
const NOT_A_STREET = /^(proposed|construction|abandoned|razed|platform|corridor|elevator|no)$/;

const PARK_LEISURE = ['park', 'garden', 'nature_reserve'];
const PARK_LANDUSE = ['forest', 'grass', 'recreation_ground', 'village_green', 'cemetery'];
const SETTLEMENTS = ['city', 'town', 'village', 'hamlet', 'borough', 'suburb', 'quarter', 'neighbourhood'];

function classifyLine({ highway }) {
  if (typeof highway !== 'string' || !highway || NOT_A_STREET.test(highway)) return null;
  if (PATH_HIGHWAY.test(highway)) return { layer: 'street', kind: 'path' };
  return { layer: 'street', kind: MAJOR_HIGHWAY.test(highway) ? 'major' : 'minor' };
}

function classifyArea({ boundary, place, natural, waterway, leisure, landuse }) {
  if (place === 'sea') return { layer: 'sea' };
  if (natural === 'water' || waterway === 'riverbank' || landuse === 'reservoir') return { layer: 'water' };
  if (PARK_LEISURE.includes(leisure) || PARK_LANDUSE.includes(landuse) || natural === 'wood') {
    return { layer: 'park' };
  }
  if (boundary === 'administrative' || SETTLEMENTS.includes(place))
    return { layer: 'land', kind: 'district' };
  return ['island', 'islet'].includes(place) || natural === 'land' ? { layer: 'land' } : null;
}

const classifyPoint = ({ place, name }) =>
  name && [...SETTLEMENTS, 'square'].includes(place) ? { layer: 'place' } : null;

const CLASSIFIERS = new Map([
  ['Point', classifyPoint],
  ['LineString', classifyLine],
  ['MultiLineString', classifyLine],
  ['Polygon', classifyArea],
  ['MultiPolygon', classifyArea],
]);

/** The { layer, kind } that a feature's OpenStreetMap tags give it, or null if the map has no use for it. */
export const classify = ({ geometry, properties }) => CLASSIFIERS.get(geometry?.type)?.(properties) ?? null;
