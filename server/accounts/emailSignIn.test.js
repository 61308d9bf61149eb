import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/time.js';
import { mailServerFor } from '../testing/mailServer.js';
import { serverFor } from '../testing/testServer.js';
import { tallyAtOnce, twinServersFor } from '../testing/twinServers.js';
import { printingMailer, smtpMailer } from './mailers.js';
import { tidyAccounts } from './tidying.js';

const email = 'deniz@example.com';

const ask = (server, address = email, headers = {}) =>
  server.call('POST', '/auth/email', { body: { email: address }, headers });
const verify = (server, code, address = email) =>
  server.call('POST', '/auth/email/verify', { body: { email: address, code } });
const codeIn = (mailText) => /\b\d{6}\b/.exec(mailText)[0];
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function mailedCode(server, address) {
  assert.equal((await ask(server, address)).status, 204);
  return codeIn(server.outbox.at(-1).text);
}

async function startSmtpServer(t) {
  const smtp = await mailServerFor(t);
  return { ...smtp, mailer: smtpMailer({ SMTP_URL: smtp.url, MAIL_FROM: 'deals@example.com' }) };
}

test('a code sent through a real mail server signs in, in either language', async (t) => {
  const { inbox, mailer } = await startSmtpServer(t);
  const server = await serverFor(t, { mailer });
  for (const language of ['en', 'tr']) {
    await ask(server, email, { 'accept-language': language });
    const { to, source } = inbox.pop();
    assert.deepEqual(to, [email]);
    assert.match(source, /^From: deals@example.com/m);
    const { body } = await verify(server, codeIn(source.split('\r\n\r\n')[1]));
    assert.equal((await server.call('GET', '/me', { as: body })).body.user.email, email);
  }
});

test('a mail server that is down gets a clear message, and uses up none of the codes', async (t) => {
  const { stop, mailer } = await startSmtpServer(t);
  await stop();
  const server = await serverFor(t, { mailer, logStream: new PassThrough() });
  for (let attempt = 0; attempt < 7; attempt += 1) {
    const { status, body } = await ask(server);
    assert.deepEqual([status, body.error], [503, 'mail_failed']);
  }
});

test('a refused recipient is not logged', async (t) => {
  const { mailer } = await startSmtpServer(t);
  const logStream = new PassThrough();
  await ask(await serverFor(t, { mailer, logStream }), 'deniz@refused.example');
  const log = String(logStream.read());
  assert.match(log, /RCPT TO/);
  assert.doesNotMatch(log, /deniz/);
});

test("the demo's mailer prints the address and the code on one line", async (t) => {
  const terminal = new PassThrough();
  const server = await serverFor(t, { mailer: printingMailer(terminal) });
  await ask(server);
  const line = String(terminal.read());
  assert.match(line, /^.*deniz@example\.com.*\n$/);
  assert.equal((await verify(server, codeIn(line))).status, 200);
});

test('the mail follows Accept-Language', async (t) => {
  const server = await serverFor(t);
  for (const language of ['tr-TR,tr;q=0.9,en;q=0.8', 'de,tr;q=0.5', 'en-GB,tr;q=0.5', 'de', ';;']) {
    await ask(server, email, { 'accept-language': language });
  }
  assert.deepEqual(
    server.outbox.map((mail) => mail.text.split(' ')[0]),
    ['Giriş', 'Giriş', 'Your', 'Your', 'Your'],
  );
});

test('an address and a code are read as people type them', async (t) => {
  const server = await serverFor(t);
  const known = await server.addUser({ email });
  const code = await mailedCode(server, ' DENİZ@Example.com ');
  const { body } = await verify(server, ` ${code.slice(0, 3)} ${code.slice(3)}\n`, 'Deniz@example.com');
  assert.equal(body.user.id, known.id);
  assert.ok((await ask(server, 'deniz@example.com\r\nBcc: x@example.com')).body.fields.email);
  assert.match((await verify(server, '12345')).body.fields.code, /6 digits/);
});

test('a code works once, for ten minutes, for its own address, until a newer one is sent', async (t) => {
  const server = await serverFor(t);
  const used = await mailedCode(server);
  assert.equal((await verify(server, used, 'other@example.com')).status, 401);
  server.clock.advance(10 * MINUTE - 1);
  assert.equal((await verify(server, used)).status, 200);
  assert.equal((await verify(server, used)).status, 401);

  const late = await mailedCode(server);
  server.clock.advance(10 * MINUTE);
  assert.equal((await verify(server, late)).status, 401);

  const [older, newer] = [await mailedCode(server), await mailedCode(server)];
  if (older !== newer) assert.equal((await verify(server, older)).status, 401);
  assert.equal((await verify(server, newer)).status, 200);
});

test('a code survives four wrong tries and dies at the fifth, across servers', async (t) => {
  const { first, pick } = await twinServersFor(t);
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const code = await mailedCode(first);
    await tallyAtOnce(wrongTries, (index) => verify(pick(index), otherThan(code)));
    assert.equal((await verify(first, code)).status, status);
  }
});

test('the right code sent ten times at once signs in once', async (t) => {
  const { first, pick } = await twinServersFor(t);
  const code = await mailedCode(first);
  assert.deepEqual(await tallyAtOnce(10, (index) => verify(pick(index), code)), { 200: 1, wrong_code: 9 });
});

test('an address gets five codes in any hour, across servers', async (t) => {
  const { first, second, pick } = await twinServersFor(t);
  assert.deepEqual(await tallyAtOnce(20, (index) => ask(pick(index))), { 204: 5, too_many_codes: 15 });
  assert.equal(first.outbox.length + second.outbox.length, 5);
  first.clock.advance(HOUR - 1);
  assert.equal((await ask(first)).status, 429);
  first.clock.advance(1);
  assert.equal((await ask(first)).status, 204);
});

test('an address gets twenty wrong tries a day', async (t) => {
  const { first, pick } = await twinServersFor(t);
  for (let round = 0; round < 4; round += 1) {
    const code = await mailedCode(first);
    await tallyAtOnce(8, (index) => verify(pick(index), otherThan(code)));
  }
  assert.equal((await verify(first, await mailedCode(first))).body.error, 'too_many_wrong_codes');
  first.clock.advance(DAY);
  assert.equal((await verify(first, await mailedCode(first))).status, 200);
});

test('one IP address cannot have mail sent to endless addresses', async (t) => {
  const server = await serverFor(t, { env: { RATE_LIMIT_PER_MINUTE: '200' } });
  const tally = await tallyAtOnce(12, (index) => ask(server, `person${index}@example.com`));
  assert.deepEqual(tally, { 204: 10, rate_limited: 2 });
});

test('tidying deletes what has expired, and nothing that still counts', async (t) => {
  const server = await serverFor(t);
  const count = async (table) => (await server.db.read.selectFrom(table).selectAll().execute()).length;
  const countsAfter = async (wait) => {
    server.clock.advance(wait);
    await tidyAccounts(server.db, server.clock.now());
    return Promise.all(['signInCodes', 'allowances', 'sessions'].map(count));
  };
  await server.addUser();
  await mailedCode(server);
  assert.deepEqual(await countsAfter(MINUTE), [1, 1, 1]);
  assert.deepEqual(await countsAfter(10 * MINUTE), [0, 1, 1]);
  assert.deepEqual(await countsAfter(HOUR), [0, 0, 1]);
  assert.deepEqual(await countsAfter(90 * DAY), [0, 0, 0]);
});
