import { existsSync } from 'node:fs';
import { inThrowawayFolder } from '@scooter/sandbox/services';
import { version } from '../package.json';
import { folderOf, saveFixture, type Fixture } from './fixture';
import { INSTALLS, type Storage } from './installations';
import { playMorning } from './writing/morning';
import { survey } from './writing/survey';

/** Long past, so that a test which leans on today's date fails at once, and not years later. */
const STARTED_AT = new Date('2025-03-03T09:00:00Z');

const release = version.split('.').slice(0, 2).join('.');

async function write(storage: Storage): Promise<void> {
  const { close } = await inThrowawayFolder(async (folder, onClose) => {
    const installation = await INSTALLS[storage](folder, STARTED_AT, onClose);
    const morning = await playMorning(installation);
    await installation.stripe.webhooks.idle();
    const people = Object.entries(morning.callers).map(([name, { person }]) => [name, person]);
    const fixture: Fixture = {
      startedAt: STARTED_AT.toISOString(),
      stoppedAt: installation.clock.now().toISOString(),
      people: Object.fromEntries(people) as Fixture['people'],
      packPurchase: morning.packPurchase,
      unsentWords: morning.unsentWords,
      answers: await survey(morning),
    };
    await saveFixture(release, storage, fixture, { folder, names: await installation.stop() });
    return {};
  });
  await close();
}

if (existsSync(folderOf(release))) {
  console.error(`Version ${release} has written its data, and later code must not write it again.`);
  process.exit(1);
}
for (const storage of Object.keys(INSTALLS) as Storage[]) await write(storage);
console.log(`Wrote ${folderOf(release)}`);
