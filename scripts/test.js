import { readdirSync } from 'node:fs';
import os from 'node:os';
import { join } from 'node:path';
import { ensureInstalled } from './support/install.js';
import { ROOT, announce, runNode, runNpm, runTool } from './support/run.js';

ensureInstalled();
const { ensureBrowser } = await import('./support/browser.js');

const postgresUrl = process.env.TEST_POSTGRES_URL;
delete process.env.TEST_POSTGRES_URL;
// No test may come near the database that this shell works on.
delete process.env.DATABASE_URL;

const withEnv = (settings) => ({ env: { ...process.env, ...settings } });

function runNodeTests(folders, options) {
  // Node 20 takes no patterns, and given a folder it also runs helpers whose names begin with "test".
  const files = folders.flatMap((folder) =>
    readdirSync(join(ROOT, folder), { recursive: true })
      .filter((file) => file.endsWith('.test.js'))
      .map((file) => join(folder, file)),
  );
  const onEveryCore = `--test-concurrency=${os.availableParallelism()}`;
  return runNode(['--test', '--test-reporter=spec', onEveryCore, ...files], options);
}

const steps = {
  ESLint: () => runTool(['eslint', '--max-warnings=0', '.']),
  Prettier: () => runTool(['prettier', '--check', '.']),
  'Rules, scripts and the server on SQLite': () => runNodeTests(['rules', 'scripts', 'server']),
  ...(postgresUrl && {
    'The server on PostgreSQL': () => runNodeTests(['server'], withEnv({ TEST_POSTGRES_URL: postgresUrl })),
  }),
  'The app for iOS and Android': () => runNpm(['test', '--workspace=mobile']),
  'The app in a browser': () =>
    runNode(['scripts/build-web.js']) &&
    runTool(['playwright', 'test'], withEnv({ CHROMIUM_PATH: ensureBrowser() })),
};

const results = Object.entries(steps).map(([name, step]) => {
  announce(name);
  return { name, passed: step() };
});

announce('Summary');
for (const { name, passed } of results) console.log(`${passed ? 'passed' : 'FAILED'}  ${name}`);
if (!postgresUrl) console.log('The server ran on SQLite only. Set TEST_POSTGRES_URL to add PostgreSQL.');
process.exitCode = results.every(({ passed }) => passed) ? 0 : 1;
