import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { temporaryFolder } from '../server/testing/folders.js';
import { trimFonts } from './trim-fonts.js';

test('an icon is kept wherever the source names it, and only by its whole name', async () => {
  const dir = temporaryFolder();
  await trimFonts(
    `require('@expo-google-fonts/kanit/400Regular/Kanit_400Regular.ttf');
     <Icon name="walk" />; isOn ? 'heart-outline' : undefined; ({ apple: {} });`,
    dir,
  );
  const icons = JSON.parse(readFileSync(join(dir, 'MaterialCommunityIcons.json'), 'utf8'));
  assert.deepEqual(Object.keys(icons), ['apple', 'heart-outline', 'walk']);
  assert.deepEqual(readdirSync(dir).sort(), [
    'Kanit_400Regular.ttf',
    'MaterialCommunityIcons.json',
    'MaterialCommunityIcons.ttf',
  ]);
});
