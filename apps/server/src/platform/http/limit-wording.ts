import type { Language } from '@scooter/core';
import type { z } from 'zod';
import type { Translated } from '../refusal';

const AT_MOST: Translated = {
  en: 'The maximum is {limit}',
  es: 'El máximo es {limit}',
  fr: 'Le maximum est {limit}',
  it: 'Il massimo è {limit}',
};
const AT_LEAST: Translated = {
  en: 'The minimum is {limit}',
  es: 'El mínimo es {limit}',
  fr: 'Le minimum est {limit}',
  it: 'Il minimo è {limit}',
};
const CHARACTERS: Translated = {
  en: 'characters',
  es: 'caracteres',
  fr: 'caractères',
  it: 'caratteri',
};
const CENTS: Translated = { en: 'cents', es: 'céntimos', fr: 'centimes', it: 'centesimi' };

/** A broken limit in words for someone at a form, or undefined for any other issue. */
export function wordLimit(issue: z.core.$ZodIssue, language: Language): string | undefined {
  if ((issue.code !== 'too_big' && issue.code !== 'too_small') || !issue.inclusive) return;
  const [sentence, limit] =
    issue.code === 'too_big' ? [AT_MOST, issue.maximum] : [AT_LEAST, issue.minimum];
  const say = (words: string): string => sentence[language].replace('{limit}', words);
  if (issue.origin === 'string' && limit > 1) return say(`${limit} ${CHARACTERS[language]}`);
  if (issue.origin !== 'number') return;
  // Clients send cents, but people type euros.
  return String(issue.path.at(-1)).endsWith('Cents')
    ? say(`${(Number(limit) / 100).toFixed(2)} (${limit} ${CENTS[language]})`)
    : say(String(limit));
}
