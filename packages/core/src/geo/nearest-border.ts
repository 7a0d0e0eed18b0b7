import { type Edge, sideOf } from './edges';

/** How far beside an edge to look for legal ground: far less than any real gap between zones. */
const PROBE_M = 0.001;

type IsLegal = (x: number, y: number) => boolean;

/** In metres east and north of the origin. */
interface Offset {
  x: number;
  y: number;
}

/**
 * The point nearest to the origin on any stretch of edge that has legal ground `depthM` beside it.
 * Edges are in metres. The nearest edge alone would not do: it may lie inside another ban.
 */
export function nearestLegalBorder(
  edges: Edge[],
  isLegal: IsLegal,
  depthM = PROBE_M,
): Offset | undefined {
  const nearestFirst = edges
    .map((edge) => ({ edge, edgeM: distanceFromOrigin(edge) }))
    .sort((a, b) => a.edgeM - b.edgeM);
  let best: Edge | undefined;
  let bestM = Infinity;
  for (const { edge, edgeM } of nearestFirst) {
    if (edgeM >= bestM) break;
    for (const stretch of splitAtCrossings(edge, edges)) {
      const stretchM = distanceFromOrigin(stretch);
      if (stretchM < bestM && bordersLegalGround(stretch, isLegal, depthM))
        [best, bestM] = [stretch, stretchM];
    }
  }
  return best && nearestToOrigin(best);
}

/** The part of the edge within `radiusM` of the origin: none, or one. */
export function clipToCircle(edge: Edge, radiusM: number): Edge[] {
  const length = lengthOf(edge);
  const lineM = Math.abs(sideOf(edge, 0, 0)) / length;
  if (lineM >= radiusM) return [];
  const halfChord = Math.sqrt(radiusM ** 2 - lineM ** 2) / length;
  const from = Math.max(0, footOfOrigin(edge) - halfChord);
  const to = Math.min(1, footOfOrigin(edge) + halfChord);
  return from < to ? [stretchOf(edge, from, to)] : [];
}

function splitAtCrossings(edge: Edge, others: Edge[]): Edge[] {
  const cuts = others
    .map((other) => {
      const startSide = sideOf(other, edge.x1, edge.y1);
      return startSide / (startSide - sideOf(other, edge.x2, edge.y2));
    })
    .filter((fraction) => fraction > 0 && fraction < 1)
    .sort((a, b) => a - b);
  return [0, ...cuts].map((from, position) => stretchOf(edge, from, cuts[position] ?? 1));
}

function bordersLegalGround(stretch: Edge, isLegal: IsLegal, depthM: number): boolean {
  const length = lengthOf(stretch);
  if (length < PROBE_M) return false;
  const { x1, y1, x2, y2 } = stretch;
  const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2];
  const [acrossX, acrossY] = [((y1 - y2) * depthM) / length, ((x2 - x1) * depthM) / length];
  return isLegal(x + acrossX, y + acrossY) || isLegal(x - acrossX, y - acrossY);
}

function nearestToOrigin(edge: Edge): Offset {
  const fraction = Math.min(1, Math.max(0, footOfOrigin(edge)));
  const { x1, y1 } = stretchOf(edge, fraction, fraction);
  return { x: x1, y: y1 };
}

function distanceFromOrigin(edge: Edge): number {
  const { x, y } = nearestToOrigin(edge);
  return Math.hypot(x, y);
}

/** Where the edge's line comes nearest to the origin, as a fraction of the way along the edge. */
function footOfOrigin(edge: Edge): number {
  const { x1, y1, x2, y2 } = edge;
  return (x1 * (x1 - x2) + y1 * (y1 - y2)) / lengthOf(edge) ** 2;
}

function stretchOf({ x1, y1, x2, y2 }: Edge, from: number, to: number): Edge {
  const [dx, dy] = [x2 - x1, y2 - y1];
  return { x1: x1 + dx * from, y1: y1 + dy * from, x2: x1 + dx * to, y2: y1 + dy * to };
}

function lengthOf({ x1, y1, x2, y2 }: Edge): number {
  return Math.hypot(x2 - x1, y2 - y1);
}
