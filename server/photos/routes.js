import multipart from '@fastify/multipart';
import { z } from 'zod';
import { idField } from '../../rules/schemas/fields.js';
import { encodePhoto } from './encoding.js';
import { countUpload, loadPhoto, savePhoto, tidyPhotos } from './store.js';
import { FORM_LIMITS, readUpload } from './upload.js';

// Only describes: a file is streamed past the route's schemas.
const BYTES = { type: 'string', format: 'binary' };

export default async function photoRoutes(app) {
  const { context } = app;
  context.timekeeper.addChore((now) => tidyPhotos(context.db, now));
  await app.register(multipart, { limits: FORM_LIMITS });

  app.post(
    '/photos',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Upload a JPEG, PNG or WebP photo as the one file of a multipart form',
        consumes: ['multipart/form-data'],
        body: z.unknown().meta({ type: 'object', properties: { photo: BYTES } }),
        response: { 201: z.object({ photoUrl: z.string() }) },
      },
    },
    async (request, reply) => {
      await countUpload(context, request.user.id);
      const sizes = await encodePhoto(await readUpload(request));
      return reply.code(201).send({ photoUrl: await savePhoto(context, request.user.id, sizes) });
    },
  );

  app.get(
    '/photos/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A photo, as a JPEG',
        params: z.object({ id: idField }),
        querystring: z.object({ size: z.enum(['large', 'thumbnail']).default('large') }),
        response: { 200: { content: { 'image/jpeg': { schema: z.unknown().meta(BYTES) } } } },
      },
    },
    async (request, reply) => {
      const bytes = await loadPhoto(context, request.params.id, request.query.size);
      return reply
        .type('image/jpeg')
        .header('Cache-Control', 'public, max-age=31536000, immutable')
        .send(bytes);
    },
  );
}
