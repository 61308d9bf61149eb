import { z } from 'zod';
import { cafeChangesSchema } from '../../rules/schemas/cafe.js';
import { idField } from '../../rules/schemas/fields.js';
import { isoTime, publicCafeSchema, publicOfferSchema } from '../../rules/schemas/replies.js';
import { editCafe } from './editing.js';
import { describeCafe } from './page.js';
import { ownCafeSchema } from './replies.js';

const params = z.object({ id: idField });

export default async function cafeRoutes(app) {
  const { context } = app;

  app.get(
    '/cafes/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A café and its visible offers',
        params,
        response: {
          200: z.object({ cafe: publicCafeSchema, offers: z.array(publicOfferSchema), now: isoTime }),
        },
      },
    },
    (request) => describeCafe(context, request.params.id),
  );

  app.patch(
    '/cafes/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: "Change the hours, phone, photo or payment options of the caller's café",
        params,
        body: cafeChangesSchema,
        response: { 200: z.object({ cafe: ownCafeSchema }) },
      },
    },
    async (request) => ({ cafe: await editCafe(context, request.user, request.params.id, request.body) }),
  );
}
