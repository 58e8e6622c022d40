import { expect, type Locator, type Page } from '@playwright/test';

import type { Server } from './server';

export const button = (page: Page, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

export const tab = (page: Page, name: string): Locator =>
  page.getByRole('tab', { name, exact: true });

export async function giveBirthYear(page: Page, year: number): Promise<void> {
  await field(page, 'Birth year').fill(String(year));
  await button(page, 'Continue').click();
}

export async function giveName(page: Page, name: string): Promise<void> {
  await field(page, 'First name').fill(name);
  await button(page, 'Continue').click();
}

/** Asks for a code, and returns it from the mail. */
export async function askForCode(page: Page, api: Server, email: string): Promise<string> {
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send code').click();
  await expect(field(page, '6-digit code')).toBeAttached();
  return api.mails.findLast(({ subject }) => /^\d{6}/.test(subject))?.subject.slice(0, 6) ?? '';
}

export async function proveEmail(page: Page, api: Server, email: string): Promise<void> {
  await field(page, '6-digit code').fill(await askForCode(page, api, email));
}

export const shownCode = (page: Page): Promise<string> => page.getByTestId('code').innerText();

export async function typePin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await button(page, digit).click();
}
