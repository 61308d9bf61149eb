import { boxCentre, offsetPoint, wrapLongitude } from '../../../rules/geo.js';
import { latToY, lonToX, worldPoints, xToLon, yToLat } from '../../../rules/mercator.js';

// A camera is { lat, lon, zoom }: the place at the focus, and how close it is.
// A frame is the map's { width, height } with the `top` and `bottom` that other things cover.

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 19;

const EDGE_MARGIN_POINTS = 28;
/** Cafés drawn closer than this may share a pin. */
const PARTED_POINTS = 64;

export const clampZoom = (zoom) => Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));

/** The middle of the uncovered map, in screen points. */
export const focusOf = ({ width, height, top, bottom }) => ({ x: width / 2, y: (top + height - bottom) / 2 });

/** The box of what lies within so many points of the focus. */
function boxAround(camera, { side, above, below }) {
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

/** How far from the focus a whole pin still shows, clear of the controls, the sheet and the screen's edge. */
function clearReach(frame) {
  const focus = focusOf(frame);
  return {
    x: Math.max(1, focus.x - EDGE_MARGIN_POINTS),
    y: Math.max(1, focus.y - frame.top - EDGE_MARGIN_POINTS),
  };
}

export function isInClearSight(place, camera, frame) {
  const [apart, reach] = [pointsApart(camera, place, camera.zoom), clearReach(frame)];
  return apart.x <= reach.x && apart.y <= reach.y;
}

/** How far apart two places are drawn, as { x, y } points. */
export function pointsApart(a, b, zoom) {
  const world = worldPoints(zoom);
  return {
    x: (Math.abs(wrapLongitude(a.lon - b.lon)) / 360) * world,
    y: Math.abs(latToY(a.lat) - latToY(b.lat)) * world,
  };
}

/** The closest zoom that, with `centre` at the focus, shows a whole pin at every place. */
export function zoomToShow(centre, places, frame) {
  const reach = clearReach(frame);
  const zooms = places.map((place) => {
    const apart = pointsApart(centre, place, 0);
    return Math.log2(Math.min(reach.x / apart.x, reach.y / apart.y));
  });
  return clampZoom(Math.min(...zooms));
}

export function zoomToShowCircle(focus, { centre, metres }, frame) {
  const corners = [metres, -metres].map((reach) => offsetPoint(centre, { north: reach, east: reach }));
  return zoomToShow(focus, corners, frame);
}

/** The widest zoom at which no two of the places share a pin. Infinite for two at one spot. */
export function zoomToPart(places) {
  const gaps = places.flatMap((a, index) => places.slice(index + 1).map((b) => pointsApart(a, b, 0)));
  return Math.log2(PARTED_POINTS / Math.min(...gaps.map(({ x, y }) => Math.max(x, y))));
}

export const cornersOf = ([west, south, east, north]) => [
  { lat: south, lon: west },
  { lat: north, lon: east },
];

export function cameraOnBox(box, frame) {
  const centre = boxCentre(box);
  return { ...centre, zoom: zoomToShow(centre, cornersOf(box), frame) };
}

/** Maps report a camera that has not moved with a little rounding noise. */
export function isSameCamera(a, b) {
  const { x, y } = pointsApart(a, b, a.zoom);
  return x < 2 && y < 2 && Math.abs(a.zoom - b.zoom) < 0.02;
}
