import { z } from 'zod';
import { findPushes, notificationSchema, tidyPushes } from './pushes.js';
import { ScheduledStarts } from './ScheduledStarts.js';

export default async function notificationRoutes(app) {
  const { context } = app;
  const scheduledStarts = new ScheduledStarts(context);
  context.timekeeper.addJob(scheduledStarts);
  // Tries again after a failure, if no change has prompted that sooner.
  context.timekeeper.addChore((now) => scheduledStarts.apply(now));
  context.timekeeper.addChore((now) => tidyPushes(context.db, now));
  app.addHook('onClose', () => scheduledStarts.stop());

  app.get(
    '/notifications',
    {
      config: { access: 'user' },
      schema: {
        summary: "The last day's pushes to the caller, for offers that are still visible",
        response: { 200: z.object({ notifications: z.array(notificationSchema) }) },
      },
    },
    async ({ user }) => {
      await scheduledStarts.settled();
      const pushes = await findPushes(context, { userIds: [user.id] });
      return { notifications: pushes.map((push) => push.notification) };
    },
  );
}
