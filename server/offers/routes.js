import { z } from 'zod';
import { idField } from '../../rules/schemas/fields.js';
import { offerChangesSchema, offerFields, withOfferRules } from '../../rules/schemas/offer.js';
import { isoTime, publicCafeSchema, publicOfferSchema } from '../../rules/schemas/replies.js';
import { toIso } from '../../rules/time.js';
import { codeSchema } from '../codes/replies.js';
import { createDraft, deleteDraft, editOffer, endOffer, pauseOffer, publishOffer } from './lifecycle.js';
import { describeOffer, offersOfCafe } from './queries.js';
import { toOwnOffer } from './rows.js';

const params = z.object({ id: idField });

const newOfferSchema = withOfferRules(
  offerFields.extend({
    draftId: idField.optional().describe('An id of your making. A repeat saves over that draft'),
  }),
);

const ownOfferSchema = publicOfferSchema.extend({
  totalUses: z.int(),
  usesClaimed: z.int(),
  usesRedeemed: z.int(),
});
const offerReply = z.object({ offer: ownOfferSchema });

const STEPS = [
  ['publish', publishOffer, 'Publish a draft, or resume a paused offer'],
  ['pause', pauseOffer, 'Take an offer off the map until it is resumed'],
  ['end', endOffer, 'End an offer for good'],
];

export default async function offerRoutes(app) {
  const { context } = app;
  const { db, clock } = context;
  const replyWith = (offer) => ({ offer: toOwnOffer(offer, clock.now()) });

  app.get(
    '/offers/:id',
    {
      config: { access: 'optional' },
      schema: {
        summary: "Any offer but a draft, with its café and the caller's latest code",
        params,
        response: {
          200: z.object({
            offer: publicOfferSchema,
            cafe: publicCafeSchema,
            myCode: codeSchema.nullable(),
            now: isoTime,
          }),
        },
      },
    },
    (request) => describeOffer(context, request.params.id, request.user),
  );

  app.get(
    '/panel/offers',
    {
      config: { access: 'owner' },
      schema: {
        summary: "All of the owner's offers, the latest ending first",
        response: { 200: z.object({ offers: z.array(ownOfferSchema), now: isoTime }) },
      },
    },
    async (request) => {
      const offers = await offersOfCafe(db.read, request.user.cafeId).selectAll().execute();
      const now = clock.now();
      return { offers: offers.map((offer) => toOwnOffer(offer, now)), now: toIso(now) };
    },
  );

  app.post(
    '/offers',
    {
      config: { access: 'owner' },
      schema: { summary: 'Save a new offer as a draft', body: newOfferSchema, response: { 201: offerReply } },
    },
    async (request, reply) => {
      const offer = await createDraft(context, request.user, request.body);
      return reply.code(201).send(replyWith(offer));
    },
  );

  app.patch(
    '/offers/:id',
    {
      config: { access: 'owner' },
      schema: {
        summary: 'Change an offer that has not ended',
        params,
        body: offerChangesSchema,
        response: { 200: offerReply },
      },
    },
    async (request) => replyWith(await editOffer(context, request.user, request.params.id, request.body)),
  );

  app.delete(
    '/offers/:id',
    {
      config: { access: 'owner' },
      schema: { summary: 'Delete a draft', params, response: { 204: z.undefined() } },
    },
    async (request, reply) => {
      await deleteDraft(context, request.user, request.params.id);
      return reply.code(204).send();
    },
  );

  for (const [name, step, summary] of STEPS) {
    app.post(
      `/offers/:id/${name}`,
      { config: { access: 'owner' }, schema: { summary, params, response: { 200: offerReply } } },
      async (request) => replyWith(await step(context, request.user, request.params.id)),
    );
  }
}
