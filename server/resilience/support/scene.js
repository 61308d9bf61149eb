import assert from 'node:assert/strict';
import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import sharp from 'sharp';
import { HOUR, toIso } from '../../../rules/time.js';
import { temporaryFolder } from '../../testing/folders.js';
import { startKeyServer } from '../../testing/keyServer.js';
import { MODA } from '../../testing/seeds.js';
import { createTestServer } from '../../testing/testServer.js';
import { UNLIMITED_RATE } from './deployment.js';

export const TAX_NUMBER = '10000000146';

export const CAFE_DRAFT = {
  ...MODA,
  name: 'Vapur Kahve',
  address: 'Rıhtım Caddesi 3',
  phone: '0216 345 00 00',
  paymentOptions: ['cash'],
  hours: { mon: [['08:00', '22:00']] },
  photoUrl: null,
};

export const offerDraft = (now) => ({
  title: 'Brownie',
  category: 'dessert',
  type: 'discount',
  originalPrice: 150_00,
  dealPrice: 100_00,
  giftText: null,
  totalUses: 10,
  perUserLimit: 1,
  startsAt: toIso(now),
  endsAt: toIso(now + HOUR),
});

export const blankImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'tan' }, limitInputPixels: false });

export function photoForm(bytes) {
  const form = new FormData();
  form.set('photo', new Blob([bytes]), 'cafe.jpg');
  return form;
}

export const SMALL_PHOTO = await blankImage(8, 8).jpeg().toBuffer();

/** A test server with every sign-in and no web build. `routes` has each "METHOD /path" that Fastify was given. */
export async function createListedServer() {
  const { providerKeysUrls, close } = await startKeyServer();
  const routes = new Set();
  const listRoutes = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      for (const each of [method].flat()) if (each !== 'HEAD') routes.add(`${each} ${url}`);
    });
  subscribe('fastify.initialization', listRoutes);
  const env = { ...UNLIMITED_RATE, BILLING: 'local', APPLE_CLIENT_IDS: 'app', GOOGLE_CLIENT_IDS: 'app' };
  const server = await createTestServer({ env, providerKeysUrls, webRoot: temporaryFolder() });
  unsubscribe('fastify.initialization', listRoutes);
  await server.app.ready();
  return { ...server, routes: [...routes], close: () => server.close().finally(close) };
}

/** New people, each with the things that a route may be about. */
export async function setScene(server) {
  const { addCafe, addOffer, addUser, clock } = server;
  async function post(path, as, body) {
    const reply = await server.call('POST', path, { as, body });
    assert.equal(reply.status, 201, JSON.stringify(reply.body));
    return reply.body;
  }

  const cafe = await addCafe();
  const offer = await addOffer(cafe);
  const [holder, applicant] = [await addUser(), await addUser()];
  return {
    now: clock.now(),
    cafe,
    offer,
    draft: await addOffer(cafe, { status: 'draft' }),
    owner: cafe.owner,
    holder,
    applicant,
    customer: await addUser(),
    otherOwner: (await addCafe()).owner,
    admin: await addUser({ role: 'admin' }),
    code: (await post(`/offers/${offer.id}/claim`, holder)).code,
    ...(await post('/applications', applicant, { cafeDraft: CAFE_DRAFT, taxNumber: TAX_NUMBER })),
    ...(await post('/photos', cafe.owner, photoForm(SMALL_PHOTO))),
  };
}
