import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { distanceMetres } from '../../rules/geo.js';
import { latToY, lonToX } from '../../rules/mercator.js';
import { importMap } from '../importing/importMap.js';
import * as files from '../importing/testing/files.js';
import { serverFor } from '../testing/testServer.js';
import { toPoint } from './geometry.js';

const { district, fileOf, geoJson, mapFile, point, positionAt, rectangle, street } = files;

const MODA_STREET = street(
  'Moda Caddesi',
  [
    [0, 0],
    [60, 40],
  ],
  'secondary',
);
const TOWN = [
  district('Kadıköy', [-300, -300, 300, 300]),
  MODA_STREET,
  street('Sakız Sokağı', [
    [0, 0],
    [-40, 60],
  ]),
  street(
    null,
    [
      [0, 0],
      [0, -50],
    ],
    'footway',
  ),
  rectangle({ leisure: 'park', name: 'Moda Parkı' }, [-90, -90, -10, -10]),
  rectangle({ natural: 'water' }, [-60, -60, -30, -30]),
  point({ place: 'neighbourhood', name: 'Moda' }, [20, 20]),
  rectangle({ building: 'yes' }, [0, 0, 10, 10]),
  { type: 'Feature', properties: null, geometry: null },
];
const FAR_AWAY = [300_000, -100_000];
const OTHER_CITY = [street('Tunalı Hilmi Caddesi', [FAR_AWAY, [300_050, -100_000]])];

function tileAt(spot, z) {
  const [lon, lat] = positionAt(spot);
  return { z, x: Math.floor(lonToX(lon) * 2 ** z), y: Math.floor(latToY(lat) * 2 ** z) };
}

const pathOf = ({ z, x, y }) => `/tiles/${z}/${x}/${y}`;

const featuresOf = (layer) => Array.from({ length: layer.length }, (_, at) => layer.feature(at));

async function mapServerFor(t, features) {
  const server = await serverFor(t);
  const load = (path, options) => importMap(server.db, path, options);
  if (features) await load(mapFile(features));

  async function layersAt(spot, z = 15) {
    const { status, body } = await server.call('GET', pathOf(tileAt(spot, z)));
    return status === 204 ? {} : new VectorTile(new PbfReader(body)).layers;
  }

  /** The sorted "name kind" of each feature, by layer. */
  async function drawnAt(spot, z) {
    const describe = ({ properties: { name, kind } }) => [name, kind].filter(Boolean).join(' ');
    const layers = Object.entries(await layersAt(spot, z));
    return Object.fromEntries(layers.map(([name, layer]) => [name, featuresOf(layer).map(describe).sort()]));
  }

  return {
    ...server,
    load,
    layersAt,
    drawnAt,
    basemap: async () => (await server.call('GET', '/basemap')).body,
  };
}

test('with no map loaded there are no bounds and no tiles', async (t) => {
  const { basemap, call } = await mapServerFor(t);
  assert.deepEqual(await basemap(), { version: 'none', attribution: null, bounds: null, maxzoom: 15 });
  assert.equal((await call('GET', '/tiles/0/0/0')).status, 204);
});

test('each feature is drawn in its layer, over a sea', async (t) => {
  const { load, drawnAt, basemap } = await mapServerFor(t);
  assert.deepEqual(await load(mapFile(TOWN)), { streets: 3, others: 4, skipped: 2 });
  assert.deepEqual(await drawnAt([0, 0], 14), {
    sea: [''],
    land: ['Kadıköy'],
    park: ['Moda Parkı'],
    water: [''],
    street: ['Moda Caddesi major', 'Sakız Sokağı minor', 'path'],
    place: ['Kadıköy', 'Moda'],
  });
  assert.deepEqual((await drawnAt([0, 0], 11)).street, ['Moda Caddesi major']);
  assert.deepEqual((await basemap()).bounds, [...positionAt([-300, -300]), ...positionAt([300, 300])]);
});

test('a street is drawn within a metre of where it is', async (t) => {
  const { layersAt } = await mapServerFor(t, [MODA_STREET]);
  const { x, y, z } = tileAt([0, 0], 15);
  const drawn = (await layersAt([0, 0])).street.feature(0).toGeoJSON(x, y, z).geometry.coordinates;
  MODA_STREET.geometry.coordinates.forEach((position, at) =>
    assert.ok(distanceMetres(toPoint(position), toPoint(drawn[at])) < 1),
  );
});

test('there is no sea where the boundaries leave streets out', async (t) => {
  const { drawnAt } = await mapServerFor(t, [district('Caferağa', [-90, -90, -10, -10]), MODA_STREET]);
  assert.deepEqual(Object.keys(await drawnAt([0, 0], 12)).sort(), ['land', 'place', 'street']);
});

test('a second city joins the first, and a file loaded again doubles nothing', async (t) => {
  const { load, drawnAt, basemap } = await mapServerFor(t, TOWN);
  const [drawn, { version }] = [await drawnAt([0, 0]), await basemap()];
  await load(mapFile(OTHER_CITY, { copyright: 'Ankara open data' }));
  await load(mapFile(TOWN));
  assert.deepEqual(await drawnAt([0, 0]), drawn);
  assert.deepEqual(await drawnAt(FAR_AWAY), { street: ['Tunalı Hilmi Caddesi minor'] });
  assert.equal((await basemap()).attribution, '© OpenStreetMap contributors; Ankara open data');
  assert.notEqual((await basemap()).version, version);
});

test('replacing drops the earlier map and its credit', async (t) => {
  const { load, drawnAt, basemap } = await mapServerFor(t, TOWN);
  await load(mapFile(OTHER_CITY, { copyright: 'Ankara open data' }), { replace: true });
  assert.deepEqual(await drawnAt([0, 0]), {});
  assert.equal((await basemap()).attribution, 'Ankara open data');
});

test('a map of more features than one read takes is drawn whole', async (t) => {
  const streets = Array.from({ length: 4100 }, (_, at) =>
    street(`${at}`, [
      [at / 20, 0],
      [at / 20, 50],
    ]),
  );
  const { drawnAt } = await mapServerFor(t, streets);
  assert.equal((await drawnAt([0, 0], 12)).street.length, streets.length);
});

test('a tile is compressed on request, and cached for good only under the current version', async (t) => {
  const { call, basemap } = await mapServerFor(t, TOWN);
  const path = pathOf(tileAt([0, 0], 15));
  const current = await call('GET', `${path}?v=${(await basemap()).version}`, {
    headers: { 'accept-encoding': 'gzip, br' },
  });
  const stale = await call('GET', `${path}?v=old`);
  assert.equal(current.headers['content-encoding'], 'gzip');
  assert.deepEqual(gunzipSync(current.body), stale.body);
  assert.match(current.headers['cache-control'], /immutable/);
  assert.equal(stale.headers['cache-control'], 'no-cache');
});

test('a tile that cannot exist is refused', async (t) => {
  const { call } = await mapServerFor(t);
  for (const address of ['16/0/0', '1/2/0', '1/0/-1', '1.5/0/0', 'a/b/c']) {
    assert.equal((await call('GET', `/tiles/${address}`)).status, 400, address);
  }
});

test('a byte-order mark, CRLF and empty lines change nothing', async (t) => {
  const [clean, saved] = [await mapServerFor(t, TOWN), await mapServerFor(t)];
  await saved.load(fileOf(files.asWindowsSaves(geoJson(TOWN))));
  assert.deepEqual(await saved.drawnAt([0, 0]), await clean.drawnAt([0, 0]));
});

test('a bad map is refused with its cause, and the loaded one stays', async (t) => {
  const { load, basemap } = await mapServerFor(t, TOWN);
  const before = await basemap();
  const second = (geometry, properties = { highway: 'primary' }) =>
    mapFile([MODA_STREET, { properties, geometry }]);
  const openRing = [
    [
      [0, 0],
      [1, 0],
      [1, 1],
      [0, 1],
    ],
  ];
  const huge = fileOf('');
  truncateSync(huge, 201 * 1024 * 1024);
  const cases = [
    [
      second({
        type: 'LineString',
        coordinates: [
          [29, 41],
          [3231000, 5010000],
        ],
      }),
      /feature 2, geometry\.coordinates\[1\]\[0\]: Enter a longitude/,
    ],
    [second({ type: 'LineString', coordinates: [[29, 41]] }), /feature 2, .*two positions/],
    [
      second({ type: 'Polygon', coordinates: openRing }, { leisure: 'park' }),
      /feature 2, .*end where it begins/,
    ],
    [second(MODA_STREET.geometry, { highway: 'primary', name: 'a\0' }), /feature 2, properties\.name: /],
    [mapFile([rectangle({ building: 'yes' }, [0, 0, 9, 9])]), /holds no streets or places/],
    [fileOf(JSON.stringify(MODA_STREET)), /must be a GeoJSON FeatureCollection/],
    [fileOf('<osm>\n</osm>'), /^[^\n]*not valid JSON[^\n]*$/],
    [fileOf(Buffer.from(`\uFEFF${geoJson(TOWN)}`, 'utf16le')), /not UTF-8/],
    [huge, /at most 200 MB/],
    [`${huge}.missing`, /Cannot read/],
  ];
  for (const [path, message] of cases) await assert.rejects(load(path, { replace: true }), { message });
  assert.deepEqual(await basemap(), before);
});

test('the real Kadıköy map has its streets, its shore and its credit', files.ON_KADIKOY, async (t) => {
  const { load, drawnAt, basemap } = await mapServerFor(t);
  assert.deepEqual(await load(files.kadikoyFile('map')), { streets: 3632, others: 9, skipped: 0 });
  const { sea, land, street: streets } = await drawnAt([0, 0]);
  assert.deepEqual([sea, land], [[''], ['Kadıköy']]);
  assert.ok(streets.some((name) => name.startsWith('Moda Caddesi')));
  assert.equal((await basemap()).attribution, '© OpenStreetMap contributors, ODbL 1.0');
});
