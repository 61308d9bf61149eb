import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { UNSYNCED, startCluster } from '../server/testing/postgresCluster.js';
import { npmScript } from './support/run.js';

// Test files run side by side, each with pools of its own.
const cluster = await startCluster({ ...UNSYNCED, max_connections: 300 });
const tests = spawn(process.execPath, [npmScript(), 'test'], {
  stdio: 'inherit',
  env: { ...process.env, TEST_POSTGRES_URL: cluster.url },
});
process.on('SIGINT', () => tests.kill('SIGINT'));
const [status] = await once(tests, 'exit');
await cluster.remove();
process.exitCode = status ?? 1;
