import type { LatLng } from '@scooter/core/api';
import type { FleetRow } from '../fleet-files';
import type { FileProblemDetails } from '../text-files';
import type { ZoneRole } from '../zone-files';

/** Zones cross between threads as text, which costs the main thread far less than objects do. */
export interface TaskInputs {
  importZones: { bytes: Uint8Array; role: ZoneRole; centre: LatLng; currentJson: string };
  importFleet: { bytes: Uint8Array; centre: LatLng };
}

export interface TaskResults {
  importZones: { zonesJson: string; answerJson: string };
  importFleet: FleetRow[];
}

export type TaskName = keyof TaskInputs;
export type TaskOutcome<Value> = { value: Value } | { problem: FileProblemDetails };

export type ImportTasks = {
  [Name in TaskName]: (input: TaskInputs[Name]) => TaskOutcome<TaskResults[Name]>;
};
