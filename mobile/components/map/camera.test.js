import * as fc from 'fast-check';
import { boxContains, offsetPoint, wrapLongitude } from '../../../rules/geo.js';
import { latToY, worldPoints, yToLat } from '../../../rules/mercator.js';
import { between, holds, pointsWithin } from '../../../rules/testing/properties.js';
import {
  boxInView,
  cameraOnBox,
  cornersOf,
  focusOf,
  isSameCamera,
  MAX_ZOOM,
  zoomToPart,
  zoomToShow,
} from './camera';

const frames = fc.record({
  width: between(320, 1400),
  height: between(568, 1000),
  top: between(0, 180),
  bottom: between(0, 260),
});
const centres = fc.oneof(pointsWithin(60), fc.constant({ lat: -17, lon: 179.999 }));
const cameras = fc.tuple(centres, between(9, MAX_ZOOM)).map(([centre, zoom]) => ({ ...centre, zoom }));
const offsets = fc.record({ north: between(-5000, 5000), east: between(-5000, 5000) });

/** Where a place is drawn, in points right of and below the focus. */
const drawnAt = (place, camera) => ({
  x: (wrapLongitude(place.lon - camera.lon) / 360) * worldPoints(camera.zoom),
  y: (latToY(place.lat) - latToY(camera.lat)) * worldPoints(camera.zoom),
});

/** How far a place is drawn from the nearest edge of the map between `top` and the sheet. Negative outside. */
function clearance(place, camera, frame, top = frame.top) {
  const [drawn, focus] = [drawnAt(place, camera), focusOf(frame)];
  const [x, y] = [focus.x + drawn.x, focus.y + drawn.y];
  return Math.min(x, frame.width - x, y - top, frame.height - frame.bottom - y);
}

test('the box in view holds what is drawn from the top of the screen down to the sheet, and nothing else', () => {
  holds(cameras, frames, between(-500, 500), between(-500, 500), (camera, frame, right, down) => {
    const world = worldPoints(camera.zoom);
    const place = {
      lat: yToLat(latToY(camera.lat) + down / world),
      lon: wrapLongitude(camera.lon + (360 * right) / world),
    };
    expect(boxContains(boxInView(camera, frame), place)).toBe(clearance(place, camera, frame, 0) >= 0);
  });
});

test('a window wider than the world has every longitude in view', () => {
  const [west, , east] = boxInView(
    { lat: 0, lon: 29, zoom: 3 },
    { width: 2560, height: 900, top: 0, bottom: 0 },
  );
  expect([west, east]).toEqual([-180, 180]);
});

test('the zoom that shows some places leaves each a whole pin of room, and no more than that', () => {
  holds(centres, frames, fc.array(offsets, { minLength: 1 }), (centre, frame, moves) => {
    const places = moves.map((offset) => offsetPoint(centre, offset));
    const zoom = zoomToShow(centre, places, frame);
    const least = Math.min(...places.map((place) => clearance(place, { ...centre, zoom }, frame)));
    expect(least).toBeGreaterThan(22);
    if (zoom < MAX_ZOOM) expect(least).toBeLessThan(44);
  });
});

test('a camera on a box has its corners clear of the controls and the sheet', () => {
  holds(centres, frames, between(1, 9000), between(1, 9000), (corner, frame, north, east) => {
    const opposite = offsetPoint(corner, { north, east });
    const box = [corner.lon, corner.lat, opposite.lon, opposite.lat];
    for (const place of cornersOf(box))
      expect(clearance(place, cameraOnBox(box, frame), frame)).toBeGreaterThan(22);
  });
});

test("at the zoom that parts some places, the closest two are a pin's width apart, or a little more", () => {
  const moves = fc.uniqueArray(offsets, { minLength: 2, selector: ({ north }) => north });
  holds(centres, moves, (centre, list) => {
    const places = list.map((offset) => offsetPoint(centre, offset));
    const zoom = zoomToPart(places);
    const gaps = places.flatMap((a, index) => places.slice(0, index).map((b) => drawnAt(a, { ...b, zoom })));
    const least = Math.min(...gaps.map(({ x, y }) => Math.hypot(x, y)));
    expect(least).toBeGreaterThan(60);
    expect(least).toBeLessThan(100);
  });
});

test('rounding noise is the same camera, and a pan or a zoom that shows is not', () => {
  holds(cameras, (camera) => {
    const panned = (points) => ({
      ...camera,
      lon: wrapLongitude(camera.lon + (360 * points) / worldPoints(camera.zoom)),
    });
    const others = [panned(1), panned(5), { ...camera, zoom: camera.zoom + 0.1 }];
    expect(others.map((other) => isSameCamera(camera, other))).toEqual([true, false, false]);
  });
});
