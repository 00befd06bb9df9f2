import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readLatestCode } from '../../../dev/server/readLatestCode';
import { pressButton } from './pressButton';

/** The database outlives a run, so each test has an account of its own. */
export function createEmail(): string {
  return `painter.${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts on any tab. */
export async function openAccount(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Account and backup/);
}

/** Starts on the sign-in screen. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('button', { name: 'Send code' }).waitFor();
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await pressButton(page, 'Send code');
  await page.getByRole('textbox', { name: 'Code' }).waitFor();
}

/** Starts on the sign-in screen, and reads the code from the inbox. */
export async function completeSignIn(page: Page, inboxUrl: string, email: string): Promise<void> {
  await submitEmail(page, email);
  await page.getByRole('textbox', { name: 'Code' }).fill(await readLatestCode(inboxUrl, email));
}

/** Starts on any tab, and ends on the account screen. */
export async function signIn(page: Page, inboxUrl: string, email: string): Promise<void> {
  await openAccount(page);
  await pressButton(page, 'Sign in with e-mail');
  await completeSignIn(page, inboxUrl, email);
  await page.getByText('Signed in as').waitFor();
}

export async function createBackup(page: Page): Promise<void> {
  await pressButton(page, 'Back up now');
  await page.getByRole('heading', { name: 'Everything is backed up' }).waitFor();
}
