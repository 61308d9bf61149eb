import { latToY, lonToX } from '../../../rules/mercator.js';

// Web Mercator's square, halved each way at each level. A spot is a cell of the last level, 15 cm across.

export const LAST_LEVEL = 28;
const SPOTS_ACROSS = 2 ** LAST_LEVEL;

const toSpot = (unit) => Math.max(0, Math.min(SPOTS_ACROSS - 1, Math.floor(unit * SPOTS_ACROSS))) | 0;

export const spotOf = ({ lat, lon }) => ({ column: toSpot(lonToX(lon)), row: toSpot(latToY(lat)) });

/** The column or row, at `level`, that holds this column or row of spots. */
export const atLevel = (spot, level) => spot >> (LAST_LEVEL - level);

/** One small integer for a column and a row. Places that share it are too far apart to be in one view. */
export const keyWithinView = (column, row) => (column & 0x3fff) | ((row & 0x3fff) << 14);
