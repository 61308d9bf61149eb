import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { waitForAddress } from '../server/testing/processes.js';
import { MOBILE_DIR, resolveInApp } from './expo.js';
import { ensureInstalled } from './support/install.js';
import { localAddress } from './support/network.js';
import { ROOT, announce, fail } from './support/run.js';

const host =
  process.env.REACT_NATIVE_PACKAGER_HOSTNAME ||
  localAddress(networkInterfaces()) ||
  fail("Found no local network. Join the phone's Wi-Fi, or set REACT_NATIVE_PACKAGER_HOSTNAME.");

ensureInstalled();

const demo = spawn(process.execPath, [join(ROOT, 'server/cli.js'), 'demo', ...process.argv.slice(2)], {
  cwd: process.env.INIT_CWD,
  env: { ...process.env, HOST: host },
});
process.on('exit', () => demo.kill());
demo.stdout.pipe(process.stdout);
demo.stderr.pipe(process.stderr);
// It has printed why it did not start.
const address = await waitForAddress(demo).catch(() => process.exit(1));

announce('Scan the QR code with a phone that has Expo Go and is on this network');
// Metro's cache would keep an earlier address.
const expo = spawn(process.execPath, [resolveInApp('expo/bin/cli'), 'start', '--clear'], {
  cwd: MOBILE_DIR,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: address,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});

// Neither is of use alone.
function stopBoth() {
  demo.kill();
  expo.kill();
}
process.on('SIGINT', stopBoth).on('SIGTERM', stopBoth);
for (const child of [demo, expo]) {
  child.on('exit', (status) => {
    if (status) process.exitCode = status;
    stopBoth();
  });
}
