import { wrapLongitude } from '../../../rules/geo.js';
import { latToY, lonToX, worldPoints, xToLon, yToLat } from '../../../rules/mercator.js';

// A camera is { lat, lon, zoom }: the place at the focus, and how close it is.
// A frame is the map's { width, height } with the `top` and `bottom` that other things cover.

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

export const clampZoom = (zoom, min = MIN_ZOOM, max = MAX_ZOOM) => Math.max(min, Math.min(max, zoom));

/** The middle of the uncovered map, in screen points. */
export const focusOf = ({ width, height, top, bottom }) => ({ x: width / 2, y: (top + height - bottom) / 2 });

/** The box of what lies within so many points of the focus. */
export function boxAround(camera, { side, above, below }) {
  const world = worldPoints(camera.zoom);
  const lon = (points) => wrapLongitude(xToLon(lonToX(camera.lon) + points / world));
  const lat = (points) => yToLat(latToY(camera.lat) + points / world);
  const spansWorld = side * 2 >= world;
  return [spansWorld ? -180 : lon(-side), lat(below), spansWorld ? 180 : lon(side), lat(-above)];
}

/** "In view" runs from the top of the screen, under the floating chips, down to the sheet at rest. */
export function boxInView(camera, frame) {
  const focus = focusOf(frame);
  return boxAround(camera, { side: focus.x, above: focus.y, below: frame.height - frame.bottom - focus.y });
}

/** How far apart two places are drawn, as { x, y } points. */
export function pointsApart(a, b, zoom) {
  const world = worldPoints(zoom);
  return {
    x: (Math.abs(wrapLongitude(a.lon - b.lon)) / 360) * world,
    y: Math.abs(latToY(a.lat) - latToY(b.lat)) * world,
  };
}

/** The closest zoom that, with `centre` at the focus, shows every place at least `margin` points from an edge. */
export function zoomToShow(centre, places, frame, margin) {
  const focus = focusOf(frame);
  const room = { x: Math.max(1, focus.x - margin), y: Math.max(1, focus.y - frame.top - margin) };
  const zooms = places.map((place) => {
    const apart = pointsApart(centre, place, 0);
    return Math.log2(Math.min(room.x / apart.x, room.y / apart.y));
  });
  return Math.min(...zooms);
}

/** Maps report a camera that has not moved with a little rounding noise. */
export function isSameCamera(a, b) {
  const { x, y } = pointsApart(a, b, a.zoom);
  return x < 2 && y < 2 && Math.abs(a.zoom - b.zoom) < 0.02;
}
