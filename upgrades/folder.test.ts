import { describe } from 'vitest';
import { releases } from './fixture';
import { testUpgrade } from './upgrade-suite';

describe.each(releases())('a data folder that version %s wrote', (release) => {
  testUpgrade(release, 'folder');
});
