import { z } from 'zod';
import { applicationSchema, rejectionSchema } from '../../rules/schemas/application.js';
import { idField } from '../../rules/schemas/fields.js';
import { submitApplication } from './applying.js';
import { approveApplication, listPending, rejectApplication } from './review.js';
import { applicationReplySchema, toApplication } from './rows.js';

const params = z.object({ id: idField });
const applicationReply = z.object({ application: applicationReplySchema });
const pendingSchema = applicationReplySchema.extend({
  email: z.string().nullable(),
  taxNumberInUse: z.boolean(),
});

const replyWith = (row) => ({ application: toApplication(row) });

export default async function applicationRoutes(app) {
  const { context } = app;

  app.post(
    '/applications',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Apply to add a café',
        body: applicationSchema,
        response: { 201: applicationReply },
      },
    },
    async (request, reply) => {
      const application = await submitApplication(context, request.user.id, request.body);
      return reply.code(201).send(replyWith(application));
    },
  );

  app.get(
    '/admin/applications',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'The pending applications, the longest waiting first',
        response: { 200: z.object({ applications: z.array(pendingSchema) }) },
      },
    },
    async () => ({ applications: await listPending(context) }),
  );

  app.post(
    '/admin/applications/:id/approve',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Approve an application, which creates its café',
        params,
        response: { 200: applicationReply },
      },
    },
    async (request) => replyWith(await approveApplication(context, request.params.id)),
  );

  app.post(
    '/admin/applications/:id/reject',
    {
      config: { access: 'admin' },
      schema: {
        summary: 'Reject an application, with a reason that the applicant sees',
        params,
        body: rejectionSchema,
        response: { 200: applicationReply },
      },
    },
    async (request) => replyWith(await rejectApplication(context, request.params.id, request.body.reason)),
  );
}
