import Negotiator from 'negotiator';
import { z } from 'zod';
import { emailField, lineOfText } from '../../rules/schemas/fields.js';
import { SIGN_IN_CODE_DIGITS } from '../../rules/signIn.js';
import { ownershipSchema } from '../applications/ownership.js';
import { bearerToken } from '../http/access.js';
import { deleteAccount } from './deletion.js';
import { sendSignInCode, signInWithCode } from './emailSignIn.js';
import { changeSettings, describeAccount } from './profile.js';
import { providerRoutes } from './providerRoutes.js';
import { limitToShare } from './rateShares.js';
import { NO_CONTENT, sessionSchema, toPublicSession, userSchema } from './replies.js';
import { endSession } from './sessions.js';
import { MAIL_LANGUAGES } from './signInMail.js';
import { tidyAccounts } from './tidying.js';

const MAILS_SHARE_OF_RATE_LIMIT = 1 / 20;

const signInCodeField = z
  .string(`Enter the ${SIGN_IN_CODE_DIGITS} digits from the e-mail`)
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_DIGITS}}$`));

const accountSchema = ownershipSchema.extend({ user: userSchema });

function signInRoutes(app) {
  const { context } = app;
  const limitMails = limitToShare(app, MAILS_SHARE_OF_RATE_LIMIT);

  app.post(
    '/auth/email',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Mails a one-time sign-in code, in the language of Accept-Language',
        body: z.object({ email: emailField }),
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      await limitMails(request.ip);
      await sendSignInCode(context, request.body.email, new Negotiator(request).language(MAIL_LANGUAGES));
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/email/verify',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Signs in with the mailed code',
        body: z.object({ email: emailField, code: signInCodeField }),
        response: { 200: sessionSchema },
      },
    },
    async ({ body }) => toPublicSession(await signInWithCode(context, body)),
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'user' }, schema: { summary: 'Ends this session', response: NO_CONTENT } },
    async (request, reply) => {
      await endSession(context, request.user.id, bearerToken(request));
      return reply.code(204).send();
    },
  );
}

function profileRoutes(app) {
  const { context } = app;

  app.get(
    '/me',
    {
      config: { access: 'user' },
      schema: {
        summary: 'The account, with its application, café and plan',
        response: { 200: accountSchema },
      },
    },
    ({ user }) => describeAccount(context, user),
  );

  app.patch(
    '/me',
    {
      config: { access: 'user' },
      schema: {
        summary: 'Changes the notification settings',
        body: z.object({ notifyEnabled: z.boolean().optional(), pushToken: lineOfText(4096).nullish() }),
        response: { 200: accountSchema },
      },
    },
    async ({ user, body }) => describeAccount(context, await changeSettings(context, user, body)),
  );

  app.delete(
    '/me',
    { config: { access: 'user' }, schema: { summary: 'Deletes the account', response: NO_CONTENT } },
    async ({ user }, reply) => {
      await deleteAccount(context, user.id);
      return reply.code(204).send();
    },
  );
}

export default async function accountRoutes(app) {
  const { db, timekeeper } = app.context;
  timekeeper.addChore((now) => tidyAccounts(db, now));
  signInRoutes(app);
  profileRoutes(app);
  await app.register(providerRoutes);
}
