import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT } from './support/run.js';

const eslint = new ESLint({ cwd: ROOT, ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-') });

const waysToLoad = (name) => [
  `import '${name}';`,
  `export * from '${name}';`,
  `import('${name}');`,
  `import(\`${name}\`);`,
  `require('${name}');`,
];

async function refusedLines(filePath, name) {
  const lines = waysToLoad(name);
  const [{ messages }] = await eslint.lintText(lines.join('\n'), { filePath });
  return messages.map(({ line }) => lines[line - 1]);
}

const FORBIDDEN = [
  ['mobile/views/Map.js', '../../server/app.js'],
  ['server/codes/claim.js', '../../mobile/App.js'],
  ['server/app.js', 'cafe-deals-mobile'],
  ['rules/geo.js', '../server/config.js'],
  ['rules/schemas/cafe.js', '../../mobile/App.js'],
  ['rules/geo.js', 'node:fs'],
  ['rules/geo.js', 'fs/promises'],
  ['rules/geo.js', 'react-native'],
];

const ALLOWED = [
  ['mobile/views/Map.js', '../../rules/geo.js'],
  ['server/app.js', '../rules/geo.js'],
  ['server/app.js', './http/server.js'],
  ['rules/geo.js', 'zod'],
];

for (const [file, name] of FORBIDDEN) {
  test(`${file} cannot load ${name} in any way`, async () => {
    assert.deepEqual(await refusedLines(file, name), waysToLoad(name));
  });
}

for (const [file, name] of ALLOWED) {
  test(`${file} may load ${name}`, async () => {
    assert.deepEqual(await refusedLines(file, name), []);
  });
}
