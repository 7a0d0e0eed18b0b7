type Ring = number[][];
export type Polygon = Ring[];

/** A directed line in a plane. In degrees, x is the longitude and y the latitude. */
export interface Edge {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** Positive when the point is left of the edge's line, negative when right, and zero when on it. */
export function sideOf({ x1, y1, x2, y2 }: Edge, x: number, y: number): number {
  return (x2 - x1) * (y - y1) - (x - x1) * (y2 - y1);
}

/**
 * Polygons' edges, each directed so that the inside is on its left however its ring was wound.
 * They share one typed array: an object for each would make a large city slow to load.
 */
export class EdgeList {
  count = 0;
  private readonly numbers: Float64Array;

  constructor(polygons: Polygon[]) {
    const pointCount = polygons.flat().reduce((sum, ring) => sum + ring.length, 0);
    this.numbers = new Float64Array(4 * pointCount);
    for (const rings of polygons) {
      rings.forEach((ring, position) => {
        const isOuter = position === 0;
        this.addRing(isCounterClockwise(ring) === isOuter ? ring : [...ring].reverse());
      });
    }
  }

  at(position: number): Edge {
    const { numbers } = this;
    const start = 4 * position;
    return {
      x1: numbers[start] ?? 0,
      y1: numbers[start + 1] ?? 0,
      x2: numbers[start + 2] ?? 0,
      y2: numbers[start + 3] ?? 0,
    };
  }

  private addRing(ring: Ring): void {
    forEachEdge(ring, (x1, y1, x2, y2) => {
      const start = 4 * this.count++;
      this.numbers[start] = x1;
      this.numbers[start + 1] = y1;
      this.numbers[start + 2] = x2;
      this.numbers[start + 3] = y2;
    });
  }
}

function isCounterClockwise(ring: Ring): boolean {
  let doubleArea = 0;
  forEachEdge(ring, (x1, y1, x2, y2) => {
    doubleArea += (x1 - x2) * (y1 + y2);
  });
  return doubleArea > 0;
}

/** Closes the ring if it is open, and passes over repeated points. */
function forEachEdge(
  ring: Ring,
  visit: (x1: number, y1: number, x2: number, y2: number) => void,
): void {
  let [x1 = 0, y1 = 0] = ring[ring.length - 1] ?? [];
  for (const point of ring) {
    const x2 = point[0] ?? 0;
    const y2 = point[1] ?? 0;
    if (x1 !== x2 || y1 !== y2) visit(x1, y1, x2, y2);
    x1 = x2;
    y1 = y2;
  }
}
