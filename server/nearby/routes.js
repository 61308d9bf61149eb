import { BufferPool } from './BufferPool.js';
import { Catalogue } from './Catalogue.js';
import { findNearest } from './nearest.js';
import { findPins } from './pins.js';
import { offersQuerySchema, pinsQuerySchema } from './query.js';
import { JSON_TYPE, offersBody, offersReplySchema, pinsBody, pinsReplySchema } from './replies.js';

const FROM_MEMORY = { access: 'public', answersFromMemory: true };

export default async function nearbyRoutes(app) {
  const { clock, feed } = app.context;
  const catalogue = new Catalogue(app.context);
  const buffers = new BufferPool();
  feed.subscribe((changes) => catalogue.apply(changes));
  await catalogue.load();
  app.addHook('preClose', () => catalogue.close());
  app.addHook('preHandler', (request, reply, done) => {
    if (catalogue.covers(clock.now())) done();
    else catalogue.rewind().then(() => done(), done);
  });

  app.get(
    '/offers',
    {
      config: FROM_MEMORY,
      schema: {
        summary: 'The nearest visible offers in a box, and their cafés',
        querystring: offersQuerySchema,
        response: { 200: offersReplySchema },
      },
    },
    (request, reply) => {
      const now = clock.now();
      const found = findNearest(catalogue.index, request.query, now);
      reply.type(JSON_TYPE).send(offersBody(found, now, (length) => buffers.lend(length, reply.raw)));
    },
  );

  app.get(
    '/pins',
    {
      config: FROM_MEMORY,
      schema: {
        summary: 'Pins and counts for every visible offer in a box',
        querystring: pinsQuerySchema,
        response: { 200: pinsReplySchema },
      },
    },
    (request, reply) => {
      const now = clock.now();
      reply.type(JSON_TYPE).send(pinsBody(findPins(catalogue.index, request.query, now), now));
    },
  );
}
