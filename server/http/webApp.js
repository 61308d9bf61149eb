import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import serveFiles from '@fastify/static';

const WEB_ROOT = fileURLToPath(new URL('../../web/', import.meta.url));
const SCREEN_PATHS = ['/deal/:id', '/cafe/:id', '/app/*'];
// Metro puts a content hash in these files' names.
const HASHED_FILE = /[-.][0-9a-f]{32}[.@]/;

export const hasWebBuild = () => existsSync(`${WEB_ROOT}index.html`);

/** Serves the web build, if there is one, with each screen's own address opening the app. */
export async function webApp(app) {
  if (!hasWebBuild()) return;
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
  await app.register(serveFiles, {
    root: WEB_ROOT,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'Cache-Control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  for (const path of SCREEN_PATHS) app.get(path, (request, reply) => reply.sendFile('index.html'));
}
