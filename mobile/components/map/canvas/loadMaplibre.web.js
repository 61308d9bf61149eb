import { keepLoading } from '../../../services/keepLoading';
import { TILE_PROTOCOL } from './basemapStyle';

// MapLibre asks only once for its worker and for each tile in view, so one lost request would leave a blank.

const WORKER_PATH = '/vendor/maplibre-gl-worker.mjs';

async function fetchBytes(path, signal) {
  const response = await fetch(path, { signal });
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return response.arrayBuffer();
}

/** Keeps asking until the tile comes, or MapLibre no longer wants it. */
function loadTile({ url }, { signal }) {
  const path = url.replace(`${TILE_PROTOCOL}://`, '');
  return new Promise((resolve, reject) => {
    const stop = keepLoading(() => fetchBytes(path, signal), { onLoad: (data) => resolve({ data }) });
    signal.addEventListener('abort', () => {
      stop();
      reject(signal.reason);
    });
  });
}

let loaded = null;

export async function loadMaplibre() {
  if (loaded) return loaded;
  const [maplibre, worker] = await Promise.all([
    import('maplibre-gl/dist/maplibre-gl.mjs'),
    fetchBytes(WORKER_PATH),
  ]);
  maplibre.setWorkerUrl(URL.createObjectURL(new Blob([worker], { type: 'text/javascript' })));
  maplibre.addProtocol(TILE_PROTOCOL, loadTile);
  loaded = maplibre;
  return maplibre;
}
