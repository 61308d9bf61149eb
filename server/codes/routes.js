import { z } from 'zod';
import { idField } from '../../rules/schemas/fields.js';
import { isoTime, publicOfferSchema } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';
import { limitToShare } from '../accounts/rateShares.js';
import { toJsonList } from '../jsonList.js';
import { cancelCode } from './cancel.js';
import { claimOffer } from './claim.js';
import { expiryJob } from './expiry.js';
import { codesOfUser } from './queries.js';
import { codeSchema } from './replies.js';
import { lookUpCode, redeemCode } from './till.js';

const CLAIMS_SHARE_OF_RATE_LIMIT = 1 / 100;

const params = z.object({ id: idField });
const codeAndOfferSchema = z.object({ code: codeSchema, offer: publicOfferSchema });

function customerRoutes(app) {
  const { context } = app;
  const limitClaims = limitToShare(app, CLAIMS_SHARE_OF_RATE_LIMIT);

  app.post(
    '/offers/:id/claim',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Takes one use of the offer, as a new code',
        params,
        response: { 201: codeAndOfferSchema.extend({ now: isoTime }) },
      },
    },
    async (request, reply) => {
      await limitClaims(request.user.id);
      const claim = await claimOffer(context, request.params.id, request.user.id);
      return reply.code(201).send({ ...claim, now: toIso(context.clock.now()) });
    },
  );

  app.get(
    '/codes',
    {
      config: { access: 'user' },
      schema: {
        summary: "The caller's codes, newest first",
        response: { 200: z.object({ codes: z.array(codeSchema), now: isoTime }) },
      },
    },
    async ({ user }, reply) => {
      const codes = await toJsonList(codesOfUser(context, user.id));
      return reply.type('application/json').send(`{"codes":${codes},"now":"${toIso(context.clock.now())}"}`);
    },
  );

  app.post(
    '/codes/:id/cancel',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Cancels an open code and gives its use back',
        params,
        response: { 200: z.object({ code: codeSchema }) },
      },
    },
    async (request) => ({ code: await cancelCode(context, request.params.id, request.user.id) }),
  );
}

function tillRoutes(app) {
  const route = (summary) => ({
    config: { access: 'owner' },
    // Any text, since a till may scan any QR: what is not a code is "Not found".
    schema: { summary, body: z.object({ value: z.string() }), response: { 200: codeAndOfferSchema } },
  });
  app.post('/codes/lookup', route('Shows what a code is for, without using it'), ({ user, body }) =>
    lookUpCode(app.context, user, body.value),
  );
  app.post('/codes/redeem', route('Redeems a code'), ({ user, body }) =>
    redeemCode(app.context, user, body.value),
  );
}

export default async function codeRoutes(app) {
  const { db, timekeeper } = app.context;
  timekeeper.addJob(expiryJob(db));
  customerRoutes(app);
  tillRoutes(app);
}
