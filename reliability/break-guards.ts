import { inThrowawayFolder, run } from '@scooter/sandbox/services';
import { Command } from 'commander';
import { SABOTAGES, type Sabotage } from './guards/sabotage';
import { makeWorkingCopy, staleEdits, withEdits } from './guards/working-copy';
import { runToEnd } from './shared/command';
import { Tally } from './shared/tally';

const RIDERS = 40;
/** Most guards are missed within a few rounds. A rare fault needs the longer run. */
const RUN_LENGTHS = [150, 1500];

const command = new Command('npm run simulate:guards --')
  .description('Takes each guard out of a copy of the server, and expects the simulation to fail.')
  .option('--only <words>', 'just the guards whose name holds these words', '')
  .parse();
const { only } = command.opts<{ only: string }>();

/** Gives what the simulation printed if it failed, and null if it passed. */
async function failureOfSimulation(cwd: string): Promise<string | null> {
  for (const trips of RUN_LENGTHS) {
    const plan = ['--trips', trips, '--riders', RIDERS, '--seed', 1].map(String);
    try {
      await run(process.execPath, ['--import', 'tsx', 'reliability/simulate.ts', ...plan], { cwd });
    } catch (error) {
      return String(error);
    }
  }
  return null;
}

async function isCaught(root: string, { guard, edits, breaks }: Sabotage): Promise<boolean> {
  const failure = await withEdits(root, edits, () => failureOfSimulation(root));
  const broken = breaks.find((invariant) => failure?.includes(`Broken: ${invariant}`));
  console.log(broken ? `Caught  ${guard}: ${broken}` : `MISSED  ${guard}: ${failure ?? 'passed'}`);
  return broken !== undefined;
}

const chosen = SABOTAGES.filter(({ guard }) => guard.includes(only));
const stale = staleEdits(chosen);
if (stale.length > 0) {
  const advice = 'These sabotages no longer apply. Correct them in reliability/guards/sabotage.ts:';
  command.error([advice, ...stale].join('\n  '));
}

await runToEnd('npm run simulate:guards', async () => {
  const copy = await inThrowawayFolder(async (folder) => ({ root: await makeWorkingCopy(folder) }));
  const tally = new Tally();
  try {
    for (const sabotage of chosen)
      tally.add((await isCaught(copy.root, sabotage)) ? 'caught' : 'missed');
  } finally {
    await copy.close();
  }
  if (tally.of('missed') > 0 || tally.of('caught') === 0)
    throw new Error(`Guards:\n${String(tally)}`);
  return tally;
});
