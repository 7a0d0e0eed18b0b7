// The entry of the import worker. It loads only the file readers, and none of the server.
import type { Zones } from '@scooter/core/api';
import { readFleetFile } from './features/fleet-files';
import type { ImportTasks, TaskOutcome } from './features/imports';
import { FileProblem } from './features/text-files';
import { applyZoneFile, readZoneFile } from './features/zone-files';

export const importZones: ImportTasks['importZones'] = ({ bytes, role, centre, currentJson }) =>
  attempt(() => {
    const current = JSON.parse(currentJson) as Zones;
    const result = applyZoneFile(readZoneFile(bytes), { role, centre, current });
    return { zonesJson: JSON.stringify(result.zones), answerJson: JSON.stringify(result) };
  });

export const importFleet: ImportTasks['importFleet'] = ({ bytes, centre }) =>
  attempt(() => readFleetFile(bytes, centre));

/** An error loses its class between threads, so a refusal travels as a value. */
function attempt<Value>(task: () => Value): TaskOutcome<Value> {
  try {
    return { value: task() };
  } catch (error) {
    if (error instanceof FileProblem) return { problem: error.details };
    throw error;
  }
}
