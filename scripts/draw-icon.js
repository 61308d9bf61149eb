import sharp from 'sharp';
import { MOBILE_DIR } from './expo.js';

// Draws each picture in mobile/assets/ from one mark: a cup inside a map pin.

const [ORANGE, INK, WHITE] = ['#FF9900', '#1A1A1A', '#FFFFFF'];

const mark = (pin, cup) => `
  <path d="M50 78.5 33 57.5a22 22 0 1 1 34 0z" fill="${pin}"/>
  <path d="M37.5 34h20v9a8 8 0 0 1-8 8h-4a8 8 0 0 1-8-8z" fill="${cup}"/>
  <path d="M56 37h3.5a4 4 0 0 1 0 8H55M38.5 54.5h20" fill="none" stroke="${cup}" stroke-width="2.5" stroke-linecap="round"/>`;

// Android tints a themed or a notification's icon, and keeps only its outline.
const SILHOUETTE = `<mask id="cut">${mark('white', 'black')}</mask><rect width="100" height="100" fill="white" mask="url(#cut)"/>`;

const PICTURES = {
  icon: { shapes: mark(INK, WHITE), scale: 1.25, ground: ORANGE },
  // Launchers show the middle two thirds, and may cut that to a circle.
  'adaptive-icon': { shapes: mark(INK, WHITE), scale: 0.8 },
  'themed-icon': { shapes: SILHOUETTE, scale: 0.8 },
  'notification-icon': { shapes: SILHOUETTE, scale: 1.6, pixels: 96 },
  splash: { shapes: mark(INK, WHITE), scale: 1.4 },
  'splash-dark': { shapes: mark(ORANGE, INK), scale: 1.4 },
};

for (const [name, { shapes, scale, ground, pixels = 1024 }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${pixels}" height="${pixels}">
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${shapes}</g>
  </svg>`;
  await sharp(Buffer.from(svg))
    // The App Store refuses an icon with transparency.
    .flatten(ground ? { background: ground } : false)
    .png()
    .toFile(`${MOBILE_DIR}assets/${name}.png`);
}
