import { z } from 'zod';
import { isoTime } from '../../rules/schemas/replies.js';
import { toJsonList } from '../jsonList.js';
import { reportsOnCafe } from './reports.js';

const reportSchema = z.object({
  offerId: z.string(),
  title: z.string(),
  startsAt: isoTime,
  endsAt: isoTime,
  claimed: z.int(),
  redeemed: z.int(),
  expired: z.int(),
  redemptionRate: z.number(),
  daily: z.array(z.object({ date: z.string(), claimed: z.int(), redeemed: z.int() })),
});

export default async function reportRoutes(app) {
  app.get(
    '/reports',
    {
      config: { access: 'owner' },
      schema: {
        summary: "How much each of the owner's offers has been used, with its last 30 days",
        response: { 200: z.object({ offers: z.array(reportSchema) }) },
      },
    },
    async ({ user }, reply) => {
      const offers = await toJsonList(reportsOnCafe(app.context, user.cafeId));
      return reply.type('application/json').send(`{"offers":${offers}}`);
    },
  );
}
