import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';

const WEB_ROOT = fileURLToPath(new URL('../../web/', import.meta.url));
const SCREEN_PATHS = ['/deal/:id', '/cafe/:id', '/app/*'];
// Metro puts a content hash in these files' names.
const HASHED_FILE = /[-.][0-9a-f]{32}[.@]/;

export const hasWebBuild = (root = WEB_ROOT) => existsSync(join(root, 'index.html'));

function setCacheHeaders(response, path) {
  const isHashed = HASHED_FILE.test(basename(path));
  response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
  response.setHeader('Vary', 'Accept-Encoding');
}

/** Serves the web build, if there is one, with each screen's own address opening the app. */
export async function webApp(app, { root = WEB_ROOT }) {
  if (!hasWebBuild(root)) return;
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  await app.register(serveFiles, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheHeaders,
  });
  for (const path of SCREEN_PATHS) app.get(path, (request, reply) => reply.sendFile('index.html'));
}
