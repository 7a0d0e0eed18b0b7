import { createRequire } from 'node:module';
import type { Page } from '@playwright/test';
import type { Driver } from '@scooter/sandbox/testing/driver';
import type { i18n as I18n, ParseKeys } from 'i18next';
import { field, press } from '../support/account';
import { PHONE } from '../support/browser';
import { expect, test } from '../support/sandbox';
import { capture, isWanted, SCHEMES, type Look } from './capture';

// Node takes the app's files for CommonJS, and finds no named exports in them.
const load = createRequire(import.meta.url);
const { i18n }: { i18n: I18n } = load('../../apps/mobile/src/contexts/language/i18n.ts');
load('../../apps/mobile/src/contexts/sandbox/texts.ts').addSandboxTexts();

const LOCALES = { en: 'en-GB', fr: 'fr-FR' };
const VIEWPORTS = [PHONE.viewport, { width: 375, height: 667 }, { width: 320, height: 568 }];

function phoneLooks(language: string): Look[] {
  const plain = SCHEMES.flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${language}-${colorScheme}-${viewport.width}`,
      colorScheme,
      viewport,
    })),
  );
  const large: Look = {
    ...PHONE,
    name: `${language}-large-text`,
    colorScheme: 'dark',
    hasLargeText: true,
  };
  return [...plain, large];
}

/** The rider app, steered by its catalogue's keys, so that one tour serves every language. */
export class Phone {
  constructor(
    private readonly page: Page,
    readonly language: string,
  ) {}

  /** Matches the text of a key, whatever stands in its gaps. */
  words(key: ParseKeys, ending = '$'): RegExp {
    const text: string = i18n.getResource(this.language, 'translation', key);
    const pattern = text
      .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
      .replace(/\{\{\w+\}\}/g, '.*')
      .replace(/\s/g, '\\s');
    return new RegExp(`^${pattern}${ending}`);
  }

  text = (key: ParseKeys) => this.page.getByText(this.words(key)).filter({ visible: true }).first();

  press = (key: ParseKeys) => press(this.page, this.words(key));

  /** Presses a row, whose name goes on with its detail or value. */
  open = (key: ParseKeys) => press(this.page, this.words(key, ''));

  confirm = (key: ParseKeys) =>
    this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.words(key) })
      .click();

  fill = (key: ParseKeys, value: string) =>
    field(this.page, i18n.getResource(this.language, 'translation', key)).fill(value);

  async slide(key: ParseKeys) {
    const slider = this.page.getByRole('button', { name: this.words(key) });
    await expect(slider).toBeEnabled();
    await slider.press('Enter');
  }

  async goTo(key: ParseKeys) {
    await this.press('map.menu');
    await this.page
      .getByRole('dialog')
      .getByRole('button', { name: this.words(key, '') })
      .click();
  }

  /** Takes the screen once it shows the text of `key`, scrolled there if need be. */
  async shot(name: string, key?: ParseKeys) {
    // An answer that was on its way when the network went takes the offline notice down for a moment.
    if (key)
      await expect(() => this.text(key).scrollIntoViewIfNeeded()).toPass({ timeout: 60_000 });
    await capture(this.page, name, phoneLooks(this.language));
  }
}

/** Walks through some of the rider app's states, once in each language. */
export function tour(
  title: string,
  walk: (tools: { app: Phone; page: Page; sandbox: Driver }) => Promise<void>,
) {
  for (const [language, locale] of Object.entries(LOCALES)) {
    if (!phoneLooks(language).some(isWanted)) continue;
    test.describe(language, () => {
      test.use({ locale });
      test(title, ({ page, sandbox }) => walk({ app: new Phone(page, language), page, sandbox }));
    });
  }
}
