import { z } from 'zod';
import { lapseJob } from './lapse.js';
import { describePlan, recordPurchase } from './plans.js';
import { subscriptionSchema, toSubscription } from './rows.js';

export default async function subscriptionRoutes(app) {
  const { context } = app;
  context.timekeeper.addJob(lapseJob(context.db));

  app.get(
    '/plan',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The monthly plan, and how an owner gets it',
        response: {
          200: z.object({
            productId: z.string(),
            price: z.int(),
            days: z.int(),
            acceptsLocalPurchases: z.boolean(),
            supportEmail: z.string().nullable(),
          }),
        },
      },
    },
    async () => describePlan(context),
  );

  app.post(
    '/subscription',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Record a purchase of the plan',
        body: z.object({ receipt: z.object({ store: z.literal('local') }) }),
        response: { 200: z.object({ subscription: subscriptionSchema }) },
      },
    },
    async (request) => {
      const plan = await recordPurchase(context, request.user.id, request.body.receipt);
      return { subscription: toSubscription(plan, context.clock.now()) };
    },
  );
}
