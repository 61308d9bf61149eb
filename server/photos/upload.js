import { MAX_PHOTO_BYTES } from '../../rules/photos.js';
import { Refusal } from '../../rules/refusals/index.js';
import { badPhoto } from './encoding.js';

export const FORM_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

/** The photo, and room for the form around it. */
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024;

async function readFile(request) {
  try {
    const file = await request.file();
    return await file.toBuffer();
  } catch (error) {
    // Anything else is a body that is not a whole form with a file in it.
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? new Refusal('photo_too_large') : badPhoto();
  }
}

/** The form's parser reports a part that is too large only at its end, which may never come. */
function refuseOnceTooLarge({ raw }) {
  let received = 0;
  return new Promise((resolve, reject) => {
    raw.on('data', ({ length }) => {
      received += length;
      if (received > MAX_BODY_BYTES) reject(new Refusal('photo_too_large'));
    });
  });
}

/** Resolves to the bytes of the form's one file. */
export async function readUpload(request) {
  if (request.headers['content-length'] > MAX_BODY_BYTES) throw new Refusal('photo_too_large');
  return Promise.race([readFile(request), refuseOnceTooLarge(request)]);
}
