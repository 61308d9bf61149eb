import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { inspect } from 'node:util';
import fc from 'fast-check';
import { REFUSALS } from '../../rules/refusals/index.js';
import { ROUTE_TABLE, callRoute, operationOf, validRequest } from './support/routeTable.js';
import { CAFE_DRAFT, TAX_NUMBER, createListedServer, offerDraft, setScene } from './support/scene.js';

const CODE_LOOKALIKES = [
  '<script>alert(1)</script> &amp; <b>',
  "'); DROP TABLE offers; --",
  '" OR 1=1 /* %_ ? $1 $& \\',
  '☕👩🏽‍🍳 İıŞğ ${x} {{x}}',
];

const ODD_TEXTS = [
  ...CODE_LOOKALIKES,
  ...['', ' ', 'a\0b', 'a\r\nBcc: b@example.com', '%', '..', '__proto__', 'constructor', 'x'.repeat(5000)],
  ...['-1', 'NaN', '1e999', '9999-12-31T23:59:59-05:00', '0000-01-01T00:00:00+03:00', '2027-02-30T00:00:00Z'],
];

const MISSING = undefined;
const ODD_VALUES = [
  ...ODD_TEXTS,
  ...[MISSING, null, true, 0, -1, 0.5, 2 ** 31, 1e308, '\ud83d', [], [null], ['a', 'b'], {}, { length: 1 }],
];

const BROKEN_BODIES = [
  ['application/json', '{"title":'],
  ['application/json', 'null'],
  ['application/json', '{"__proto__":{"role":"admin"}}'],
  ['application/json', '['.repeat(15_000) + ']'.repeat(15_000)],
  ['application/json', Buffer.from([0xff, 0xfe, 0x00])],
  ['application/x-www-form-urlencoded', 'a=%&state=%00'],
  ['application/xml', '<a/>'],
  ['text/plain', 'hello'],
  ['multipart/form-data', 'no boundary'],
  [
    'multipart/form-data; boundary=x',
    '--x\r\nContent-Disposition: form-data; name="a"; filename="a"\r\n\r\ncut',
  ],
];

const SEEDED_MIXES = 15;

const server = await createListedServer();
after(() => server.close());

const isContainer = (value) => Array.isArray(value) || value?.constructor === Object;

const pathsInside = (value, path) =>
  isContainer(value)
    ? Object.entries(value).flatMap(([key, inner]) => [[...path, key], ...pathsInside(inner, [...path, key])])
    : [];

/** The path to each field that the route takes, such as ['body', 'cafeDraft', 'name']. */
function fieldsOf(route, { body }) {
  const { parameters = [], requestBody } = operationOf(server, route);
  const declared = requestBody?.content['application/json']?.schema.properties ?? {};
  return [
    ...parameters.map((parameter) => [parameter.in === 'path' ? 'params' : 'query', parameter.name]),
    ...pathsInside({ ...Object.fromEntries(Object.keys(declared).map((name) => [name])), ...body }, ['body']),
  ];
}

function withField(target, [key, ...rest], value) {
  const copy = Array.isArray(target) ? [...target] : { ...target };
  copy[key] = rest.length > 0 ? withField(copy[key], rest, value) : value;
  if (copy[key] === MISSING) delete copy[key];
  return copy;
}

/** An address holds only text, though a query may leave a field out or give it twice. */
function valuesFor([part]) {
  if (part === 'body') return ODD_VALUES;
  return part === 'query' ? [...ODD_TEXTS, MISSING, ['1', '2']] : ODD_TEXTS;
}

/** Each odd value in each field alone, then seeded mixes of random values. A case lists [field, value]. */
function casesFor(fields) {
  if (fields.length === 0) return [];
  const anyChange = fc.constantFrom(...fields).chain((field) => {
    const text = fc.string({ unit: 'binary' });
    return fc.tuple(fc.constant(field), field[0] === 'body' ? fc.oneof(text, fc.jsonValue()) : text);
  });
  return [
    ...fields.flatMap((field) => valuesFor(field).map((value) => [[field, value]])),
    ...fc.sample(fc.array(anyChange, { minLength: 1, maxLength: 3 }), { numRuns: SEEDED_MIXES, seed: 7 }),
  ];
}

function assertAnswered({ status, body }, sent) {
  const about = `${status} for ${inspect(sent, { depth: 4, maxStringLength: 60 })}`;
  assert.ok(status < 500, about);
  if (status < 400) return;
  assert.equal(REFUSALS[body.error]?.status, status, about);
  if (status === 400) assert.ok(Object.keys(body.fields).length > 0, about);
}

/** What was accepted must not break a later reply. */
async function assertStillReadable({ cafe, offer, owner, customer, applicant }, sent) {
  const reads = [
    [owner, ['/me', '/panel/offers', '/reports', `/cafes/${cafe.id}`, `/offers/${offer.id}`]],
    [customer, ['/me']],
    [applicant, ['/me']],
  ];
  for (const [as, paths] of reads) {
    for (const path of paths) assertAnswered(await server.call('GET', path, { as }), { path, after: sent });
  }
}

for (const route of server.routes) {
  const isRead = route.startsWith('GET ');

  test(`${route} answers odd input without failing`, async () => {
    const [caller] = ROUTE_TABLE[route].rightful;
    let scene = await setScene(server);
    const fields = fieldsOf(route, validRequest(route, scene));

    async function send(alter, sent) {
      const reply = await callRoute(
        server,
        route,
        alter({ ...validRequest(route, scene), as: scene[caller] }),
      );
      assertAnswered(reply, sent);
      const mayHaveWritten = !isRead && reply.status < 400;
      if (mayHaveWritten) await assertStillReadable(scene, sent);
      // The next case must get as far as this one did.
      if (mayHaveWritten || reply.status === 429) scene = await setScene(server);
    }

    for (const changes of casesFor(fields)) {
      await send(
        (request) => changes.reduce((changed, change) => withField(changed, ...change), request),
        changes,
      );
    }
    for (const [type, body] of isRead ? [] : BROKEN_BODIES) {
      await send((request) => ({ ...request, body, headers: { 'content-type': type } }), { type, body });
    }
    const names = ['authorization', 'accept-language', 'accept-encoding', 'x-forwarded-for', 'if-none-match'];
    const headers = Object.fromEntries(names.map((name) => [name, `;q=,${CODE_LOOKALIKES[1]}`]));
    await send((request) => ({ ...request, headers }), headers);
  });
}

for (const text of CODE_LOOKALIKES) {
  test(`${text} comes back as the same text`, async () => {
    const { customer, admin, holder, applicant, application, now } = await setScene(server);
    async function replyTo(method, path, as, body) {
      const reply = await server.call(method, path, { as, body });
      assert.match(reply.headers['content-type'], /^application\/json/);
      return reply.body;
    }

    await replyTo('POST', `/admin/applications/${application.id}/reject`, admin, { reason: text });
    const cafeDraft = {
      ...CAFE_DRAFT,
      name: text,
      address: text,
      lat: CODE_LOOKALIKES.indexOf(text),
      lon: 0,
    };
    const applied = await replyTo('POST', '/applications', customer, { cafeDraft, taxNumber: TAX_NUMBER });
    await replyTo('POST', `/admin/applications/${applied.application.id}/approve`, admin);
    await replyTo('POST', '/subscription', customer, { receipt: { store: 'local' } });
    const gift = { ...offerDraft(now), type: 'gift', title: text, giftText: text };
    const { offer } = await replyTo('POST', '/offers', customer, gift);
    await server.call('PUT', `/favourites/${offer.cafeId}`, { as: holder });
    await replyTo('POST', `/offers/${offer.id}/publish`, customer);

    const search = new URLSearchParams({ bbox: `0,${cafeDraft.lat},0,${cafeDraft.lat}`, q: text });
    const { offers, cafes } = await replyTo('GET', `/offers?${search}`);
    const { code } = await replyTo('POST', `/offers/${offer.id}/claim`, holder);
    const [push] = (await replyTo('GET', '/notifications', holder)).notifications;
    const [report] = (await replyTo('GET', '/reports', customer)).offers;
    const { rejectReason } = (await replyTo('GET', '/me', applicant)).application;
    const texts = [offers[0].title, offers[0].giftText, cafes[0].name, cafes[0].address, code.giftText];
    assert.deepEqual(new Set([...texts, push.title, push.body, report.title, rejectReason]), new Set([text]));
  });
}
