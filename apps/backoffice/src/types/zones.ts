import type { ResponseOf } from '@scooter/core/api';
import type { Position } from 'geojson';

export type ZoneRole = 'service' | 'no-parking';

/** An outline followed by its holes, as in a GeoJSON polygon. */
export type Shape = Position[][];

export type ZonePreview = ResponseOf<'POST /ops/cities/:id/zones'>;

export interface ZoneFile {
  role: ZoneRole;
  file: File;
}

/** Shapes of one role that are being drawn, and are not saved yet. */
export interface ZoneDraft {
  role: ZoneRole;
  shapes: Shape[];
  isChanged: boolean;
}
