import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, announce, fail, runNode, runNpm } from './run.js';

const readJson = (path) => JSON.parse(readFileSync(path, 'utf8'));

export const isOlder = (version, than) => version.localeCompare(than, 'en', { numeric: true }) < 0;

function checkNodeVersion() {
  const oldest = readJson(join(ROOT, 'package.json')).engines.node.replace('>=', '');
  if (isOlder(process.versions.node, oldest)) {
    fail(`This needs Node.js ${oldest} or later, and found ${process.versions.node}. See https://nodejs.org`);
  }
}

/** Whether npm's own record of what it installed in `root` agrees with the lockfile there. */
export function matchesLockfile(root) {
  const record = join(root, 'node_modules', '.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson(join(root, 'package-lock.json')).packages)
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) =>
      path in installed ? installed[path].version === version : optional,
    );
}

// SQLite's addon is also stale after a change of Node's version.
const canOpenSqlite = () => runNode(['-e', "require('better-sqlite3')(':memory:')"], { stdio: 'ignore' });

/** Installs what is missing or stale. SQLite's is the only install script that runs. */
export function ensureInstalled() {
  checkNodeVersion();
  if (!matchesLockfile(ROOT)) {
    announce('Installing the dependencies (about a minute)');
    if (!runNpm(['ci', '--include=dev', '--ignore-scripts'])) fail('The install failed. npm says why above.');
  }
  if (!canOpenSqlite()) {
    announce('Setting up SQLite (about two minutes where it must be compiled)');
    const onEveryCore = { env: { JOBS: 'max', ...process.env } };
    runNpm(['rebuild', 'better-sqlite3', '--ignore-scripts=false', '--foreground-scripts'], onEveryCore);
    if (!canOpenSqlite()) fail('SQLite was not set up. Compiling it needs Python 3 and a C++ compiler.');
  }
}

/** Installs, then builds the web app unless it is fresh. */
export function ensureBuilt() {
  ensureInstalled();
  if (!runNode(['scripts/build-web.js'])) fail('The web app did not build.');
}
