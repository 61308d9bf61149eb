import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { z } from 'zod';
import { MAX_QUERY_LENGTH } from '../../rules/search.js';
import { nearField } from '../nearby/query.js';
import { Atlas } from './Atlas.js';
import { cityOfAddress } from './cityOfAddress.js';
import { MAX_TILE_ZOOM } from './summary.js';

const PUBLIC = { access: 'public' };
const TILE_TYPE = 'application/vnd.mapbox-vector-tile';

const pointFields = { lat: z.number(), lon: z.number() };
const boxField = z.array(z.number()).length(4);

const wholeNumber = z.coerce.number().int().min(0);
const tileAddressSchema = z
  .object({ z: wholeNumber.max(MAX_TILE_ZOOM), x: wholeNumber, y: wholeNumber })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'There is no such tile at this zoom');

function addBasemapRoutes(app, atlas) {
  app.get(
    '/basemap',
    {
      config: PUBLIC,
      schema: {
        summary: "What the browser's map can draw; `bounds` is null until a map is loaded",
        response: {
          200: z.object({
            version: z.string(),
            attribution: z.string().nullable(),
            bounds: boxField.nullable(),
            maxzoom: z.int(),
          }),
        },
      },
    },
    async (request, reply) => {
      const { version, credits, bounds } = await atlas.summary();
      reply.header('Cache-Control', 'no-cache');
      return { version, attribution: credits.join('; ') || null, bounds, maxzoom: MAX_TILE_ZOOM };
    },
  );

  app.get(
    '/tiles/:z/:x/:y',
    {
      config: PUBLIC,
      schema: {
        summary: "A vector tile, cached for good when `v` is /basemap's version; 204 when it is empty",
        params: tileAddressSchema,
        querystring: z.object({ v: z.string().optional() }),
        response: { 200: { content: { [TILE_TYPE]: { schema: z.unknown() } } }, 204: z.undefined() },
      },
    },
    async (request, reply) => {
      const { version, tile } = await atlas.tile(request.params);
      const isCurrent = request.query.v === version;
      reply.header('Cache-Control', isCurrent ? 'public, max-age=31536000, immutable' : 'no-cache');
      if (!tile) return reply.code(204).send();
      reply.type(TILE_TYPE).header('Vary', 'Accept-Encoding');
      if (!request.headers['accept-encoding']?.includes('gzip')) return promisify(gunzip)(tile);
      return reply.header('Content-Encoding', 'gzip').send(tile);
    },
  );
}

function addLookupRoutes(app, atlas) {
  app.get(
    '/geocode',
    {
      config: PUBLIC,
      schema: {
        summary: 'Streets, districts and parks by the beginnings of their words, best first',
        querystring: z.object({ q: z.string().max(MAX_QUERY_LENGTH), near: nearField }),
        response: {
          200: z.object({
            places: z.array(z.object({ label: z.string(), ...pointFields, bounds: boxField.optional() })),
          }),
        },
      },
    },
    async (request) => ({ places: await atlas.search(request.query) }),
  );

  app.get(
    '/geo/city',
    {
      config: PUBLIC,
      schema: {
        summary: "The city that the caller's IP address is in, by DB-IP; else the default city",
        response: { 200: z.object({ city: z.string(), ...pointFields }) },
      },
    },
    async (request, reply) => {
      reply.header('Cache-Control', 'no-store');
      return (await cityOfAddress(request.ip)) ?? app.context.config.DEFAULT_CITY;
    },
  );
}

export default async function placeRoutes(app) {
  const atlas = new Atlas(app.context);
  app.addHook('onClose', () => atlas.close());
  addBasemapRoutes(app, atlas);
  addLookupRoutes(app, atlas);
}
