import { SECOND } from '../../rules/time.js';
import { counted } from './support/counted.js';
import { withDatabase } from './support/withDatabase.js';

/** Prints at most a line a second, so a small file shows none. */
function progressPrinter() {
  let printedAt = performance.now();
  return ({ checked, stored }) => {
    if (performance.now() - printedAt < SECOND) return;
    printedAt = performance.now();
    const cafes = counted(checked, 'café');
    console.log(
      stored === 0 ? `Checked ${cafes}` : `Stored ${Math.floor((stored * 100) / checked)}% of ${cafes}`,
    );
  };
}

async function run(file) {
  const { importCafes } = await import('../importing/importCafes.js');
  const { cafes, offers, unreadFields } = await withDatabase({}, (db) =>
    importCafes(db, file, { onProgress: progressPrinter() }),
  );
  if (unreadFields.size > 0) console.warn(`warning: ignored the fields ${JSON.stringify([...unreadFields])}`);
  console.log(`Imported ${counted(cafes, 'café')} and ${counted(offers, 'offer')}.`);
}

export default function addImport(program) {
  program
    .command('import')
    .description('load cafés and their offers, all or nothing')
    .argument('<file>', 'JSON Lines, one café a line')
    .action(run);
}
