import { z } from 'zod';

export default async function statusRoutes(app) {
  const { db, isDemo = false } = app.context;

  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: '200 while the database answers',
        response: { 200: z.object({ ok: z.literal(true) }) },
      },
    },
    async () => {
      await db.read.selectFrom('changes').select('id').limit(1).execute();
      return { ok: true };
    },
  );

  app.get(
    '/about',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Whether the offers are made up',
        response: { 200: z.object({ demo: z.boolean() }) },
      },
    },
    async () => ({ demo: isDemo }),
  );

  app.get(
    '/openapi.json',
    {
      config: { access: 'public' },
      schema: { summary: 'This description', response: { 200: z.looseObject({ openapi: z.string() }) } },
    },
    async () => app.swagger(),
  );
}
