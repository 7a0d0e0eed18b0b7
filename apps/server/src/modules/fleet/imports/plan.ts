import { setImmediate } from 'node:timers/promises';
import type { FleetNeeds } from '..';
import { staffRefusal } from '../../../platform';
import { changesBox } from '../life/changes';
import { Owners } from '../life/identity';
import type { ImportPlan, VehicleRow } from '../types';
import { describeBadRows } from './bad-rows';
import { matchRow, type Match } from './match';
import { Repeats } from './repeats';

/** What writing the rows would do, or a refusal that names each row at odds with the fleet. */
export async function planImport(
  { db, cities }: FleetNeeds,
  cityId: string,
  batches: VehicleRow[][],
  rowNumbers: number[] = [],
): Promise<ImportPlan> {
  const plan: ImportPlan = { added: 0, updated: 0, skipped: 0, toCheck: 0, correctedPlates: [] };
  const problems = new Map<number, string>();
  const repeats = new Repeats();

  function problemWith(match: Match, rowNumber: number): string | undefined {
    if (match.kind === 'new') return undefined;
    if (match.kind === 'clash') return match.problem;
    const { id, plate, cityId: itsCityId } = match.vehicle;
    if (match.kind === 'elsewhere')
      return `${plate} is already in ${cities.require(itsCityId).name}; move it on its page`;
    const first = repeats.earlier(id, rowNumber);
    return first === undefined ? undefined : `it is about ${plate}, and so is row ${first}`;
  }

  let index = 0;
  for (const batch of batches) {
    const owners = await Owners.find(db, cityId, batch);
    for (const row of batch) {
      const rowNumber = rowNumbers[index++] ?? index;
      const match = matchRow(row, cityId, owners);
      const problem = repeats.find(row, rowNumber) ?? problemWith(match, rowNumber);
      if (problem) problems.set(rowNumber, problem);
      else count(plan, row, match);
    }
    await setImmediate();
  }
  if (problems.size === 0) return plan;
  const { message, fields } = describeBadRows(problems);
  throw staffRefusal(409, 'rows_clash', message, fields);
}

function count(plan: ImportPlan, row: VehicleRow, match: Match): void {
  if (match.kind === 'new') {
    plan.added++;
    if (row.imei) plan.toCheck++;
  } else if (match.kind === 'known') {
    plan.updated++;
    if (changesBox(match.changes)) plan.toCheck++;
    if (match.changes.plate)
      plan.correctedPlates.push({ from: match.vehicle.plate, to: row.plate });
  } else plan.skipped++;
}
