import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import { REFUSALS } from '../../rules/refusals/index.js';
import { ROUTE_TABLE, operationOf, validRequest } from './support/routeTable.js';
import { createListedServer, setScene } from './support/scene.js';

const server = await createListedServer();
after(() => server.close());

const manual = readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8');

function gapsIn(route, scene) {
  const { summary, parameters = [], requestBody, responses, security } = operationOf(server, route);
  const { params, query, body } = validRequest(route, scene);
  const { statuses } = ROUTE_TABLE[route];
  // Where a route declares no reply, the generator writes an empty 200.
  const hasReply = Object.entries(responses).some(([status, { content }]) => content || status !== '200');
  const described = {
    summary,
    parameters: Object.keys({ ...params, ...query }).every((name) =>
      parameters.some((each) => each.name === name),
    ),
    body: !body || requestBody,
    reply: hasReply,
    'sign-in': statuses[0] === statuses[1] || security,
  };
  return Object.keys(described)
    .filter((part) => !described[part])
    .map((part) => `${route}: ${part}`);
}

test('/openapi.json describes every route, with its input and its reply', async () => {
  const scene = await setScene(server);
  assert.deepEqual(
    server.routes.flatMap((route) => gapsIn(route, scene)),
    [],
  );
});

test('the manual lists every route and every refusal', () => {
  const names = [...server.routes.map((route) => route.replace(/:(\w+)/g, '{$1}')), ...Object.keys(REFUSALS)];
  assert.deepEqual(
    names.filter((name) => !manual.includes(`\`${name}\``)),
    [],
  );
});
