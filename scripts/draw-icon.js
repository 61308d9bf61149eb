import sharp from 'sharp';
import { MOBILE_DIR } from './expo.js';

// A cup inside a map pin, within the middle two thirds that Android's masks leave.
const ICON = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="1024" height="1024">
  <rect width="100" height="100" fill="#FF9900"/>
  <path d="M50 79 33 58a22 22 0 1 1 34 0z" fill="#1A1A1A"/>
  <path d="M38 35h20v10a8 8 0 0 1-8 8h-4a8 8 0 0 1-8-8z" fill="#FFFFFF"/>
  <path d="M58 38h2a4 4 0 0 1 0 8h-3" fill="none" stroke="#FFFFFF" stroke-width="2.5"/>
</svg>`;

await sharp(Buffer.from(ICON)).removeAlpha().png().toFile(`${MOBILE_DIR}assets/icon.png`);
