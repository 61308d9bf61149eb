// Until `ensureInstalled` has run, scripts may import only Node's own modules, and only what an old Node has.
import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));

export const announce = (step) => console.log(`\n> ${step}`);

export function fail(message) {
  console.error(`error: ${message}`);
  process.exit(1);
}

/** Runs a program with its output shown, from the project's root by default. Returns whether it succeeded. */
export function run(command, args, options = {}) {
  const { status, signal, error } = spawnSync(command, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) fail(`Cannot run ${command} (${error.code}).`);
  // Ctrl-C stops the whole script, not just this step.
  if (signal === 'SIGINT') process.exit(130);
  return status === 0;
}

export const runNode = (args, options) => run(process.execPath, args, options);

/** The script of the npm that started us. On Windows `npm` itself is a batch file, which needs a shell. */
export const npmScript = () => process.env.npm_execpath ?? fail('Run this through npm, as in `npm start`.');

export const runNpm = (args, options) => runNode([npmScript(), ...args], options);

/** Runs a program that the project has installed, and never fetches one. */
export const runTool = (args, options) => runNpm(['exec', '--no', '--', ...args], options);
