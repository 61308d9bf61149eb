import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { z } from 'zod';
import { latitudeField, lineOfText, longitudeField } from '../../rules/schemas/fields.js';
import { explainUnreadable, NOT_UTF8, parseAt, parseJsonAt, problemAt } from './problems.js';

const MAX_FILE_MB = 200;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;

const NOT_A_COLLECTION = 'This must be a GeoJSON FeatureCollection';

const collectionSchema = z.object(
  {
    type: z.literal('FeatureCollection', NOT_A_COLLECTION),
    copyright: lineOfText(300).nullish().or(z.literal('')),
    features: z.array(z.unknown(), NOT_A_COLLECTION),
  },
  NOT_A_COLLECTION,
);

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.looseObject({ type: z.string() }).nullable(),
});

// A third number is the altitude.
const position = z.tuple([longitudeField, latitudeField], z.number()).transform(([lon, lat]) => [lon, lat]);
const line = z.array(position).min(2, 'A line needs two positions or more');
const ring = z
  .array(position)
  .min(4, 'A ring needs four positions or more')
  .refine(
    (positions) => String(positions[0]) === String(positions.at(-1)),
    'A ring must end where it begins',
  );
const polygon = z.array(ring).min(1);

const shape = (type, coordinates) => z.object({ type: z.literal(type), coordinates });

export const geometrySchema = z.discriminatedUnion('type', [
  shape('Point', position),
  shape('LineString', line),
  shape('MultiLineString', z.array(line).min(1)),
  shape('Polygon', polygon),
  shape('MultiPolygon', z.array(polygon).min(1)),
]);

/** A tag's text, or null where it is missing or blank. Some tools write a name such as 1453 as a number. */
export const tagField = (maxLength) =>
  z.preprocess(
    (value) => (typeof value === 'object' || value === undefined ? value : String(value).trim()) || null,
    lineOfText(maxLength).nullable(),
  );

async function readText(path) {
  const bytes = await buffer(createReadStream(path, { end: MAX_FILE_BYTES })).catch((error) => {
    throw explainUnreadable(path, error);
  });
  if (bytes.length > MAX_FILE_BYTES) {
    throw problemAt(path, [], `a GeoJSON file may have at most ${MAX_FILE_MB} MB. Split it by area`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw problemAt(path, [], NOT_UTF8);
  }
}

/** Each feature as { where, properties, geometry }. Its reader checks the tags and the geometry that it uses. */
export const locateFeatures = (source, features) =>
  features.map((feature, index) => {
    const where = `${source}, feature ${index + 1}`;
    const { properties, geometry } = parseAt(where, featureSchema, feature);
    return { where, properties: properties ?? {}, geometry };
  });

/** Resolves to a FeatureCollection's { copyright, features }. */
export async function readGeoJson(path) {
  const json = parseJsonAt(path, await readText(path), NOT_A_COLLECTION);
  const { copyright, features } = parseAt(path, collectionSchema, json);
  return { copyright: copyright || null, features: locateFeatures(path, features) };
}
