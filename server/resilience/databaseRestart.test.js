import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ON_POSTGRES } from '../testing/databases.js';
import { UNSYNCED, startCluster } from '../testing/postgresCluster.js';
import { eventually } from '../testing/waiting.js';
import { deploymentFor } from './support/deployment.js';
import { Rush, assertKept, times } from './support/Rush.js';
import { listenAs } from './support/sockets.js';

test('two servers give 503 while PostgreSQL is down, lose nothing, and recover', ON_POSTGRES, async (t) => {
  const cluster = await startCluster(UNSYNCED);
  const deployment = await deploymentFor(t, { url: cluster.url });
  t.after(() => cluster.remove());
  const seeds = await deployment.connect();
  const rush = await Rush.prepare(seeds);
  const servers = await times(2, () => deployment.serve());
  const listener = await seeds.addUser();
  const heard = await listenAs(t, servers[1].address, listener);

  for (const crash of [false, true]) {
    const running = servers.map((server) => rush.run(server));
    await rush.progress(100);
    await cluster.stop({ crash });

    const health = await times(2, (index) => servers[index].call('GET', '/health'));
    const failures = (await Promise.all(running)).flat();
    for (const { status, body } of [...failures, ...health]) {
      assert.deepEqual([status, body.error], [503, 'unavailable']);
    }

    await cluster.start();
    for (const { call } of servers)
      await eventually(async () => (await call('GET', '/health')).status === 200);
    await assertKept(seeds.db, rush.acknowledged);

    const offer = await seeds.addOffer(await seeds.addCafe({ lat: 0, lon: 0 }), { totalUses: 5 });
    const changesBefore = heard.changes;
    const claim = await servers[0].call('POST', `/offers/${offer.id}/claim`, { as: listener });
    assert.equal(claim.status, 201);
    await eventually(() => heard.changes > changesBefore);
    await eventually(async () => {
      const { offers } = (await servers[1].call('GET', '/offers?bbox=0,0,0,0')).body;
      return offers.some(({ id, remainingUses }) => id === offer.id && remainingUses === 4);
    });
  }
});
