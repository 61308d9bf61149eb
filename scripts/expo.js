import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const MOBILE_DIR = fileURLToPath(new URL('../mobile/', import.meta.url));

/** Finds a file among the app's dependencies, wherever npm put them. */
export const resolveInApp = (name) => createRequire(`${MOBILE_DIR}package.json`).resolve(name);

/** Runs Expo's command line in mobile/, with no calls to Expo's servers. Exits if it fails. */
export function runExpo(args, env = {}) {
  const { status } = spawnSync(process.execPath, [resolveInApp('expo/bin/cli'), ...args], {
    cwd: MOBILE_DIR,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
