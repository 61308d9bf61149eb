import { areaCovers, boxArea, boxOf, indexBoxes } from './geometry.js';

/** Returns `districtsAt(position)`, which gives the named boundaries around it, smallest first. */
export function createDistrictFinder(features) {
  const districts = features
    .filter(({ kind, name }) => kind === 'district' && name)
    .map((feature) => ({ ...feature, box: boxOf(feature.geometry) }))
    .sort((a, b) => boxArea(a.box) - boxArea(b.box));
  if (districts.length === 0) return () => [];

  const index = indexBoxes(districts.map(({ box }) => box));
  return (position) =>
    index
      .search(...position, ...position)
      .sort((a, b) => a - b)
      .map((found) => districts[found])
      .filter((district) => areaCovers(district, position));
}
