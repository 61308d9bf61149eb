import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { resolveInApp } from './expo.js';

const ICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const ICON_FONT = `${ICONS}/Fonts/MaterialCommunityIcons.ttf`;
const ICON_CODES = `${ICONS}/glyphmaps/MaterialCommunityIcons.json`;

const TEXT_FONT = /@expo-google-fonts\/[\w/]+\.ttf/g;
/** Latin with Turkish and its neighbours, then punctuation, currency signs and the minus. */
const TEXT_RANGES = [
  [0x20, 0x17f],
  [0x2010, 0x2212],
];
const LETTERS = String.fromCodePoint(
  ...TEXT_RANGES.flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, i) => first + i)),
);

/** An icon is kept if its whole name is a word of the source, so a name must never be pieced together. */
async function iconsNamedIn(source) {
  const codes = JSON.parse(await readFile(resolveInApp(ICON_CODES), 'utf8'));
  const words = new Set(source.match(/[\w-]+/g));
  return Object.fromEntries(Object.entries(codes).filter(([name]) => words.has(name)));
}

async function writeSubset(dir, font, characters) {
  // Hints are half of Kanit's size, and a phone's screen is too fine to need them.
  const subset = await subsetFont(await readFile(resolveInApp(font)), characters, { noHinting: true });
  await writeFile(join(dir, basename(font)), subset);
}

/** Writes into `dir` the fonts and the table of icons, cut down to what the app's `source` text needs. */
export async function trimFonts(source, dir) {
  const icons = await iconsNamedIn(source);
  await mkdir(dir, { recursive: true });
  await writeFile(join(dir, basename(ICON_CODES)), JSON.stringify(icons));
  await writeSubset(dir, ICON_FONT, String.fromCodePoint(...Object.values(icons)));
  for (const font of source.match(TEXT_FONT)) await writeSubset(dir, font, LETTERS);
}
