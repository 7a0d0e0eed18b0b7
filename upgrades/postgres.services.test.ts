import { describe } from 'vitest';
import { releases } from './fixture';
import { testUpgrade } from './upgrade-suite';

describe.each(releases())('a PostgreSQL dump that version %s wrote', (release) => {
  testUpgrade(release, 'postgres');
});
