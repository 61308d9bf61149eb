import { parse as parseForm } from 'node:querystring';
import { z } from 'zod';
import { Refusal } from '../../rules/refusals/index.js';
import { PROVIDER_NAMES, SIGN_IN_RETURNS } from '../../rules/signIn.js';
import { configuredProviders } from './providers.js';
import { signInWithProvider } from './providerSignIn.js';
import { sessionSchema, toPublicSession } from './replies.js';

const identityTokenField = z.string().min(1).max(8192);

const relayedAnswerSchema = z.object({
  state: z.string().regex(new RegExp(`^(${Object.keys(SIGN_IN_RETURNS).join('|')})\\.[\\w-]{1,100}$`)),
  id_token: identityTokenField.regex(/^[\w.-]+$/).optional(),
  error: z
    .string()
    .regex(/^\w{1,100}$/)
    .optional(),
});

/** The app cannot receive a form post, so the provider's answer is passed on in a fragment, which no server sees. */
async function relayRoute(app) {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (request, body) => parseForm(body),
  );
  app.post(
    '/auth/relay',
    {
      config: { access: 'public' },
      schema: {
        summary: "Passes a provider's form post on to the app",
        consumes: ['application/x-www-form-urlencoded'],
        body: relayedAnswerSchema,
        response: { 303: z.undefined().describe('Back to the app') },
      },
    },
    async ({ body }, reply) => {
      const [platform] = body.state.split('.');
      return reply
        .header('Cache-Control', 'no-store')
        .redirect(`${SIGN_IN_RETURNS[platform]}#${new URLSearchParams(body)}`, 303);
    },
  );
}

export async function providerRoutes(app) {
  const { context } = app;
  const providers = configuredProviders(context);

  app.get(
    '/auth/providers',
    {
      config: { access: 'public' },
      schema: {
        summary: 'The sign-in providers that are set up',
        response: {
          200: z.object({
            providers: z.array(z.object({ name: z.enum(PROVIDER_NAMES), clientId: z.string() })),
          }),
        },
      },
    },
    async () => ({ providers: providers.map(({ name, clientIds }) => ({ name, clientId: clientIds[0] })) }),
  );

  for (const name of PROVIDER_NAMES) {
    const provider = providers.find((each) => each.name === name);
    app.post(
      `/auth/${name}`,
      {
        config: { access: 'public' },
        schema: {
          summary:
            "Signs in with the provider's identity token, whose nonce is the SHA-256 of `nonce` in hex",
          body: z.object({ identityToken: identityTokenField, nonce: z.string().min(1).max(200) }),
          response: { 200: sessionSchema },
        },
      },
      async ({ body }) => {
        if (!provider) throw new Refusal('provider_off');
        return toPublicSession(await signInWithProvider(context, provider, body));
      },
    );
  }

  await app.register(relayRoute);
}
