import { parentPort, workerData } from 'node:worker_threads';
import { createGeocoder } from './geocoder.js';
import { namedPlaces } from './namedPlaces.js';
import { createTileCutter } from './tiles.js';

// Indexing a city takes seconds, so it happens here and not on the thread that answers the map.

const features = [];
let cutTile;
let search;

const tasks = {
  add(rows) {
    for (const row of rows) features.push({ ...row, geometry: JSON.parse(row.geometry) });
  },
  tile(address) {
    cutTile ??= createTileCutter(features);
    return { version: workerData.version, bytes: cutTile(address) };
  },
  search(query) {
    search ??= createGeocoder(namedPlaces(features));
    return search(query);
  },
};

parentPort.on('message', ({ task, input }) => parentPort.postMessage(tasks[task](input)));
