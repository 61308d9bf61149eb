import { readFact } from './facts.js';

export const MAP_FACT = 'map';

export const NO_MAP = { version: 'none', credits: [], bounds: null };

/** Tiles hold every detail at this zoom, and the browser enlarges them past it. */
export const MAX_TILE_ZOOM = 15;

/** Resolves to { version, credits, bounds } for all that is loaded. Each import makes a new version. */
export const readMapSummary = async (read) => (await readFact(read, MAP_FACT)) ?? NO_MAP;
