import { z } from 'zod';
import { idField } from '../../rules/schemas/fields.js';
import { publicCafeSchema } from '../../rules/schemas/replies.js';
import { NO_CONTENT } from '../accounts/replies.js';
import { addFavourite, listFavourites, removeFavourite } from './favourites.js';

export default async function favouriteRoutes(app) {
  const { context } = app;

  app.get(
    '/favourites',
    {
      config: { access: 'user' },
      schema: {
        summary: 'The cafés that the caller follows, newest first',
        response: { 200: z.object({ cafes: z.array(publicCafeSchema) }) },
      },
    },
    async ({ user }) => ({ cafes: await listFavourites(context, user.id) }),
  );

  const changeRoute = (method, summary, change) => ({
    method,
    url: '/favourites/:cafeId',
    config: { access: 'user' },
    schema: { summary, params: z.object({ cafeId: idField }), response: NO_CONTENT },
    async handler({ user, params }, reply) {
      await change(context, user.id, params.cafeId);
      return reply.code(204).send();
    },
  });
  app.route(changeRoute('PUT', 'Follows a café', addFavourite));
  app.route(changeRoute('DELETE', 'Stops following a café', removeFavourite));
}
