import { expect, type Page } from '@playwright/test';
import { addInsets } from '../support/browser';

export const SCHEMES = ['light', 'dark'] as const;

export interface Look {
  name: string;
  colorScheme: (typeof SCHEMES)[number];
  viewport: { width: number; height: number };
  hasLargeText?: boolean;
}

/** `LOOKS=fr-dark-320 npm run screenshots` takes only the looks whose names match. */
export const isWanted = ({ name }: Look) => new RegExp(process.env.LOOKS ?? '').test(name);

/** Lets a new size or theme reach the page, and waits for its maps. */
export async function drawn(page: Page) {
  const nextFrames = () =>
    page.evaluate(async () => {
      for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
    });
  await nextFrames();
  await expect(
    page.locator('div[aria-busy="true"]:not([role])').filter({ visible: true }),
  ).toHaveCount(0);
  await nextFrames();
}

/** A browser has no system text size, so this doubles the text, with the caps of the app's `Text`. */
function enlargeText(): HTMLStyleElement {
  const rules = [...document.querySelectorAll('[dir="auto"], input, textarea')].map((text, id) => {
    const { fontSize, lineHeight } = getComputedStyle(text);
    const size = parseFloat(fontSize);
    const scale = size >= 56 ? 1.1 : size >= 32 ? 1.4 : 2;
    text.setAttribute('data-enlarged', String(id));
    return `[data-enlarged="${id}"] {
      font-size: ${size * scale}px !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  const style = Object.assign(document.createElement('style'), { textContent: rules.join('') });
  return document.head.appendChild(style);
}

/** Saves the page in each look as `screenshots/<look>/<name>.png`, and leaves it as it was. */
export async function capture(page: Page, name: string, looks: Look[]) {
  const wanted = looks.filter(isWanted);
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.querySelector<HTMLElement>(':focus')?.blur());
  for (const { name: folder, colorScheme, viewport, hasLargeText } of wanted) {
    await page.setViewportSize(viewport);
    await addInsets(page);
    await page.emulateMedia({ colorScheme });
    const style = hasLargeText ? await page.evaluateHandle(enlargeText) : undefined;
    await drawn(page);
    await page.screenshot({ path: `screenshots/${folder}/${name}.png`, animations: 'disabled' });
    await style?.evaluate((element) => element.remove());
  }
  await page.setViewportSize(wanted[0].viewport);
  await addInsets(page);
  await page.emulateMedia({ colorScheme: wanted[0].colorScheme });
}
