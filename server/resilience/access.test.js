import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import Fastify from 'fastify';
import { guardRoutes } from '../http/access.js';
import { OUTSIDERS, ROUTE_TABLE, callRoute, validRequest } from './support/routeTable.js';
import { TAX_NUMBER, createListedServer, setScene } from './support/scene.js';

const server = await createListedServer();
after(() => server.close());

/** The rows that no outsider's refused call may change. */
function rowsOf({ cafe, offer, draft, code, application }) {
  const ids = {
    cafes: [cafe.id],
    offers: [offer.id, draft.id],
    codes: [code.id],
    applications: [application.id],
  };
  return Promise.all(
    Object.entries(ids).map(([table, list]) =>
      server.db.read.selectFrom(table).selectAll().where('id', 'in', list).orderBy('id').execute(),
    ),
  );
}

function secretsFrom(route, caller, { owner, holder, applicant, code, draft }) {
  const isReviewing = caller === 'admin' && route.includes('/admin/');
  const isApplying = route === 'POST /applications';
  return [
    ...[owner.id, owner.email, holder.id, holder.email, code.id, `"${code.value}"`, draft.id],
    ...(isReviewing ? [] : [applicant.id, applicant.email]),
    ...(isReviewing || isApplying ? [] : [TAX_NUMBER]),
  ];
}

test('the table has every route, and no other', () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), server.routes.toSorted());
});

test('a route that does not say who may call it cannot be added', () => {
  const app = Fastify();
  guardRoutes(app);
  assert.throws(() => app.get('/open-by-mistake', async () => ({})), /must declare config.access/);
});

for (const [route, { statuses, rightful }] of Object.entries(ROUTE_TABLE)) {
  test(`${route} as a stranger, a customer, another café's owner and an admin`, async () => {
    const scene = await setScene(server);
    const callAs = (caller, about = scene) =>
      callRoute(server, route, { ...validRequest(route, about), as: about[caller] });

    for (const [index, caller] of OUTSIDERS.entries()) {
      const before = await rowsOf(scene);
      const { status, body } = await callAs(caller);
      assert.equal(status, statuses[index], `as ${caller}: ${body.error}`);
      if (status >= 400) assert.deepEqual(await rowsOf(scene), before, `as ${caller}`);
      const leaked = secretsFrom(route, caller, scene).filter((secret) =>
        JSON.stringify(body).includes(secret),
      );
      assert.deepEqual(leaked, [], `as ${caller}`);
    }

    // The request itself was good: it was the caller that was refused.
    const [caller, status] = rightful;
    if (!OUTSIDERS.includes(caller)) assert.equal((await callAs(caller)).status, status);
  });
}

test('a token that was never issued counts as no token', async () => {
  const scene = await setScene(server);
  for (const [route, { statuses }] of Object.entries(ROUTE_TABLE)) {
    const { status } = await callRoute(server, route, {
      ...validRequest(route, scene),
      as: { token: 'made-up' },
    });
    assert.equal(status, statuses[OUTSIDERS.indexOf('stranger')], route);
  }
});
