import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { Driver } from '@scooter/sandbox/testing/driver';
import { t } from './languages';
import { button } from './rider';

export const newEmail = () => `rider-${randomUUID().slice(0, 8)}@example.com`;
export const newLicenceNumber = () => `B-${randomUUID().slice(0, 8).toUpperCase()}`;

/** Screens lower in the stack stay in the page, hidden, so look only at what shows. */
export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const press = (page: Page, name: string | RegExp) => button(page, name).click();

export async function openFromMenu(page: Page, destination: string | RegExp) {
  await press(page, t('map.menu'));
  await page.getByRole('dialog').getByRole('button', { name: destination }).click();
}

/** From Welcome to whatever follows the one-time code. */
export async function signIn(page: Page, sandbox: Driver, email: string) {
  await press(page, t('signUp.welcome.start'));
  await field(page, t('signUp.contact.email')).fill(email);
  await press(page, t('common.continue'));
  await expect(field(page, t('signUp.code.label'))).toBeVisible();
  await field(page, t('signUp.code.label')).fill(await sandbox.codeSentTo(email));
  await press(page, t('common.continue'));
}

export async function fillDetails(page: Page, name = 'Ada Riera') {
  await field(page, t('signUp.details.name')).fill(name);
  await field(page, t('signUp.details.birthDate')).fill('1994-03-01');
  await page.getByRole('checkbox', { name: t('signUp.details.accept') }).check();
}

export async function photographLicence(page: Page) {
  await press(page, t('licence.front.take'));
  const camera = page.getByRole('dialog');
  await camera.getByRole('button', { name: t('licence.front.take') }).click();
  await camera.getByRole('button', { name: t('licence.back.take') }).click();
  await expect(camera).toBeHidden();
}

export async function fillLicence(page: Page) {
  await photographLicence(page);
  await field(page, t('licence.number')).fill(newLicenceNumber());
  await field(page, t('licence.expiry')).fill('2099-06-30');
  await page.getByRole('checkbox', { name: 'B', exact: true }).check();
}

export async function sendLicence(page: Page) {
  await fillLicence(page);
  await press(page, t('licence.send'));
}

export const storedText = (page: Page) =>
  page.evaluate<string>('JSON.stringify({ ...localStorage })');

export async function publishTerms(sandbox: Driver, text = 'No wheelies.') {
  const texts = { en: text, es: text, fr: text, it: text };
  return (await sandbox.admin()).call('POST /ops/terms', { body: { texts } });
}
