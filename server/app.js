import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { guardRoutes } from './http/access.js';
import { drainOnClose, rememberClientAddresses } from './http/connections.js';
import { createHttpServer } from './http/server.js';
import { webApp } from './http/webApp.js';
import { ChangeFeed } from './live/ChangeFeed.js';
import { holdRequestsWhileBehind } from './live/freshness.js';
import { Timekeeper } from './live/Timekeeper.js';

const systemClock = { now: () => Date.now() };

const OPENAPI = {
  openapi: '3.1.0',
  info: { title: 'Cafe Discount Deals', version: '1' },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

/** Each feature's folder has a routes.js, which finds what it needs in `app.context`. */
async function features(app) {
  const { timekeeper } = app.context;
  guardRoutes(app);
  holdRequestsWhileBehind(app, timekeeper);
  await app.register(autoload, {
    dir: fileURLToPath(new URL('.', import.meta.url)),
    matchFilter: (path) => path.endsWith('/routes.js'),
    dirNameRoutePrefix: false,
    forceESM: true,
  });
}

/** Builds the server without listening. `services` (the mailer, `isDemo`, …) join the context. */
export async function buildApp({ db, config, clock = systemClock, logStream, webRoot, ...services }) {
  const app = await createHttpServer(config, { logStream });
  rememberClientAddresses(app);
  drainOnClose(app);
  const feed = new ChangeFeed(db);
  const timekeeper = new Timekeeper({ db, clock, feed, log: app.log });
  timekeeper.addChore(() => feed.prune());
  app.decorate('context', { db, config, clock, feed, timekeeper, log: app.log, ...services });
  app.addHook('onReady', () => timekeeper.start());
  app.addHook('onClose', () => timekeeper.stop());

  await feed.start();
  await app.register(swagger, { openapi: OPENAPI, transform: jsonSchemaTransform });
  await app.register(features);
  await app.register(webApp, { root: webRoot });
  return app;
}
