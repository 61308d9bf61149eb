import { areaCovers, boxOf, boxPolygon, joinBoxes, positionsOf } from '../places/geometry.js';

const STREETS_SAMPLED = 200;
// Bridges and tunnels lie off the land.
const MIN_SHARE_ON_LAND = 0.9;

/**
 * A sea to lay under a map's land, so that the land's outer edge reads as the shore. There is none where
 * the map has its own, or where its land leaves out many of its streets, which would then stand in water.
 */
export function seaUnder(features) {
  const inLayer = (name) => features.filter(({ layer }) => layer === name);
  const lands = inLayer('land').map(({ geometry }) => ({ geometry, box: boxOf(geometry) }));
  if (lands.length === 0 || inLayer('sea').length > 0) return [];

  const streets = inLayer('street');
  const stride = Math.ceil(streets.length / STREETS_SAMPLED);
  const sample = streets
    .filter((_, index) => index % stride === 0)
    .map(({ geometry }) => positionsOf(geometry)[0]);
  const onLand = sample.filter((position) => lands.some((land) => areaCovers(land, position)));
  if (onLand.length < sample.length * MIN_SHARE_ON_LAND) return [];
  return [
    { layer: 'sea', kind: null, name: null, geometry: boxPolygon(joinBoxes(lands.map(({ box }) => box))) },
  ];
}
