// Installs the package as a user would, from a tarball and from git, and checks what it serves.
// The git install takes the last commit, not the working tree. Needs Linux or macOS.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { temporaryFolder } from '../server/testing/folders.js';
import { waitForAddress } from '../server/testing/processes.js';
import { ensureInstalled } from './support/install.js';
import { ROOT, announce, runNpm } from './support/run.js';

const APP_ONLY_PACKAGE = /node_modules\/(@?expo|@?react|metro)/;

// A user's shell has none of the settings that npm gives to this project's scripts.
const userEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|DATABASE_URL$)/.test(name),
  ),
);

function packedTarball() {
  const folder = temporaryFolder();
  assert.ok(runNpm(['pack', '--loglevel=warn', '--pack-destination', folder]), 'npm pack failed');
  return join(folder, readdirSync(folder)[0]);
}

function gitUrl() {
  const commit = execFileSync('git', ['rev-parse', 'HEAD'], { cwd: ROOT, encoding: 'utf8' }).trim();
  return `git+${pathToFileURL(join(ROOT, '.git'))}#${commit}`;
}

async function get(address, path) {
  const response = await fetch(new URL(path, address));
  assert.equal(response.status, 200, `GET ${path}`);
  return response;
}

async function checkServed(address) {
  const page = await (await get(address, '/')).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0, 'The page loads no script');
  for (const path of scripts) await (await get(address, path)).arrayBuffer();

  const { offers } = await (await get(address, '/offers?bbox=-180,-90,180,90')).json();
  assert.ok(offers.length > 0, 'The demo has no offers');
  assert.equal(await (await get(address, `/deal/${offers[0].id}`)).text(), page);
  const { pins } = await (await get(address, '/pins?bbox=28.9,40.9,29.1,41.1&zoom=13')).json();
  assert.ok(pins.length > 0, 'The demo has no pins');
}

const webAssetsIn = (root) => readdirSync(join(root, 'web/assets'), { recursive: true }).sort();

function checkInstalled(folder) {
  const installed = Object.keys(JSON.parse(readFileSync(join(folder, 'package-lock.json'))).packages);
  assert.deepEqual(
    installed.filter((path) => APP_ONLY_PACKAGE.test(path)),
    [],
  );
  // Metro files fonts under a folder named node_modules, which packing must not drop.
  assert.deepEqual(webAssetsIn(join(folder, 'node_modules/cafe-deals')), webAssetsIn(ROOT));
}

async function checkInstallFrom(source) {
  announce(`Installing ${source} in an empty folder`);
  const folder = temporaryFolder();
  assert.ok(runNpm(['install', '--prefix', folder, source], { cwd: folder, env: userEnv }), 'Install failed');
  checkInstalled(folder);

  // In a group of its own, so that one signal reaches npx and the server, as Ctrl-C does.
  const demo = spawn('npx', ['--no', 'cafe-deals', 'demo'], {
    cwd: folder,
    env: { ...userEnv, HOST: '127.0.0.1', PORT: '0' },
    detached: true,
  });
  const address = await waitForAddress(demo);
  await checkServed(address).finally(() => {
    process.kill(-demo.pid, 'SIGINT');
    return once(demo, 'close');
  });
  console.log('It serves the map and the API, with neither Expo nor React Native installed.');
}

ensureInstalled();
await checkInstallFrom(packedTarball());
await checkInstallFrom(gitUrl());
