import { createHash, randomBytes } from 'node:crypto';
import { z } from 'zod';
import { recordChange } from '../live/changes.js';
import { OperatorError } from '../OperatorError.js';
import { lockFact, writeFact } from '../places/facts.js';
import { boxOf, joinBoxes } from '../places/geometry.js';
import { MAP_FACT, NO_MAP } from '../places/summary.js';
import { statementBatches } from './batches.js';
import { geometrySchema, readGeoJson, tagField } from './geojson.js';
import { classify } from './osmTags.js';
import { parseAt } from './problems.js';
import { seaUnder } from './sea.js';

const OSM_CREDIT = '© OpenStreetMap contributors';

// OpenStreetMap allows a tag 255 characters.
const usedPartsSchema = z.object({ properties: z.object({ name: tagField(255) }), geometry: geometrySchema });

/** Those of `locateFeatures`' features that the map uses, as { layer, kind, name, geometry }. */
export const toMapFeatures = (located) =>
  located.flatMap((feature) => {
    const use = classify(feature);
    if (!use) return [];
    const { properties, geometry } = parseAt(feature.where, usedPartsSchema, feature);
    return { layer: use.layer, kind: use.kind ?? null, name: properties.name, geometry };
  });

/** Resolves to { features, credits, skipped }. */
export async function readMap(path) {
  const file = await readGeoJson(path);
  const features = toMapFeatures(file.features);
  if (features.length === 0) {
    throw new OperatorError(
      `${path} holds no streets or places. Its features need OpenStreetMap tags as properties, such as "highway".`,
    );
  }
  return {
    features,
    credits: [file.copyright ?? OSM_CREDIT],
    skipped: file.features.length - features.length,
  };
}

function toRows(features) {
  const rows = new Map();
  for (const { layer, kind, name, geometry: shape } of features) {
    const geometry = JSON.stringify(shape);
    const id = createHash('sha256').update(`${layer} ${geometry}`).digest('hex').slice(0, 24);
    if (name || !rows.has(id)) rows.set(id, { id, layer, kind, name, geometry });
  }
  // In the order of their key, rows are appended to its index instead of scattered over it.
  return [...rows.keys()].sort().map((id) => rows.get(id));
}

/** Does the long work before the transaction, which PostgreSQL ends if it stays idle. */
export const toMapRows = ({ features, credits }) => ({
  rows: toRows([...seaUnder(features), ...features]),
  boxes: features.length > 0 ? [joinBoxes(features.map(({ geometry }) => boxOf(geometry)))] : [],
  credits,
});

/** Adds a map from `toMapRows` to what is loaded, or with `replace` puts it in its place. */
export async function storeMap(tx, map, { replace = false } = {}) {
  const loaded = await lockFact(tx, MAP_FACT);
  const kept = (!replace && loaded) || NO_MAP;
  if (replace) await tx.deleteFrom('mapFeatures').execute();

  for (const rows of statementBatches(map.rows)) {
    await tx
      .insertInto('mapFeatures')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet((eb) => ({ kind: eb.ref('excluded.kind'), name: eb.ref('excluded.name') })),
      )
      .execute();
  }

  const boxes = [kept.bounds, ...map.boxes].filter(Boolean);
  await writeFact(tx, MAP_FACT, {
    version: randomBytes(6).toString('hex'),
    credits: [...new Set([...kept.credits, ...map.credits])],
    bounds: boxes.length > 0 ? joinBoxes(boxes) : null,
  });
  await recordChange(tx, 'map');
}

/** Loads a GeoJSON file, all or nothing, and resolves to how many { streets, others, skipped } it held. */
export async function importMap(db, path, options) {
  const map = await readMap(path);
  const mapRows = toMapRows(map);
  await db.write((tx) => storeMap(tx, mapRows, options));
  const streets = map.features.filter(({ layer }) => layer === 'street').length;
  return { streets, others: map.features.length - streets, skipped: map.skipped };
}
