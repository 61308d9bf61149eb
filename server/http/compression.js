import { brotliCompress, constants as zlib, gzip } from 'node:zlib';
import Negotiator from 'negotiator';

const MIN_LENGTH = 1024;

// The lowest quality that fits 100 offers in 8 KB. A window of 64 KB holds the list, and is quicker to set up.
const BROTLI = { params: { [zlib.BROTLI_PARAM_QUALITY]: 5, [zlib.BROTLI_PARAM_LGWIN]: 16 } };
const GZIP = { level: 5 };

const COMPRESSORS = {
  br: (body, done) => brotliCompress(body, BROTLI, done),
  gzip: (body, done) => gzip(body, GZIP, done),
};
const ENCODINGS = Object.keys(COMPRESSORS);

const isLongJson = (reply, body) =>
  body?.length >= MIN_LENGTH && reply.getHeader('content-type').startsWith('application/json');

/**
 * An onSend hook that compresses on Node's worker threads. @fastify/compress does that only through streams,
 * which cost the server's own thread twice as much. Files, tiles and photos are compressed already.
 */
export function compressJson(request, reply, body, done) {
  if (!request.headers['accept-encoding'] || !isLongJson(reply, body)) return done();
  const encoding = new Negotiator(request).encoding(ENCODINGS, { preferred: ENCODINGS });
  if (!encoding) return done();
  reply.header('content-encoding', encoding).header('vary', 'accept-encoding');
  COMPRESSORS[encoding](body, done);
}
