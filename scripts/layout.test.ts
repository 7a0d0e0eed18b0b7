import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';

test.each(['mobile', 'backoffice'])('the %s app has App.tsx and exactly five folders', (app) => {
  const entries = readdirSync(new URL(`../apps/${app}/src`, import.meta.url)).filter(
    (name) => !name.startsWith('.'),
  );
  expect(entries.sort()).toEqual([
    'App.tsx',
    'components',
    'contexts',
    'hooks',
    'screens',
    'types',
  ]);
});
