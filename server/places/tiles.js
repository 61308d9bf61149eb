import { gzipSync } from 'node:zlib';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import GeoJSONVT from 'geojson-vt';
import { innerPosition } from './geometry.js';
import { groupBy } from '../groupBy.js';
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

/** Districts get a label, unless the map has a point of that name. */
function withDistrictLabels(features) {
  const placeNames = new Set(features.filter(({ layer }) => layer === 'place').map(({ name }) => name));
  const unlabelled = features.filter(
    ({ kind, name }) => kind === 'district' && name && !placeNames.has(name),
  );
  return [...features, ...unlabelled.map(districtLabel)];
}

export class TileCutter {
  #groups;

  constructor(features) {
    const groupOf = (feature) => `${feature.layer} ${firstZoomOf(feature)}`;
    this.#groups = groupBy(withDistrictLabels(features), groupOf).map((members) => ({
      layer: members[0].layer,
      firstZoom: firstZoomOf(members[0]),
      index: new GeoJSONVT(
        { type: 'FeatureCollection', features: members.map(toGeoJson) },
        { maxZoom: MAX_TILE_ZOOM },
      ),
    }));
  }

  /** geojson-vt keeps each tile that it has cut, and a country's outline has a million. */
  get tilesKept() {
    return this.#groups.reduce((sum, { index }) => sum + index.tileCoords.length, 0);
  }

  /** A gzipped vector tile, or null where there is nothing. */
  cut({ z, x, y }) {
    const layers = {};
    for (const { layer, index } of this.#groups.filter(({ firstZoom }) => z >= firstZoom)) {
      const found = index.getTile(z, x, y)?.features ?? [];
      if (found.length > 0) layers[layer] = { features: found.concat(layers[layer]?.features ?? []) };
    }
    return Object.keys(layers).length > 0 ? gzipSync(fromGeojsonVt(layers, { version: 2 })) : null;
  }
}
