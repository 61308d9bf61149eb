import { ensureBuilt } from './support/install.js';

ensureBuilt();

// npm runs scripts from the project's root, but the user's paths start from where they stand.
process.chdir(process.env.INIT_CWD ?? '.');
process.argv.splice(2, 0, 'demo');
await import('../server/cli.js');
