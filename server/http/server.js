import { IncomingMessage, ServerResponse } from 'node:http';
import rateLimit from '@fastify/rate-limit';
import Fastify from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { Refusal } from '../../rules/refusals/index.js';
import { MINUTE, SECOND } from '../../rules/time.js';
import { compressJson } from './compression.js';
import { replyWithError } from './errors.js';

const MAX_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120 * SECOND;

const OWN_HOST_ONLY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    // The QR scanner is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

/** Helmet's headers never change, and its Fastify plugin would work them out again for each request. */
function securityHeaders() {
  const response = new ServerResponse(new IncomingMessage());
  const setHeaders = helmet({
    contentSecurityPolicy: OWN_HOST_ONLY,
    // Sign-in providers answer through a pop-up window.
    crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
    // Only Internet Explorer, Flash and filters that browsers have dropped read these.
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  setHeaders(response.req, response, () => {});
  return { ...response.getHeaders() };
}

// A driver's error can carry the row that it refused, so only these parts are logged.
const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Fastify with the limits, headers and error replies that every route shares. */
export async function createHttpServer(config, { logStream = process.stderr } = {}) {
  const app = Fastify({
    // Requests are logged at 'info', with their URLs, so the level must stay above it.
    logger: { level: 'warn', stream: logStream, serializers: { err: describeError } },
    // No line names a request, so none needs a logger of its own.
    childLoggerFactory: (logger) => logger,
    trustProxy: config.TRUST_PROXY ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    // Loading a large catalogue takes longer than the ten seconds that a plugin gets by default.
    pluginTimeout: 0,
    // Fastify's own reply would not be one of our refusals.
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);

  // Clients often send a JSON content type on a call that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );

  const headers = securityHeaders();
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers(headers);
    done();
  });
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: MINUTE,
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });
  app.setNotFoundHandler({ preHandler: app.rateLimit() }, () => {
    throw new Refusal('not_found');
  });
  app.addHook('onSend', compressJson);
  return app;
}
