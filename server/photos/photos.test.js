import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../rules/photos.js';
import { PROBLEMS } from '../../rules/schemas/problems.js';
import { DAY } from '../../rules/time.js';
import { plainImage, uploadPhoto } from '../testing/owners.js';
import { serverFor } from '../testing/testServer.js';
import { tidyPhotos, UPLOADS } from './store.js';

const JPEG = await plainImage().jpeg().toBuffer();

test('a photo comes back upright, in two sizes, without its location', async (t) => {
  const server = await serverFor(t);
  const sideways = await plainImage(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 59/1 12/1' } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(sideways).metadata()).exif);
  const { status, body } = await uploadPhoto(server, await server.addUser(), sideways);
  assert.equal(status, 201);

  for (const [query, size] of [
    ['', [960, 1280]],
    ['?size=thumbnail', [256, 256]],
  ]) {
    const reply = await server.call('GET', body.photoUrl + query);
    const { format, width, height, exif, orientation } = await sharp(reply.body).metadata();
    assert.equal(reply.headers['content-type'], 'image/jpeg');
    assert.deepEqual([format, width, height, exif, orientation], ['jpeg', ...size, undefined, undefined]);
  }
});

test('PNG and WebP are taken too, whatever the file is called', async (t) => {
  const server = await serverFor(t);
  const user = await server.addUser();
  for (const format of ['png', 'webp']) {
    const reply = await uploadPhoto(server, user, await plainImage().toFormat(format).toBuffer());
    assert.equal(reply.status, 201, format);
  }
});

test('what is not a whole photo is refused by name', async (t) => {
  const server = await serverFor(t);
  const as = await server.addUser();
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  const brokenForm = { 'content-type': 'multipart/form-data; boundary=x' };
  const replies = [
    await uploadPhoto(server, as, 'A menu'),
    await uploadPhoto(server, as, ''),
    await uploadPhoto(server, as, svg),
    await uploadPhoto(server, as, JPEG.subarray(0, JPEG.length / 2)),
    await server.call('POST', '/photos', { as, body: { photo: 'x' } }),
    await server.call('POST', '/photos', { as, body: '--x--\r\n', headers: brokenForm }),
    await server.call('POST', '/photos', { as, body: '--x\r\nContent-Dis', headers: brokenForm }),
  ];
  for (const { status, body } of replies) {
    assert.deepEqual([status, body.fields], [400, { photo: PROBLEMS.notAnImage }]);
  }
});

test('a photo may have 15 MB and 64 megapixels, and no more', async (t) => {
  const server = await serverFor(t);
  const user = await server.addUser();
  const paddedTo = (length) => Buffer.concat([JPEG], length);
  assert.equal((await uploadPhoto(server, user, paddedTo(MAX_PHOTO_BYTES))).status, 201);
  const heavy = await uploadPhoto(server, user, paddedTo(MAX_PHOTO_BYTES + 1));
  assert.deepEqual([heavy.status, heavy.body.error], [413, 'photo_too_large']);

  // The frame header's height and width, set to 9,000 each.
  const vast = Buffer.from(JPEG);
  vast.set([0x23, 0x28, 0x23, 0x28], vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
  assert.deepEqual((await uploadPhoto(server, user, vast)).body.fields, { photo: PROBLEMS.tooManyPixels });
});

test('an upload that goes on past the limit is refused before it ends', async (t) => {
  const server = await serverFor(t);
  const { token } = await server.addUser();
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'multipart/form-data; boundary=x' };
  const upload = request(`${await server.listen()}/photos`, { method: 'POST', headers });
  upload.write('--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\n');
  upload.write(Buffer.alloc(MAX_PHOTO_BYTES * 1.25));
  const [response] = await once(upload, 'response');
  upload.destroy();
  assert.equal(response.statusCode, 413);
});

test("an account's uploads are limited, and another's are not held up", async (t) => {
  const server = await serverFor(t);
  const user = await server.addUser();
  for (let count = 0; count < UPLOADS.max; count += 1) {
    assert.equal((await uploadPhoto(server, user, JPEG)).status, 201);
  }
  assert.equal((await uploadPhoto(server, user, JPEG)).body.error, 'rate_limited');
  assert.equal((await uploadPhoto(server, await server.addUser(), JPEG)).status, 201);
});

test('photos that nothing shows are deleted after a day', async (t) => {
  const server = await serverFor(t);
  const { id, owner } = await server.addCafe();
  const upload = async () => (await uploadPhoto(server, owner, JPEG)).body.photoUrl;
  const [replaced, shown, abandoned] = [await upload(), await upload(), await upload()];
  for (const photoUrl of [replaced, shown])
    await server.call('PATCH', `/cafes/${id}`, { as: owner, body: { photoUrl } });
  server.clock.advance(DAY + 1);
  const fresh = await upload();

  await tidyPhotos(server.db, server.clock.now());
  const replies = await Promise.all(
    [replaced, shown, abandoned, fresh].map((url) => server.call('GET', url)),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    [404, 200, 404, 200],
  );
});
