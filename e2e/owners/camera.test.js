import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { temporaryFolder } from '../../server/testing/folders.js';
import { button, dialog, expect, getCode, test } from './steps.js';

const SIDE = 480;
const MARGIN = 80;

/** A one-frame video in which the picture is held up to the camera. */
async function toY4m(png) {
  const inner = SIDE - 2 * MARGIN;
  const luma = await sharp(png)
    .resize(inner, inner)
    .extend({ top: MARGIN, bottom: MARGIN, left: MARGIN, right: MARGIN, background: 'white' })
    .greyscale()
    .removeAlpha()
    .raw()
    .toBuffer();
  const noColour = Buffer.alloc((SIDE * SIDE) / 2, 128);
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    luma,
    noColour,
  ]);
}

// Chromium opens the file each time that the camera starts, so a test can write it after the launch.
const VIDEO = join(temporaryFolder(), 'camera.y4m');

test.use({
  launchOptions: ({ launchOptions }, use) =>
    use({
      ...launchOptions,
      args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIDEO}`],
    }),
});

test("the app's own QR is scanned through the camera, with one request", async ({ server, openAs }) => {
  const cafe = await server.addCafe();
  const offer = await server.addOffer(cafe);
  const customer = await openAs(await server.addUser(), `/deal/${offer.id}`, { colorScheme: 'dark' });
  const value = await getCode(customer);
  await writeFile(
    VIDEO,
    await toY4m(await customer.getByRole('img', { name: 'QR of your code' }).screenshot()),
  );

  const lookups = [];
  const owner = await openAs(cafe.owner, '/app/business/scan', {
    permissions: ['camera'],
    prepare: (page) =>
      page.on('request', (request) => request.url().endsWith('/codes/lookup') && lookups.push(request)),
  });
  await expect(dialog(owner)).toContainText(`Code ${value}`);
  await button(owner, 'Redeem').click();
  await expect(customer.getByText('Redeemed', { exact: true })).toBeVisible();
  await expect(dialog(owner).getByRole('alert')).toContainText('Redeemed');
  expect(lookups).toHaveLength(1);
});
