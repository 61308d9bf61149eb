import assert from 'node:assert/strict';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../../server/testing/folders.js';
import { isOlder, matchesLockfile } from './install.js';
import { localAddress } from './network.js';

test("Node's versions compare as numbers", () => {
  const tooOld = ['8.17.0', '18.20.8', '20.9.0', '20.19.3', '20.19.4', '20.20.0', '100.0.0'].filter(
    (version) => isOlder(version, '20.19.4'),
  );
  assert.deepEqual(tooOld, ['8.17.0', '18.20.8', '20.9.0', '20.19.3']);
});

test('an install is stale when a needed package is missing or at another version', () => {
  const root = temporaryFolder();
  const write = (path, packages) => writeFileSync(join(root, path), JSON.stringify({ packages }));
  const matchesWith = (installed) => {
    write('node_modules/.package-lock.json', installed);
    return matchesLockfile(root);
  };
  write('package-lock.json', {
    '': { version: '1.0.0' },
    'node_modules/zod': { version: '4.0.0' },
    'node_modules/fsevents': { version: '2.0.0', optional: true },
  });
  assert.equal(matchesLockfile(root), false);

  mkdirSync(join(root, 'node_modules'));
  assert.equal(matchesWith({}), false);
  assert.equal(matchesWith({ 'node_modules/zod': { version: '3.0.0' } }), false);
  assert.equal(matchesWith({ 'node_modules/zod': { version: '4.0.0' } }), true);
});

test("the phone gets the Wi-Fi's address, not Docker's or the loopback", () => {
  const lo = [{ address: '127.0.0.1' }, { address: '::1' }];
  const docker0 = [{ address: '172.17.0.1' }];
  const wlan0 = [{ address: 'fe80::1' }, { address: '192.168.1.20' }];
  assert.equal(localAddress({ lo, docker0, wlan0 }), '192.168.1.20');
  assert.equal(localAddress({ lo }), undefined);
});
