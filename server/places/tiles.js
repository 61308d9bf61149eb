import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { innerPosition } from './geometry.js';
import { MAX_TILE_ZOOM } from './summary.js';

// Further out these are too small to see, and a city's worth would make a tile of megabytes.
const FIRST_ZOOM = { major: 8, minor: 12, path: 14, park: 10, place: 9 };

const firstZoomOf = ({ layer, kind }) => FIRST_ZOOM[layer === 'street' ? kind : layer] ?? 0;

const districtLabel = ({ name, geometry }) => ({
  layer: 'place',
  name,
  geometry: { type: 'Point', coordinates: innerPosition(geometry) },
});

function toGeoJson({ layer, kind, name, geometry }) {
  const properties = { ...(name && { name }), ...(layer === 'street' && { kind }) };
  return { type: 'Feature', properties, geometry };
}

function indexByLayerAndZoom(features) {
  const groups = new Map();
  for (const feature of features) {
    const firstZoom = firstZoomOf(feature);
    const key = `${feature.layer} ${firstZoom}`;
    if (!groups.has(key)) groups.set(key, { layer: feature.layer, firstZoom, members: [] });
    groups.get(key).members.push(toGeoJson(feature));
  }
  return [...groups.values()].map(({ members, ...group }) => ({
    ...group,
    index: new GeoJSONVT({ type: 'FeatureCollection', features: members }, { maxZoom: MAX_TILE_ZOOM }),
  }));
}

/** Returns `cut({ z, x, y })`, which gives a gzipped vector tile, or null where there is nothing. */
export function createTileCutter(features) {
  const placeNames = new Set(features.filter(({ layer }) => layer === 'place').map(({ name }) => name));
  const unlabelled = features.filter(
    ({ kind, name }) => kind === 'district' && name && !placeNames.has(name),
  );
  const groups = indexByLayerAndZoom([...features, ...unlabelled.map(districtLabel)]);

  return function cut({ z, x, y }) {
    const layers = {};
    for (const { layer, firstZoom, index } of groups) {
      const found = (z >= firstZoom && index.getTile(z, x, y)?.features) || [];
      if (found.length > 0) layers[layer] = { features: found.concat(layers[layer]?.features ?? []) };
    }
    return Object.keys(layers).length > 0 ? gzipSync(fromGeojsonVt(layers, { version: 2 })) : null;
  };
}
