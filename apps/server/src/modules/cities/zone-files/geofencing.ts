import { FileProblem, isRecord } from '../../../platform/files';
import { readGeoJson } from './geojson';
import type { Shapes } from './shapes';

export interface RuledZone extends Shapes {
  allowsParking: boolean;
}

/** The features of a GBFS geofencing file, even without its envelope. Undefined for plain GeoJSON. */
export function geofencingFeatures(json: unknown): unknown[] | undefined {
  if (!isRecord(json)) return undefined;
  const data = isRecord(json.data) ? json.data : json;
  const collection = isRecord(data.geofencing_zones) ? data.geofencing_zones : json;
  if (!Array.isArray(collection.features)) return undefined;
  const features: unknown[] = collection.features;
  const isGeofencing =
    collection !== json || features.some((feature) => parkingRuleOf(feature) !== undefined);
  return isGeofencing ? features : undefined;
}

/** The zones in the file's order. One with no rules decides nothing, so it is skipped. */
export function readGeofencing(features: unknown[]): RuledZone[] {
  return features.map((feature, position) => {
    const shapes = readGeoJson(feature);
    const allowsParking = parkingRuleOf(feature);
    if (typeof allowsParking === 'boolean') return { ...shapes, allowsParking };
    if (firstRuleOf(feature) === undefined)
      return { polygons: [], skipped: 1, allowsParking: false };
    throw new FileProblem(
      'invalid_geofencing',
      `The first rule of zone ${position + 1} needs "ride_end_allowed" (GBFS 3.0) or "ride_allowed" (GBFS 2.x), as true or false.`,
    );
  });
}

/** Some 3.0 feeds keep the 2.x key as well, so the keys decide and not the version. */
function parkingRuleOf(feature: unknown): unknown {
  const rule = firstRuleOf(feature);
  return isRecord(rule) ? (rule.ride_end_allowed ?? rule.ride_allowed) : undefined;
}

function firstRuleOf(feature: unknown): unknown {
  if (!isRecord(feature) || !isRecord(feature.properties)) return undefined;
  const { rules } = feature.properties;
  return Array.isArray(rules) ? rules[0] : undefined;
}
