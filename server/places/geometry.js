import Flatbush from 'flatbush';
import pointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';
import { boxContains } from '../../rules/geo.js';

// GeoJSON geometry, whose positions are [lon, lat].

const LABEL_PRECISION_DEGREES = 0.0002;

export const toPoint = ([lon, lat]) => ({ lat, lon });

export const toPosition = ({ lat, lon }) => [lon, lat];

/** The lines of a street, or the polygons of an area. */
export const partsOf = ({ type, coordinates }) => (type.startsWith('Multi') ? coordinates : [coordinates]);

export function positionsOf(geometry) {
  if (geometry.type === 'Point') return [geometry.coordinates];
  return partsOf(geometry).flat(geometry.type.endsWith('Polygon') ? 2 : 1);
}

export function boxAround(positions) {
  const box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    box[0] = Math.min(box[0], lon);
    box[1] = Math.min(box[1], lat);
    box[2] = Math.max(box[2], lon);
    box[3] = Math.max(box[3], lat);
  }
  return box;
}

export const boxOf = (geometry) => boxAround(positionsOf(geometry));

export const joinBoxes = (boxes) => boxAround(boxes.flatMap((box) => [box.slice(0, 2), box.slice(2)]));

export const boxArea = ([west, south, east, north]) => (east - west) * (north - south);

export const boxPolygon = ([west, south, east, north]) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

/** A spatial index of one or more boxes or positions. It answers with their places in the list. */
export function indexBoxes(boxes) {
  const index = new Flatbush(boxes.length);
  for (const box of boxes) index.add(...box);
  index.finish();
  return index;
}

/** Whether { box, geometry } covers the position. Its edge counts. */
export const areaCovers = ({ box, geometry }, position) =>
  boxContains(box, toPoint(position)) &&
  partsOf(geometry).some((rings) => pointInPolygon(position, rings) !== false);

/** A position well inside an area's largest part, whatever its shape. */
export function innerPosition(geometry) {
  const size = ([outline]) => boxArea(boxAround(outline));
  const largest = partsOf(geometry).reduce((best, part) => (size(part) > size(best) ? part : best));
  return polylabel(largest, LABEL_PRECISION_DEGREES).slice(0, 2);
}
