import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { offsetPoint } from '../../../rules/geo.js';
import { toPosition } from '../../places/geometry.js';
import { temporaryFolder } from '../../testing/folders.js';
import { LATTE, MODA } from '../../testing/seeds.js';

const KADIKOY_DATA = process.env.KADIKOY_DATA;

/** Options for a node:test case on the real cafés and streets, which are not part of the project. */
export const ON_KADIKOY = { skip: !KADIKOY_DATA && 'needs KADIKOY_DATA, the folder of the Kadıköy files' };

export const kadikoyFile = (name) => join(KADIKOY_DATA, `kadikoy-${name}.geojson`);

/** The path of a new file with this text or these bytes. */
export function fileOf(content) {
  const path = join(temporaryFolder(), 'input');
  writeFileSync(path, content);
  return path;
}

export const offerLine = (fields) => ({
  ...LATTE,
  startsAt: '2020-01-01T00:00:00Z',
  endsAt: '2099-01-01T00:00:00Z',
  status: 'live',
  ...fields,
});

export const cafeLine = (fields) => ({
  name: 'Martı Kahve',
  address: 'Moda Caddesi 12',
  ...MODA,
  phone: '+902163450000',
  paymentOptions: ['bank_card'],
  ownerEmail: 'owner@example.com',
  planExpiresAt: '2099-01-01T00:00:00Z',
  offers: [offerLine()],
  ...fields,
});

export const jsonLines = (cafes) => cafes.map((cafe) => `${JSON.stringify(cafe)}\n`).join('');

export const cafesFile = (cafes) => fileOf(jsonLines(cafes));

// Features are drawn in [east, north] metres from MODA.

export const positionAt = ([east, north]) => toPosition(offsetPoint(MODA, { east, north }));

const feature = (properties, type, coordinates) => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});

export const point = (properties, spot) => feature(properties, 'Point', positionAt(spot));

export const street = (name, spots, highway = 'residential') =>
  feature({ highway, name }, 'LineString', spots.map(positionAt));

export function rectangle(properties, [west, south, east, north]) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return feature(properties, 'Polygon', [ring.map(positionAt)]);
}

export const district = (name, box) => rectangle({ boundary: 'administrative', name }, box);

export const geoJson = (features, members) =>
  JSON.stringify({ type: 'FeatureCollection', ...members, features }, null, 1);

export const mapFile = (features, members) => fileOf(geoJson(features, members));

/** The text as Windows programs may save it: a byte-order mark, CRLF and empty lines. */
export const asWindowsSaves = (text) => `\uFEFF\r\n${text.replaceAll('\n', '\r\n \r\n')}`;
