import { BRAND_NAME, LANGUAGES, splitAtSupport } from '@scooter/core';
import { expect, it } from 'vitest';
import { noticeText, TEXTS } from '.';

function gapsByKey(texts, path = '') {
  if (typeof texts === 'string') return [[path, (texts.match(/\{\w+\}/g) ?? []).sort()]];
  return Object.entries(texts).flatMap(([key, inner]) => gapsByKey(inner, `${path}.${key}`));
}

it.each(LANGUAGES)('has the same keys and gaps in %s as in English', (language) => {
  expect(gapsByKey(TEXTS[language])).toEqual(gapsByKey(TEXTS.en));
});

it.each(LANGUAGES)('words each mention of support in %s so that the app links it', (language) => {
  const mentions = Object.entries(TEXTS.en.refusals).filter(([, text]) => /support/i.test(text));
  expect(mentions).not.toEqual([]);
  const unlinked = mentions.filter(([code]) => !splitAtSupport(TEXTS[language].refusals[code]));
  expect(unlinked).toEqual([]);
});

it('fills a gap once, so that a reason which staff typed stays as it is', () => {
  const { body } = noticeText('licence_rejected', { reason: '{brand} $& blurred' }).en;
  expect(body).toBe(`{brand} $& blurred\nYou can send it again from your ${BRAND_NAME} profile.`);
});
