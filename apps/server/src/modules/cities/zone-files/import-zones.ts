import type { LatLng, Zones } from '@scooter/core/api';
import { outcomeOfReading, type ReadOutcome } from '../../../platform/files';
import { applyZoneFile, type ZoneRole } from './apply-zone-file';
import { readZoneFile } from './read-zone-file';

interface ZoneUpload {
  bytes: Uint8Array;
  role: ZoneRole;
  centre: LatLng;
  currentJson: string;
}

/** Zones cross between threads as text, which costs the main thread far less than objects do. */
export function importZones({
  bytes,
  role,
  centre,
  currentJson,
}: ZoneUpload): Promise<ReadOutcome<{ zonesJson: string; answerJson: string }>> {
  return outcomeOfReading(() => {
    const current = JSON.parse(currentJson) as Zones;
    const result = applyZoneFile(readZoneFile(bytes), { role, centre, current });
    return { zonesJson: JSON.stringify(result.zones), answerJson: JSON.stringify(result) };
  });
}
