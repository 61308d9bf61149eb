import { areaCovers, boxArea, boxOf, indexBoxes, innerPosition } from './geometry.js';

/** Returns `districtsAt(position)`: the smallest named boundary around it, then those that this one lies in. */
export function createDistrictFinder(features) {
  const districts = features
    .filter(({ kind, name }) => kind === 'district' && name)
    .map((feature) => ({ ...feature, box: boxOf(feature.geometry) }))
    .sort((a, b) => boxArea(a.box) - boxArea(b.box));
  if (districts.length === 0) return () => [];

  const index = indexBoxes(districts.map(({ box }) => box));
  const candidatesAt = (position) => index.search(...position, ...position).sort((a, b) => a - b);

  // A position on a border is in two neighbours, so a district's parents are found from well inside it.
  const lineages = districts.map((district, own) => {
    const inside = innerPosition(district.geometry);
    const parents = candidatesAt(inside).filter(
      (other) => other > own && areaCovers(districts[other], inside),
    );
    return [district, ...parents.map((parent) => districts[parent])];
  });

  return (position) =>
    lineages[candidatesAt(position).find((at) => areaCovers(districts[at], position))] ?? [];
}
