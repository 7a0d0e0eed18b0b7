import type { Language } from '@scooter/core';
import type { z } from 'zod';
import { fillGaps, TEXTS } from '../texts';

/** A broken limit in words for someone at a form, or undefined for any other issue. */
export function wordLimit(issue: z.core.$ZodIssue, language: Language): string | undefined {
  if ((issue.code !== 'too_big' && issue.code !== 'too_small') || !issue.inclusive) return;
  const { atMost, atLeast, characters, cents } = TEXTS[language].limits;
  const [sentence, limit] =
    issue.code === 'too_big' ? [atMost, issue.maximum] : [atLeast, issue.minimum];
  const say = (words: string): string => fillGaps(sentence, { limit: words }, language);
  if (issue.origin === 'string' && limit > 1) return say(`${limit} ${characters}`);
  if (issue.origin !== 'number') return;
  // Clients send cents, but people type euros.
  return String(issue.path.at(-1)).endsWith('Cents')
    ? say(`${(Number(limit) / 100).toFixed(2)} (${limit} ${cents})`)
    : say(String(limit));
}
