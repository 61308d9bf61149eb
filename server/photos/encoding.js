import { MAX_PHOTO_PIXELS } from '../../rules/photos.js';
import { Refusal } from '../../rules/refusals/index.js';
import { PROBLEMS } from '../../rules/schemas/problems.js';

const LARGE = { width: 1280, height: 1280, fit: 'inside', withoutEnlargement: true };
const THUMBNAIL = { width: 256, height: 256, fit: 'cover' };
const DECODERS = ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer', 'VipsForeignLoadWebpBuffer'];

let loading;
let lastTurn = Promise.resolve();

/** On first use, so that a server which only draws the map does not hold libvips in memory. */
function loadSharp() {
  return (loading ??= import('sharp').then(({ default: sharp }) => {
    // Strangers' bytes reach only the decoders that photos need, and never SVG's or TIFF's.
    sharp.block({ operation: ['VipsForeignLoad'] });
    sharp.unblock({ operation: DECODERS });
    sharp.cache(false);
    return sharp;
  }));
}

export const badPhoto = (problem = PROBLEMS.notAnImage) =>
  new Refusal('invalid', { fields: { photo: problem } });

async function encode(bytes) {
  const sharp = await loadSharp();
  try {
    // Phones write JPEGs with harmless faults, which sharp would refuse by default.
    const large = await sharp(bytes, {
      autoOrient: true,
      limitInputPixels: MAX_PHOTO_PIXELS,
      failOn: 'error',
    })
      .resize(LARGE)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return { large, thumbnail: await sharp(large).resize(THUMBNAIL).jpeg().toBuffer() };
  } catch (error) {
    // sharp's errors carry no code.
    throw badPhoto(/pixel limit/.test(error.message) ? PROBLEMS.tooManyPixels : PROBLEMS.notAnImage);
  }
}

/** Resolves to { large, thumbnail }: upright JPEGs. sharp writes no metadata, so the location is gone. */
export function encodePhoto(bytes) {
  // One at a time: a progressive photo is held whole, and the threads also serve files and compress replies.
  const result = lastTurn.then(() => encode(bytes));
  lastTurn = Promise.allSettled([result]);
  return result;
}
