import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { mailServerFor } from '../testing/mailServer.js';
import { MODA } from '../testing/seeds.js';
import { deploymentFor } from './support/deployment.js';
import { ROUTE_TABLE, callRoute, validRequest } from './support/routeTable.js';
import { TAX_NUMBER, setScene } from './support/scene.js';
import { listenAs } from './support/sockets.js';

const POSITIONS = [MODA.lat, MODA.lon].map(String);

/** From now on each write fails as only a bug would make it, and PostgreSQL's error quotes the row. */
async function breakEveryWrite(db) {
  const tables = await db.read.introspection.getTables();
  const refusalsFor = (table) =>
    db.engine === 'postgres'
      ? [`alter table "${table}" add check (false) not valid`]
      : ['insert', 'update'].map(
          (event) =>
            `create trigger "${table}_${event}" before ${event} on "${table}" begin select raise(abort, 'No'); end`,
        );
  for (const statement of tables.flatMap(({ name }) => refusalsFor(name))) {
    await db.write((tx) => sql.raw(statement).execute(tx));
  }
}

test('what `serve` prints holds no token, code, e-mail address or position, even as it fails', async (t) => {
  const mail = await mailServerFor(t);
  const deployment = await deploymentFor(t, { env: { SMTP_URL: mail.url, BILLING: 'local' } });
  const seeds = await deployment.connect();
  const server = await deployment.serve();
  const secrets = [...POSITIONS, TAX_NUMBER, '@example.com', '@refused.example'];

  async function newScene() {
    const scene = await setScene({ ...seeds, clock: Date, call: server.call });
    secrets.push(scene.code.value, ...Object.values(scene).flatMap(({ token }) => token ?? []));
    return scene;
  }
  const callRightfully = (route, scene) =>
    callRoute(server, route, { ...validRequest(route, scene), as: scene[ROUTE_TABLE[route].rightful[0]] });

  for (const route of Object.keys(ROUTE_TABLE)) await callRightfully(route, await newScene());

  const scene = await newScene();
  const { email } = scene.customer;
  await server.call('POST', '/auth/email', { body: { email: 'nobody@refused.example' } });
  await server.call('POST', '/auth/email', { body: { email } });
  const [code] = mail.codesFor(email);
  await server.call('GET', `/nowhere/${email}?near=${POSITIONS}`);
  await server.call('GET', `/%zz?near=${POSITIONS}`);
  await listenAs(t, server.address, scene.customer);

  await breakEveryWrite(seeds.db);
  assert.equal((await server.call('POST', '/auth/email/verify', { body: { email, code } })).status, 500);
  for (const route of Object.keys(ROUTE_TABLE)) await callRightfully(route, scene);
  await server.stop('SIGTERM');

  const printed = server.stdout + server.stderr;
  assert.match(printed, /did not take a sign-in mail/);
  assert.match(printed, /"route":"POST \/applications"/);
  assert.deepEqual(
    secrets.filter((secret) => printed.includes(secret)),
    [],
  );
  // Six digits may be a process's id or part of a time.
  assert.doesNotMatch(printed, new RegExp(`(?<!"pid":|\\d)${code}(?!\\d)`));
});
