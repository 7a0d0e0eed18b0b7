import { Clipper, FillRule, type Path64 } from 'clipper2-ts';
import { subtract, toPath, type Ground } from './ground';
import type { LngLat, RawPolygon, Shapes } from './shapes';

export interface RepairedShapes {
  ground: Ground;
  skipped: number;
  repaired: number;
}

/** About 100 cm². Rounding can tangle a ring by less than this, and that is no fault of the file. */
const NEGLIGIBLE_AREA_UNITS = 1e6;

/** The ground that shapes cover, whatever their winding. A polygon with no area is skipped. */
export function repairShapes({ polygons, skipped }: Shapes): RepairedShapes {
  const parts = polygons.map(repairPolygon);
  return {
    ground: parts.flatMap((part) => part.ground),
    skipped: skipped + parts.filter((part) => part.ground.length === 0).length,
    repaired: parts.reduce((sum, part) => sum + part.repaired, 0),
  };
}

function repairPolygon(polygon: RawPolygon): { ground: Ground; repaired: number } {
  const rings = polygon.map(repairRing);
  const [outer, ...holes] = rings.map((ring) => ring.ground);
  return {
    ground: subtract(outer ?? [], holes.flat()),
    repaired: rings.filter((ring) => ring.crossesItself).length,
  };
}

/** Untangling a ring changes its area only if it crossed itself. */
function repairRing(ring: LngLat[]): { ground: Ground; crossesItself: boolean } {
  // Clipper throws on a path with no points.
  if (ring.length === 0) return { ground: [], crossesItself: false };
  const path = toPath(ring);
  const ground = Clipper.union([path], FillRule.EvenOdd);
  const untangledArea = ground.reduce((sum, part) => sum + signedArea(part), 0);
  const change = Math.abs(untangledArea - Math.abs(signedArea(path)));
  return { ground, crossesItself: change > NEGLIGIBLE_AREA_UNITS };
}

/** Measured from the ring's first point, which keeps the products small enough to be exact. */
function signedArea(path: Path64): number {
  const [origin] = path;
  return origin ? Clipper.area(Clipper.translatePath(path, -origin.x, -origin.y)) : 0;
}
