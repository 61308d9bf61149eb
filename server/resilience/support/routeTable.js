import { CAFE_DRAFT, SMALL_PHOTO, TAX_NUMBER, offerDraft, photoForm } from './scene.js';

/** The order of each row's `statuses`. None of these owns the scene's café, code or application. */
export const OUTSIDERS = ['stranger', 'customer', 'otherOwner', 'admin'];

const anyone = (status) => ({ statuses: [status, status, status, status], rightful: ['stranger', status] });
const signedIn = (status) => ({ statuses: [401, status, status, status], rightful: ['customer', status] });
const anyOwner = (status) => ({ statuses: [401, 403, status, 403], rightful: ['owner', status] });
const adminOnly = { statuses: [401, 403, 403, 200], rightful: ['admin', 200] };
const itsOwnerOnly = ({ other, own = 200 }) => ({
  statuses: [401, 403, other, 403],
  rightful: ['owner', own],
});

const idOf = (thing) => (scene) => ({ params: { id: scene[thing].id } });
const cafeId = ({ cafe }) => ({ params: { cafeId: cafe.id } });
const scannedCode = ({ code }) => ({ body: { value: code.value } });
const identityToken = () => ({ body: { identityToken: 'header.claims.signature', nonce: 'once' } });
const VIEW = { bbox: '29,40.9,29.1,41', near: '40.98681,29.02752' };

/**
 * Every route: what each outsider gets, who may call it rightfully and what they get, and a valid
 * request about a scene.
 */
export const ROUTE_TABLE = {
  'GET /health': anyone(200),
  'GET /about': anyone(200),
  'GET /openapi.json': anyone(200),

  'GET /offers': { ...anyone(200), request: () => ({ query: VIEW }) },
  'GET /pins': { ...anyone(200), request: () => ({ query: { ...VIEW, zoom: '14' } }) },
  'GET /offers/:id': { ...anyone(200), request: idOf('offer') },
  'GET /cafes/:id': { ...anyone(200), request: idOf('cafe') },
  'GET /geocode': { ...anyone(200), request: () => ({ query: { q: 'moda', near: VIEW.near } }) },
  'GET /geo/city': anyone(200),
  'GET /basemap': anyone(200),
  'GET /tiles/:z/:x/:y': { ...anyone(204), request: () => ({ params: { z: '3', x: '4', y: '2' } }) },

  'POST /auth/email': { ...anyone(204), request: ({ customer }) => ({ body: { email: customer.email } }) },
  'POST /auth/email/verify': {
    ...anyone(401),
    request: ({ owner }) => ({ body: { email: owner.email, code: '914726' } }),
  },
  'GET /auth/providers': anyone(200),
  'POST /auth/apple': { ...anyone(401), request: identityToken },
  'POST /auth/google': { ...anyone(401), request: identityToken },
  'POST /auth/relay': { ...anyone(303), request: () => ({ body: { state: 'web.abc', id_token: 'a.b.c' } }) },
  'POST /auth/sign-out': signedIn(204),
  'GET /me': signedIn(200),
  'PATCH /me': { ...signedIn(200), request: () => ({ body: { notifyEnabled: false, pushToken: 'device' } }) },
  'DELETE /me': signedIn(204),

  'POST /offers/:id/claim': { ...signedIn(201), request: idOf('offer') },
  'GET /codes': signedIn(200),
  'POST /codes/:id/cancel': {
    statuses: [401, 404, 404, 404],
    rightful: ['holder', 200],
    request: idOf('code'),
  },
  'GET /favourites': signedIn(200),
  'PUT /favourites/:cafeId': { ...signedIn(204), request: cafeId },
  'DELETE /favourites/:cafeId': { ...signedIn(204), request: cafeId },
  'GET /notifications': signedIn(200),

  'POST /photos': { ...signedIn(201), request: () => ({ body: photoForm(SMALL_PHOTO) }) },
  'GET /photos/:id': {
    ...anyone(200),
    request: ({ photoUrl }) => ({ params: { id: photoUrl.split('/').at(-1) } }),
  },
  'POST /applications': {
    statuses: [401, 201, 409, 201],
    rightful: ['customer', 201],
    request: () => ({ body: { cafeDraft: CAFE_DRAFT, taxNumber: TAX_NUMBER } }),
  },
  'GET /admin/applications': adminOnly,
  'POST /admin/applications/:id/approve': { ...adminOnly, request: idOf('application') },
  'POST /admin/applications/:id/reject': {
    ...adminOnly,
    request: ({ application }) => ({ params: { id: application.id }, body: { reason: 'No such address' } }),
  },

  'GET /plan': anyone(200),
  'POST /subscription': { ...anyOwner(200), request: () => ({ body: { receipt: { store: 'local' } } }) },
  'PATCH /cafes/:id': {
    ...itsOwnerOnly({ other: 403 }),
    request: ({ cafe, photoUrl }) => ({
      params: { id: cafe.id },
      body: { phone: '0532 123 45 67', paymentOptions: ['meal_card'], hours: CAFE_DRAFT.hours, photoUrl },
    }),
  },
  'GET /panel/offers': anyOwner(200),
  'POST /offers': { ...anyOwner(201), request: ({ now }) => ({ body: offerDraft(now) }) },
  'PATCH /offers/:id': {
    ...itsOwnerOnly({ other: 404 }),
    request: ({ offer, now }) => ({ params: { id: offer.id }, body: offerDraft(now) }),
  },
  'DELETE /offers/:id': { ...itsOwnerOnly({ other: 404, own: 204 }), request: idOf('draft') },
  'POST /offers/:id/publish': { ...itsOwnerOnly({ other: 404 }), request: idOf('draft') },
  'POST /offers/:id/pause': { ...itsOwnerOnly({ other: 404 }), request: idOf('offer') },
  'POST /offers/:id/end': { ...itsOwnerOnly({ other: 404 }), request: idOf('offer') },
  'POST /codes/lookup': { ...itsOwnerOnly({ other: 403 }), request: scannedCode },
  'POST /codes/redeem': { ...itsOwnerOnly({ other: 403 }), request: scannedCode },
  'GET /reports': anyOwner(200),
};

export const validRequest = (route, scene) => ROUTE_TABLE[route].request?.(scene) ?? {};

/** Calls a "METHOD /path". */
export function callRoute({ call }, route, { params, ...request }) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  return call(method, path, request);
}

/** What the served OpenAPI document says of a "METHOD /path". */
export function operationOf({ app }, route) {
  const [method, pattern] = route.split(' ');
  return app.swagger().paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
}
