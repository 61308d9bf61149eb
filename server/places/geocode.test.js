import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { distanceMetres } from '../../rules/geo.js';
import { beginsWords, searchWords } from '../../rules/search.js';
import { importMap } from '../importing/importMap.js';
import {
  district,
  kadikoyFile,
  mapFile,
  ON_KADIKOY,
  point,
  positionAt,
  street,
} from '../importing/testing/files.js';
import { MODA } from '../testing/seeds.js';
import { createTestServer, serverFor } from '../testing/testServer.js';
import { createGeocoder, MAX_PLACES } from './geocoder.js';
import { toPoint } from './geometry.js';

const short = (name, [east, north], highway) =>
  street(
    name,
    [
      [east, north],
      [east + 80, north],
    ],
    highway,
  );

const CITY = [
  district('Kadıköy', [-3000, -3000, 3000, 3000]),
  district('Üsküdar', [-3000, 3000, 3000, 9000]),
  district('Osmanağa Mahallesi', [1000, 1000, 2000, 2000]),
  point({ place: 'town', name: 'Kadıköy' }, [50, 50]),
  // Three sides of a square, with a gap, and spelled in two ways.
  street('Moda Caddesi', [
    [0, 0],
    [0, 400],
  ]),
  street('Moda Cd.', [
    [0, 400],
    [400, 400],
  ]),
  street('Moda Caddesi', [
    [400, 300],
    [400, 0],
  ]),
  short('Moda Bostanı Sokağı', [10, 10]),
  short('Küçük Moda Burnu Sokağı', [0, 0]),
  short('Dr. Esat Işık Caddesi', [-500, 0]),
  short('Kadıköy Rıhtım Caddesi', [0, -10]),
  short('Kuşdili Caddesi', [1500, 1500]),
  short('1453. Sokak', [900, -900]),
  short('14530. Sokak', [20, -20]),
  short('Lale Sokağı', [0, 2850]),
  short('Lale Sokak', [0, 3150]),
  street('Sınır Caddesi', [
    [900, 2000],
    [900, 3000],
  ]),
  street('Sınır Caddesi', [
    [900, 3000],
    [900, 3500],
  ]),
  short('İskele Sokağı', [-2500, -2500]),
  short('Bağdat Caddesi', [-2500, -2400], 'primary'),
  short('İskele Sokağı', [2500, -2500]),
  short('Fener Caddesi', [2500, -2400], 'primary'),
];

const finderFor =
  ({ call }) =>
  async (q, near = MODA) =>
    (await call('GET', '/geocode', { query: { q, near: `${near.lat},${near.lon}` } })).body.places;

let server;
const find = (...query) => finderFor(server)(...query);
const labels = async (...query) => (await find(...query)).map(({ label }) => label);

before(async () => {
  server = await createTestServer();
  await importMap(server.db, mapFile(CITY));
});
after(() => server.close());

const FIRST_RESULTS = {
  Kadıköy: ['kadikoy', 'KADIKÖY', ' KADİKOY '],
  'Dr. Esat Işık Caddesi, Kadıköy': ['IŞIK', 'isik', 'esat dr'],
  'Moda Caddesi, Kadıköy': [
    'moda',
    'moda cad.',
    'Moda Cd.',
    'Moda Caddesi No: 12',
    'moda cd no:7/A',
    'Moda Cad. No12 Kat 3, Kadıköy',
    'Moda Caddesi 62A',
    'moda caddesi no',
    'moda 12',
    'Caferağa Mah. Moda Cad. No:7/A 34710 Kadıköy/İstanbul',
  ],
  'Moda Bostanı Sokağı, Kadıköy': [
    'moda bostani sk.',
    'Moda Bostanı Sok.',
    'moda bostanı sokak 3/C',
    'Moda Cad. Moda Bostanı Sk. 4',
  ],
  '1453. Sokak, Kadıköy': ['1453', '1453. Sokak', '1453.sk', '1453 sokağı 14'],
  'Kuşdili Caddesi, Osmanağa Mahallesi, Kadıköy': ['kusdili', 'Osmanağa Mh. Kuşdili Cd.'],
  'Lale Sokak, Üsküdar': ['lale sk uskudar'],
};

for (const [label, queries] of Object.entries(FIRST_RESULTS)) {
  test(`${label} comes first, however it is typed`, async () => {
    for (const q of queries) assert.equal((await labels(q))[0], label, q);
  });
}

test('a street of many pieces is one result, at a point on the street', async () => {
  const places = await find('moda caddesi');
  const middlesOfPieces = [
    [0, 200],
    [200, 400],
    [400, 150],
  ].map((spot) => toPoint(positionAt(spot)));
  assert.equal(places.length, 1);
  assert.ok(middlesOfPieces.some((middle) => distanceMetres(middle, places[0]) < 1));
  assert.deepEqual(await labels('sinir'), ['Sınır Caddesi, Kadıköy']);
});

test('streets of one name are told apart by district, the nearest first', async () => {
  assert.deepEqual(await labels('lale'), ['Lale Sokağı, Kadıköy', 'Lale Sokak, Üsküdar']);
  assert.deepEqual(await labels('lale', toPoint(positionAt([0, 5000]))), [
    'Lale Sokak, Üsküdar',
    'Lale Sokağı, Kadıköy',
  ]);
});

test('namesakes in one district are told apart by the avenue beside each', async () => {
  assert.deepEqual((await labels('iskele')).sort(), [
    'İskele Sokağı, Bağdat Caddesi, Kadıköy',
    'İskele Sokağı, Fener Caddesi, Kadıköy',
  ]);
});

test('the closer match of the name comes before the nearer place', async () => {
  assert.deepEqual(await labels('moda'), [
    'Moda Caddesi, Kadıköy',
    'Moda Bostanı Sokağı, Kadıköy',
    'Küçük Moda Burnu Sokağı, Kadıköy',
  ]);
});

test('a district is found once, with its bounds, and does not list its streets', async () => {
  const [kadikoy, ...others] = await find('kadikoy');
  assert.deepEqual(kadikoy.bounds, [...positionAt([-3000, -3000]), ...positionAt([3000, 3000])]);
  assert.deepEqual(
    others.map(({ label }) => label),
    ['Kadıköy Rıhtım Caddesi, Kadıköy'],
  );
});

test('text that names no place finds none', async () => {
  for (const q of ['', ' ', '%', '😀', 'oda', 'No: 12', '77. Sokak', "'; drop table --", '\0']) {
    assert.deepEqual(await find(q), [], q);
  }
});

test('a missing or long q and a bad near are refused by name', async () => {
  for (const [query, field] of [
    [{}, 'q'],
    [{ q: 'a'.repeat(101) }, 'q'],
    [{ q: 'a', near: '91,0' }, 'near'],
  ]) {
    const { status, body } = await server.call('GET', '/geocode', { query });
    assert.deepEqual([status, Object.keys(body.fields)], [400, [field]]);
  }
});

test('search equals brute force', () => {
  const word = fc.constantFrom(
    'Işık',
    'ışıl',
    'İSİM',
    'Moda',
    'modern',
    'Çınar',
    'cin',
    'Öz',
    'özgür',
    'Şen',
  );
  const name = fc.array(word, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const spot = fc.tuple(fc.nat(9000), fc.nat(9000)).map((metres) => toPoint(positionAt(metres)));
  const place = fc
    .tuple(name, fc.array(word, { maxLength: 2 }), spot)
    .map(([name, districts, at]) => ({ name, districts, ...at }));
  const beginning = fc
    .tuple(word, fc.integer({ min: 2, max: 6 }))
    .map(([text, length]) => text.slice(0, length));
  const query = fc.array(beginning, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));

  function bruteForce(places, typed, near) {
    const rank = (words) =>
      [
        String(words) === String(typed),
        beginsWords(typed, words) && words[0].startsWith(typed[0]),
        beginsWords(typed, words),
        typed.some((_, at) => String(typed.slice(at, at + words.length)) === String(words)),
        typed.some((one) => beginsWords([one], words)),
      ].indexOf(true);
    return places
      .map(({ name, districts, lat, lon }) => ({
        rank: rank(searchWords(name)),
        label: [name, ...districts].join(', '),
        lat,
        lon,
      }))
      .filter((found) => found.rank >= 0 && beginsWords(typed, searchWords(found.label)))
      .sort((a, b) => a.rank - b.rank || distanceMetres(near, a) - distanceMetres(near, b))
      .slice(0, MAX_PLACES)
      .map(({ rank, ...found }) => found);
  }

  fc.assert(
    fc.property(fc.array(place, { maxLength: 80, size: 'max' }), query, spot, (places, q, near) =>
      assert.deepEqual(createGeocoder(places)({ q, near }), bruteForce(places, searchWords(q), near)),
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('real Kadıköy addresses find their streets', ON_KADIKOY, async (t) => {
  const real = await serverFor(t);
  await importMap(real.db, kadikoyFile('map'));
  const realLabels = async (q) => (await finderFor(real)(q)).map(({ label }) => label);
  assert.deepEqual(await realLabels('kadikoy'), ['Kadıköy']);
  assert.deepEqual(await realLabels('IŞIK'), ['Dr. Esat Işık Caddesi, Kadıköy']);
  assert.deepEqual(await realLabels('Moda Caddesi No: 12'), ['Moda Caddesi, Kadıköy']);
  assert.deepEqual(await realLabels('muvakkithane cad. Kadıköy 14- 16'), ['Muvakkıthane Caddesi, Kadıköy']);
  assert.deepEqual(await realLabels('bagdat cd'), [
    'Bağdat Caddesi, Kadıköy',
    'Eski Bağdat Caddesi, Maltepe',
  ]);
  const namesakes = await realLabels('hatboyu sk');
  assert.ok(namesakes.length > 1 && new Set(namesakes).size === namesakes.length, String(namesakes));
});
