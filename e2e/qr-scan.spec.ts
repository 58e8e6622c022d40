import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { addFamily, addPerson } from '../apps/api/src/testing/records';
import { launchOptions } from './support/chromium';
import { openDevice } from './support/device';
import { button } from './support/gettingIn';
import { expect, test } from './support/test';

const [WIDTH, HEIGHT] = [640, 480];

/** One frame of video that shows the picture tilted and a little out of focus. */
async function film(picture: Buffer): Promise<Buffer> {
  const tilted = await sharp(picture).rotate(12, { background: 'gray' }).toBuffer();
  const brightness = await sharp(tilted)
    .resize(WIDTH, HEIGHT, { fit: 'contain', background: 'gray' })
    .blur(1)
    .extractChannel(0)
    .raw()
    .toBuffer();
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  return Buffer.concat([Buffer.from(header), brightness, Buffer.alloc((WIDTH * HEIGHT) / 2, 128)]);
}

test('a parent scans the QR code on a waiting kid’s screen', async ({
  api,
  device,
  playwright,
}, info) => {
  const { parent } = await addFamily(api);
  const cleo = await addPerson(api, 'kid', 'Cleo', {
    status: 'pending_approval',
    birth_year: 2019,
  });
  await cleo.post('/link/code');
  const kid = await device({ as: cleo });
  await expect(kid.getByRole('img', { name: 'Link code as a QR code' })).toBeVisible();
  const video = info.outputPath('camera.y4m');
  await writeFile(
    video,
    await film(await kid.screenshot({ clip: { x: 0, y: 60, width: 390, height: 420 } })),
  );

  const withCamera = await playwright.chromium.launch(
    launchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
    ]),
  );
  try {
    const hosts = new Set<string>();
    const options = { as: parent, path: '/link-child', permissions: ['camera'] };
    const phone = await openDevice(withCamera, api, options, (page) =>
      page.on('request', (request) => hosts.add(new URL(request.url()).host)),
    );
    await button(phone, 'Scan the QR code').click();
    await button(phone, 'Approve').click();
    await expect(kid).toHaveURL(/\/app\/home$/);
    expect([...hosts].filter(Boolean)).toEqual([new URL(api.origin).host]);
  } finally {
    await withCamera.close();
  }
});

test('without a camera, the scanner says to type the code', async ({ api, device }) => {
  const phone = await device({ as: (await addFamily(api)).parent, path: '/link-child' });
  await button(phone, 'Scan the QR code').click();
  await expect(phone.getByText('close this and type the code')).toBeVisible();
});
