import {
  quarterColors,
  quarters,
  quartersWithOrientation,
} from '../apps/api/src/photos/testPictures';
import { addFamily } from '../apps/api/src/testing/records';
import { choosePhoto, fillGoal, GOAL_SCREEN, saveGoal } from './support/goalForm';
import { expect, test } from './support/test';

const UPRIGHT = ['red', 'green', 'blue', 'yellow'];

async function saveAndReadPhoto(page, kid) {
  await saveGoal(page);
  await expect(page).toHaveURL(GOAL_SCREEN);
  const { goal } = (await kid.get(`/goals/${page.url().split('/').pop()}`)).body;
  return (await kid.get(goal.photo_path)).bytes;
}

async function throughThePicker(page, kid, picture, type) {
  await page.goto('/app/goal/new');
  await fillGoal(page, 'Bike', '120');
  await choosePhoto(page, picture, type);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  return quarterColors(await saveAndReadPhoto(page, kid));
}

test('all eight EXIF orientations come through the picker upright', async ({ api, device }) => {
  test.slow();
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: null });
  for (let orientation = 1; orientation <= 8; orientation++) {
    const picture = await quartersWithOrientation(orientation);
    expect(await throughThePicker(page, kid, picture), `EXIF ${orientation}`).toEqual(UPRIGHT);
  }
});

test('a panorama, 48 megapixels and a transparent PNG come out right', async ({ api, device }) => {
  test.slow();
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: null });
  for (const picture of [quarters(12_000, 1000), quarters(8000, 6000)]) {
    expect(await throughThePicker(page, kid, await picture.jpeg().toBuffer())).toEqual(UPRIGHT);
  }
  const clear = await quarters(400, 300).ensureAlpha(0).png().toBuffer();
  expect(await throughThePicker(page, kid, clear, 'image/png')).toEqual(Array(4).fill('white'));
});

test('the frame is zoomed and dragged to a corner', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/goal/new' });
  await fillGoal(page, 'Bike', '120');
  await choosePhoto(page, await quarters(1600, 1200).jpeg().toBuffer());
  await page.getByRole('button', { name: 'Adjust the frame' }).click();
  await page.getByRole('button', { name: 'Zoom in' }).click({ clickCount: 4 });
  const frame = await page.getByRole('button', { name: 'Zoom out' }).boundingBox();
  await page.mouse.move(30, frame.y - 300);
  await page.mouse.down();
  await page.mouse.move(370, frame.y - 60, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Use this' }).click();
  expect(await quarterColors(await saveAndReadPhoto(page, kid))).toEqual(Array(4).fill('red'));
});

test('a file that is no photo keeps the placeholder and says so', async ({ api, device }) => {
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/goal/new' });
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toHaveText(/won’t open as a photo/);
  await expect(page.getByRole('radio', { name: 'Treasure picture' })).toBeChecked();
});

test('creation waits for the upload, and the photo survives a failure and a restart', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/ERR_FAILED/);
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: '/goal/new' });
  await fillGoal(page, 'Bike', '120');
  await choosePhoto(page, await quarters(800, 600).jpeg().toBuffer());
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();

  const held = new Promise((hold) => page.route('**/photos', hold, { times: 1 }));
  await saveGoal(page);
  await expect(page.getByRole('progressbar', { name: 'Photo upload' })).toBeVisible();
  await (await held).abort();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect((await kid.get('/goals')).body.goals).toEqual([]);

  await page.reload();
  expect(await quarterColors(await saveAndReadPhoto(page, kid))).toEqual(UPRIGHT);
});

test('a photo is kept for offline use, and erased at sign-out', async ({
  api,
  device,
  allowErrors,
}) => {
  allowErrors(/ERR_FAILED/);
  const { kid } = await addFamily(api);
  const page = await device({ as: kid, path: null });
  await throughThePicker(page, kid, await quarters(800, 600).jpeg().toBuffer());
  await page.route('**/photos/**', (route) => route.abort());
  await page.reload();
  await expect(page.locator('canvas[data-step="0"]')).toBeVisible();

  await page.goto('/app/me');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect.poll(() => page.evaluate(() => caches.keys())).not.toContain(`photos.${kid.id}`);
});
