import { Refusal } from '../../rules/refusals/index.js';
import { findSessionUser } from '../accounts/sessions.js';

/** What each `config.access` asks of the signed-in user. `public` and `optional` need none. */
const REQUIREMENTS = {
  user: () => true,
  owner: (user) => user.cafeId != null,
  admin: (user) => user.role === 'admin',
};

export const bearerToken = (request) => /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Every route must say who may call it, so that none is open by mistake. Sets `request.user`. */
export function guardRoutes(app) {
  app.decorateRequest('user', null);
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (access === 'public') return;
    if (access !== 'optional' && !REQUIREMENTS[access]) {
      throw new Error(`${route.method} ${route.url} must declare config.access`);
    }
    route.schema = {
      ...route.schema,
      security: access === 'optional' ? [{}, { bearer: [] }] : [{ bearer: [] }],
    };
    const identify = async (request, reply) => {
      reply.header('cache-control', 'no-store');
      const token = bearerToken(request);
      request.user = token ? await findSessionUser(app.context, token) : null;
      if (access === 'optional') return;
      if (!request.user) throw new Refusal('signed_out');
      if (!REQUIREMENTS[access](request.user)) throw new Refusal('forbidden');
    };
    route.onRequest = [route.onRequest ?? [], identify].flat();
  });
}
