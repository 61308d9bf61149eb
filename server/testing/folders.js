import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders = [];
// At exit, because Windows cannot delete a database that a later clean-up has yet to close.
process.on('exit', () => folders.forEach((folder) => rmSync(folder, { recursive: true, force: true })));

/** An empty folder that lasts as long as this test file runs. */
export function temporaryFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'cafe-deals-')));
  return folders.at(-1);
}
