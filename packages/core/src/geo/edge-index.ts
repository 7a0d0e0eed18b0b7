import { type Edge, EdgeList, type Polygon, sideOf } from './edges';

/** An edge is filed in every band that it crosses. This bounds the average number of copies. */
const BANDS_PER_EDGE = 3;
/** More would slow the build of a very detailed city, and gain little on each query. */
const MAX_BANDS = 8192;

/**
 * Polygon edges filed by bands of latitude, so that a ray cast from a point meets only the few
 * edges of its own band. It builds in linear time, with no sorting.
 */
export class EdgeIndex {
  private readonly edges: EdgeList;
  /** Positions in `edges`, from south to north. */
  private readonly bands: number[][];
  private readonly south: number;
  private readonly bandsPerDegree: number;

  constructor(polygons: Polygon[]) {
    this.edges = new EdgeList(polygons);
    const { south, height, bandCount } = planBands(this.edges);
    this.south = south;
    this.bandsPerDegree = bandCount / height;
    this.bands = Array.from({ length: bandCount + 1 }, () => []);
    for (let position = 0; position < this.edges.count; position++) {
      const { y1, y2 } = this.edges.at(position);
      const last = this.bandAt(Math.max(y1, y2));
      for (let band = this.bandAt(Math.min(y1, y2)); band <= last; band++) {
        this.bands[band]?.push(position);
      }
    }
  }

  /** Whether any of the polygons, which may overlap, holds the point. Their borders count. */
  contains(x: number, y: number): boolean {
    let winding = 0;
    for (const position of this.bands[this.bandAt(y)] ?? []) {
      const edge = this.edges.at(position);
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
    return [...new Set(this.bands.slice(first, end).flat())]
      .map((position) => this.edges.at(position))
      .filter(({ x1, x2 }) => Math.max(x1, x2) >= west && Math.min(x1, x2) <= east);
  }

  private bandAt(y: number): number {
    return Math.floor((y - this.south) * this.bandsPerDegree);
  }
}

function planBands(edges: EdgeList): { south: number; height: number; bandCount: number } {
  let south = Infinity;
  let north = -Infinity;
  let edgeHeights = 0;
  for (let position = 0; position < edges.count; position++) {
    const { y1, y2 } = edges.at(position);
    south = Math.min(south, y1);
    north = Math.max(north, y1);
    edgeHeights += Math.abs(y2 - y1);
  }
  const height = north - south;
  const wanted = height > 0 ? Math.ceil((BANDS_PER_EDGE * edges.count * height) / edgeHeights) : 0;
  return { south, height, bandCount: Math.min(MAX_BANDS, wanted) };
}
