import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { temporaryFolder } from '../testing/folders.js';
import { mailServerFor } from '../testing/mailServer.js';
import { assertOneLineFailure } from '../testing/terminal.js';
import { tallyAtOnce } from '../testing/twinServers.js';
import { deploymentFor } from './support/deployment.js';
import { times } from './support/Rush.js';
import { CAFE_DRAFT, SMALL_PHOTO, TAX_NUMBER, offerDraft, photoForm } from './support/scene.js';
import { openSocket } from './support/sockets.js';

const KB = 1024;
const MB = 1024 * KB;
const SMALL_HEAP = { NODE_OPTIONS: '--max-old-space-size=128' };
const MAX_RESIDENT_BYTES = 400 * MB;
const TIME_CAP = { timeout: 120_000 };

const JSON_BODY = { 'content-type': 'application/json' };
const FORM_BODY = { 'content-type': 'multipart/form-data; boundary=edge' };
const formPart = (disposition) => `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;

/** Sends the start of a body and never the rest, so only a server that does not wait for it can answer. */
async function sendUnfinished({ address }, path, { as, headers, start }) {
  const call = request(address + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${as.token}`, ...headers },
  });
  call.write(start);
  const [response] = await once(call, 'response');
  const { error } = await json(response);
  call.on('error', () => {}).destroy();
  return [response.statusCode, error];
}

/** A few hundred bytes that claim to be a square picture this many pixels wide. */
function jpegClaiming(side) {
  const bytes = Buffer.from(SMALL_PHOTO);
  const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(side, frameHeader + 5);
  bytes.writeUInt16BE(side, frameHeader + 7);
  return bytes;
}

const happens = (emitter, name) => new Promise((resolve) => emitter.once(name, () => resolve(name)));

/** The heap's cap does not cover buffers or images. */
function peakResidentBytes({ child }) {
  return Number(/VmHWM:\s*(\d+) kB/.exec(readFileSync(`/proc/${child.pid}/status`, 'utf8'))[1]) * KB;
}

test('sizes, against a server with a small heap', TIME_CAP, async (t) => {
  const deployment = await deploymentFor(t, { env: SMALL_HEAP });
  const { addCafe, addUser } = await deployment.connect();
  const { owner } = await addCafe();
  const server = await deployment.serve();
  const { call } = server;

  await t.test('a JSON body may have 32 KB', async () => {
    const lookUp = (bytes) =>
      call('POST', '/codes/lookup', {
        as: owner,
        body: { value: 'x'.repeat(bytes - '{"value":""}'.length) },
      });
    assert.equal((await lookUp(32 * KB)).body.error, 'not_found');
    assert.equal((await lookUp(32 * KB + 1)).body.error, 'too_large');
  });

  await t.test('a larger one is refused before it has arrived, with or without a stated length', async () => {
    for (const length of [{ 'content-length': 1024 * MB }, {}]) {
      const unfinished = { as: owner, headers: { ...JSON_BODY, ...length }, start: ' '.repeat(33 * KB) };
      assert.deepEqual(await sendUnfinished(server, '/offers', unfinished), [413, 'too_large']);
    }
  });

  await t.test('the address and the headers may have 16 KB together', async () => {
    const long = 'x'.repeat(17 * KB);
    assert.equal((await call('GET', `/offers?bbox=0,0,1,1&q=${long}`)).status, 431);
    assert.equal((await call('GET', '/me', { as: { token: long } })).status, 431);
  });

  await t.test('a search may have 100 characters', async () => {
    for (const path of ['/offers?bbox=0,0,1,1&q=', '/pins?bbox=0,0,1,1&zoom=9&q=', '/geocode?q=']) {
      assert.equal((await call('GET', path + 'a+'.repeat(50))).status, 200, path);
      assert.deepEqual(Object.keys((await call('GET', path + 'a'.repeat(101))).body.fields), ['q'], path);
    }
  });

  await t.test('each text field takes its stated length, and no more', async () => {
    const admin = await addUser({ role: 'admin' });
    const apply = async (changes) =>
      call('POST', '/applications', {
        as: await addUser(),
        body: { cafeDraft: { ...CAFE_DRAFT, ...changes }, taxNumber: TAX_NUMBER },
      });
    const draft = (changes) =>
      call('POST', '/offers', { as: owner, body: { ...offerDraft(Date.now()), ...changes } });
    const reject = async (body) =>
      call('POST', `/admin/applications/${(await apply()).body.application.id}/reject`, { as: admin, body });
    const patchMe = (body) => call('PATCH', '/me', { as: owner, body });
    const limits = [
      [draft, 'title', 60],
      [draft, 'giftText', 80],
      [apply, 'name', 80],
      [apply, 'address', 200],
      [reject, 'reason', 300],
      [patchMe, 'pushToken', 4096],
    ];
    for (const [send, field, length] of limits) {
      assert.ok((await send({ [field]: 'ş'.repeat(length) })).status < 300, field);
      const { body } = await send({ [field]: 'ş'.repeat(length + 1) });
      assert.deepEqual(Object.values(body.fields), [PROBLEMS.tooLong], field);
    }
  });

  await t.test('a body full of faults gets a short reply', async () => {
    const body = { paymentOptions: Array(10_000).fill(0) };
    const reply = await call('POST', '/applications', { as: owner, body: { cafeDraft: body } });
    assert.equal(reply.status, 400);
    assert.ok(Object.keys(reply.body.fields).length <= 20);
  });

  await t.test(
    'an upload over 15 MB is refused before the rest arrives, as a file or as a field',
    async () => {
      for (const disposition of ['name="photo"; filename="cafe.jpg"', 'name="note"']) {
        for (const length of [{ 'content-length': 1024 * MB }, {}]) {
          const start = formPart(disposition) + 'x'.repeat(length['content-length'] ? KB : 16 * MB);
          const unfinished = { as: owner, headers: { ...FORM_BODY, ...length }, start };
          assert.deepEqual(await sendUnfinished(server, '/photos', unfinished), [413, 'photo_too_large']);
        }
      }
    },
  );

  await t.test('a small file that claims billions of pixels is refused unread', async () => {
    const { body } = await call('POST', '/photos', { as: owner, body: photoForm(jpegClaiming(60_000)) });
    assert.deepEqual(body.fields, { photo: PROBLEMS.tooManyPixels });
  });

  await t.test('a socket message over 1 KB ends the connection', async (t) => {
    const socket = openSocket(t, server.address, owner);
    socket.auth.padding = 'x'.repeat(KB);
    const outcome = await Promise.race([happens(socket, 'connect'), happens(socket.io, 'close')]);
    assert.equal(outcome, 'close');
  });

  await t.test('after all that it answers, and its memory stayed small', async (t) => {
    assert.equal((await call('GET', '/health')).status, 200);
    if (process.platform !== 'linux') return;
    t.diagnostic(`Peak memory: ${Math.round(peakResidentBytes(server) / MB)} MB`);
    assert.ok(peakResidentBytes(server) < MAX_RESIDENT_BYTES);
  });
});

test('rates, against a server with a small heap', TIME_CAP, async (t) => {
  // Each case stands behind an address of its own. The limits on mails, claims and sockets scale with this one.
  const env = { ...SMALL_HEAP, RATE_LIMIT_PER_MINUTE: '100', TRUST_PROXY: '127.0.0.1' };
  const deployment = await deploymentFor(t, { env: { ...env, SMTP_URL: (await mailServerFor(t)).url } });
  const { addCafe, addOffer, addUser } = await deployment.connect();
  const cafe = await addCafe();
  const offer = await addOffer(cafe);
  const server = await deployment.serve();
  let clients = 0;

  function flood(count, method, path, requestFor) {
    const headers = { 'x-forwarded-for': `192.0.2.${(clients += 1)}` };
    return tallyAtOnce(count, (index) => server.call(method, path, { headers, ...requestFor?.(index) }));
  }

  await t.test('requests from one address', async () => {
    assert.deepEqual(await flood(150, 'GET', '/offers?bbox=0,0,1,1'), { 200: 100, rate_limited: 50 });
  });

  await t.test('sign-in mails from one address', async () => {
    const toAnyone = (index) => ({ body: { email: `person${index}@example.com` } });
    assert.deepEqual(await flood(30, 'POST', '/auth/email', toAnyone), { 204: 5, rate_limited: 25 });
  });

  await t.test("one account's claims", async () => {
    const as = await addUser();
    const tally = await flood(30, 'POST', `/offers/${offer.id}/claim`, () => ({ as }));
    assert.deepEqual(tally, { 201: 1, already_holding: 4, rate_limited: 25 });
  });

  await t.test("one till's wrong guesses", async () => {
    const guess = () => ({ as: cafe.owner, body: { value: 'no code' } });
    assert.deepEqual(await flood(30, 'POST', '/codes/redeem', guess), { not_found: 20, rate_limited: 10 });
  });

  await t.test("one account's uploads", async () => {
    const upload = () => ({ as: cafe.owner, body: photoForm(SMALL_PHOTO) });
    assert.deepEqual(await flood(30, 'POST', '/photos', upload), { 201: 20, rate_limited: 10 });
  });

  await t.test('new sockets from one address', async (t) => {
    const user = await addUser();
    const outcomes = await times(30, () => {
      const socket = openSocket(t, server.address, user);
      socket.io.reconnection(false);
      return Promise.race(['connect', 'connect_error'].map((event) => happens(socket, event)));
    });
    assert.equal(outcomes.filter((outcome) => outcome === 'connect').length, 10);
  });
});

test(
  'files past their limits are refused in one line by a command with a small heap',
  TIME_CAP,
  async (t) => {
    const { run } = await deploymentFor(t, { env: SMALL_HEAP });
    const oneHugeLine = join(temporaryFolder(), 'huge.json');
    writeFileSync(oneHugeLine, '{"name":"');
    truncateSync(oneHugeLine, 300 * MB);
    const deeplyNested = join(temporaryFolder(), 'nested.json');
    writeFileSync(deeplyNested, '['.repeat(200_000) + ']'.repeat(200_000));

    const cases = [
      ['import', oneHugeLine, /line 1.*at most 4,000,000 characters/],
      ['import', deeplyNested, /line 1/],
      ['import-map', oneHugeLine, /at most 200 MB/],
      ['import-map', deeplyNested, /FeatureCollection/],
    ];
    for (const [command, file, reason] of cases) {
      assertOneLineFailure(await run([command, file]), reason);
    }
  },
);
