import type { Page } from '@playwright/test';

export async function fillGoal(page: Page, name: string, target: string): Promise<void> {
  await page.getByLabel('Goal name').fill(name);
  await page.getByLabel('Target amount').fill(target);
}

/** `photo` is a file's bytes or its path. */
export async function choosePhoto(
  page: Page,
  photo: Buffer | string,
  mimeType: string = 'image/jpeg',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from your photos' }).click();
  await (
    await chooser
  ).setFiles(
    typeof photo === 'string'
      ? photo
      : { name: mimeType.replace('/', '.'), mimeType, buffer: photo },
  );
}

export const saveGoal = (page: Page): Promise<void> =>
  page.getByRole('button', { name: 'Save goal' }).click();

export const GOAL_SCREEN = /\/goal\/[0-9a-f-]{36}$/;
