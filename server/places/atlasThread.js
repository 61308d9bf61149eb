import { workerData } from 'node:worker_threads';
import { serveTasks } from '../Thread.js';
import { createGeocoder } from './geocoder.js';
import { namedPlaces } from './namedPlaces.js';
import { TileCutter } from './tiles.js';

// Indexing a city takes seconds, so it happens here and not on the thread that answers the map.

const MAX_TILES_KEPT = 100_000;

// Geometry is kept as its text, which is much smaller than its arrays.
const rows = [];
const readFeatures = () => rows.map((row) => ({ ...row, geometry: JSON.parse(row.geometry) }));

let cutter;
let search;

serveTasks({
  add(moreRows) {
    rows.push(...moreRows);
  },
  tile(address) {
    if (!cutter || cutter.tilesKept > MAX_TILES_KEPT) cutter = new TileCutter(readFeatures());
    return { version: workerData.version, bytes: cutter.cut(address) };
  },
  search(query) {
    search ??= createGeocoder(namedPlaces(readFeatures()));
    return search(query);
  },
  close() {},
});
