import { counted } from './support/counted.js';
import { withDatabase } from './support/withDatabase.js';

async function run(file, { replace }) {
  const { importMap } = await import('../importing/importMap.js');
  const { streets, others, skipped } = await withDatabase({}, (db) => importMap(db, file, { replace }));
  console.log(
    `Imported ${counted(streets, 'street piece')} and ${counted(others, 'area or place feature')}.`,
  );
  if (skipped > 0) console.log(`Skipped ${counted(skipped, 'feature')} that the map does not use.`);
}

export default function addImportMap(program) {
  program
    .command('import-map')
    .description("load streets and places, for address search and the browser's map")
    .argument('<file>', 'GeoJSON with OpenStreetMap tags as properties')
    .option('--replace', 'drop every map that was loaded before')
    .action(run);
}
