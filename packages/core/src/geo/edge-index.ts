import { type Edge, edgesOf, type Polygon, sideOf } from './edges';

/** An edge is filed in every band that it crosses. This bounds the average number of copies. */
const BANDS_PER_EDGE = 3;

/**
 * Polygon edges filed by bands of latitude, so that a ray cast from a point meets only the few
 * edges of its own band. It builds in linear time, with no sorting.
 */
export class EdgeIndex {
  private readonly bands: Edge[][];
  private readonly south: number;
  private readonly bandsPerDegree: number;

  constructor(polygons: Polygon[]) {
    const edges = edgesOf(polygons);
    const { south, height, edgeHeights } = measure(edges);
    const bandCount =
      height > 0 ? Math.ceil((BANDS_PER_EDGE * edges.length * height) / edgeHeights) : 0;
    this.south = south;
    this.bandsPerDegree = bandCount / height;
    this.bands = Array.from({ length: bandCount + 1 }, () => []);
    for (const edge of edges) {
      const last = this.bandAt(Math.max(edge.y1, edge.y2));
      for (let band = this.bandAt(Math.min(edge.y1, edge.y2)); band <= last; band++) {
        this.bands[band]?.push(edge);
      }
    }
  }

  /** Whether any of the polygons, which may overlap, holds the point. Their borders count. */
  contains(x: number, y: number): boolean {
    let winding = 0;
    for (const edge of this.bands[this.bandAt(y)] ?? []) {
      const { x1, y1, x2, y2 } = edge;
      if ((x1 < x && x2 < x) || (y1 < y && y2 < y) || (y1 > y && y2 > y)) continue;
      const side = sideOf(edge, x, y);
      if (side === 0 && (x1 <= x || x2 <= x)) return true;
      if (side > 0 && y2 > y) winding++;
      else if (side < 0 && y1 > y) winding--;
    }
    return winding !== 0;
  }

  /** Every edge that enters the box, and perhaps a few that pass close to it. */
  edgesNear(west: number, south: number, east: number, north: number): Edge[] {
    const first = Math.max(0, this.bandAt(south));
    const end = Math.max(0, this.bandAt(north) + 1);
    const edges = this.bands
      .slice(first, end)
      .flatMap((band) =>
        band.filter(({ x1, x2 }) => Math.max(x1, x2) >= west && Math.min(x1, x2) <= east),
      );
    return [...new Set(edges)];
  }

  private bandAt(y: number): number {
    return Math.floor((y - this.south) * this.bandsPerDegree);
  }
}

function measure(edges: Edge[]): { south: number; height: number; edgeHeights: number } {
  let south = Infinity;
  let north = -Infinity;
  let edgeHeights = 0;
  for (const { y1, y2 } of edges) {
    south = Math.min(south, y1);
    north = Math.max(north, y1);
    edgeHeights += Math.abs(y2 - y1);
  }
  return { south, height: north - south, edgeHeights };
}
