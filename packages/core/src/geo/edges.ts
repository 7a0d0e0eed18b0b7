type Ring = number[][];
export type Polygon = Ring[];

/** A directed line in a plane. In degrees, x is the longitude and y the latitude. */
export interface Edge {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
}

/** The polygons' edges, each directed so that the inside is on its left, however it was wound. */
export function edgesOf(polygons: Polygon[]): Edge[] {
  return polygons.flatMap((rings) =>
    rings.flatMap((ring, position) => {
      const edges = ringEdges(ring);
      const isOuter = position === 0;
      return isCounterClockwise(edges) === isOuter ? edges : edges.map(reversed);
    }),
  );
}

/** Positive when the point is left of the edge's line, negative when right, and zero when on it. */
export function sideOf({ x1, y1, x2, y2 }: Edge, x: number, y: number): number {
  return (x2 - x1) * (y - y1) - (x - x1) * (y2 - y1);
}

function ringEdges(ring: Ring): Edge[] {
  const edges: Edge[] = [];
  let [x1 = 0, y1 = 0] = ring[ring.length - 1] ?? [];
  for (const position of ring) {
    const x2 = position[0] ?? 0;
    const y2 = position[1] ?? 0;
    if (x1 !== x2 || y1 !== y2) edges.push({ x1, y1, x2, y2 });
    x1 = x2;
    y1 = y2;
  }
  return edges;
}

function isCounterClockwise(edges: Edge[]): boolean {
  return edges.reduce((sum, { x1, y1, x2, y2 }) => sum + (x1 - x2) * (y1 + y2), 0) > 0;
}

function reversed({ x1, y1, x2, y2 }: Edge): Edge {
  return { x1: x2, y1: y2, x2: x1, y2: y1 };
}
