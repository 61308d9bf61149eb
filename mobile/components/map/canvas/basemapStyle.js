// The browser's map, drawn from our own server's tiles. With no `glyphs`, labels use the page's font.

/** Addresses that begin with this go to our own tile loader. */
export const TILE_PROTOCOL = 'basemap';

const LABEL_FONT = ['KanitRegular'];

const byZoom = (...stops) => ['interpolate', ['exponential', 1.5], ['zoom'], ...stops];

const tileLayer = (id, type, layer, rest) => ({
  id,
  type,
  source: 'basemap',
  'source-layer': layer,
  ...rest,
});

const area = (layer, color) => tileLayer(layer, 'fill', layer, { paint: { 'fill-color': color } });

const streets = (kind, color, widths) =>
  tileLayer(`street-${kind}`, 'line', 'street', {
    filter: ['==', ['get', 'kind'], kind],
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': byZoom(...widths) },
  });

const labels = (layer, colors, { layout, ...zooms }) =>
  tileLayer(`${layer}-names`, 'symbol', layer, {
    ...zooms,
    layout: { 'text-field': ['get', 'name'], 'text-font': LABEL_FONT, ...layout },
    paint: { 'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2 },
  });

/** `basemap` is the reply of /basemap; until it comes, or with no streets loaded, the map is plain land. */
export function basemapStyle(basemap, colors) {
  const ground = { id: 'ground', type: 'background', paint: { 'background-color': colors.land } };
  if (!basemap?.bounds) return { version: 8, sources: {}, layers: [ground] };
  const { bounds, maxzoom, version } = basemap;
  const tiles = [`${TILE_PROTOCOL}:///tiles/{z}/{x}/{y}?v=${version}`];
  return {
    version: 8,
    sources: { basemap: { type: 'vector', tiles, bounds, maxzoom } },
    layers: [
      ground,
      area('sea', colors.water),
      area('land', colors.land),
      area('park', colors.park),
      area('water', colors.water),
      streets('path', colors.street, [13, 0.5, 18, 5]),
      streets('minor', colors.street, [11, 0.5, 14, 3, 18, 20]),
      streets('major', colors.mainStreet, [8, 0.5, 14, 6, 18, 30]),
      labels('street', colors, { minzoom: 14, layout: { 'symbol-placement': 'line', 'text-size': 11 } }),
      labels('place', colors, { maxzoom: 14, layout: { 'text-size': 14 } }),
    ],
  };
}
