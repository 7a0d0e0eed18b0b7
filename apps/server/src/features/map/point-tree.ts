const LEAF_CAPACITY = 48;
/** Seventy-two halvings of the cube leave under a metre a side, where splitting stops helping. */
const MAX_DEPTH = 72;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point on the unit sphere. Straight lines between these sort as great-circle distances do. */
export interface Point {
  x: number;
  y: number;
  z: number;
}

export function toPoint(lat: number, lng: number): Point {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  const ringRadius = Math.cos(latRadians);
  return {
    x: ringRadius * Math.cos(lngRadians),
    y: ringRadius * Math.sin(lngRadians),
    z: Math.sin(latRadians),
  };
}

export const distanceSquared = (a: Point, b: Point): number =>
  (a.x - b.x) ** 2 + (a.y - b.y) ** 2 + (a.z - b.z) ** 2;

export interface Collector<Item> {
  /** The squared distance beyond which nothing is wanted. */
  readonly bound: number;
  offer(item: Item, distanceSquared: number): void;
}

const coordinate = (point: Point, axis: number): number =>
  axis === 0 ? point.x : axis === 1 ? point.y : point.z;

/**
 * A k-d tree that halves space rather than its contents, so it never needs rebalancing: a move is
 * one removal and one insertion. An item's coordinates must not change while it is in the tree.
 */
export class PointTree<Item extends Point> {
  private size = 0;
  private items: Item[] = [];
  private halves: { low: PointTree<Item>; high: PointTree<Item> } | null = null;
  private readonly axis: number;
  private readonly middle: number;

  constructor(
    private readonly depth = 0,
    private readonly centre: Point = { x: 0, y: 0, z: 0 },
  ) {
    this.axis = depth % 3;
    this.middle = coordinate(centre, this.axis);
  }

  add(item: Item): void {
    this.size += 1;
    const half = this.halfFor(item);
    if (half) {
      half.add(item);
      return;
    }
    this.items.push(item);
    if (this.size > LEAF_CAPACITY && this.depth < MAX_DEPTH) this.split();
  }

  remove(item: Item): void {
    this.size -= 1;
    const half = this.halfFor(item);
    if (!half) {
      this.items.splice(this.items.lastIndexOf(item), 1);
      return;
    }
    half.remove(item);
    if (this.size <= LEAF_CAPACITY / 2) this.merge();
  }

  /** Offers the collector every item that could be within its bound, near ones early. */
  collect(from: Point, collector: Collector<Item>, gapX = 0, gapY = 0, gapZ = 0): void {
    if (this.size === 0 || gapX * gapX + gapY * gapY + gapZ * gapZ > collector.bound) return;
    if (!this.halves) {
      for (const item of this.items) collector.offer(item, distanceSquared(item, from));
      return;
    }
    const { axis } = this;
    const { low, high } = this.halves;
    const gap = coordinate(from, axis) - this.middle;
    (gap < 0 ? low : high).collect(from, collector, gapX, gapY, gapZ);
    (gap < 0 ? high : low).collect(
      from,
      collector,
      axis === 0 ? gap : gapX,
      axis === 1 ? gap : gapY,
      axis === 2 ? gap : gapZ,
    );
  }

  private halfFor(point: Point): PointTree<Item> | undefined {
    return coordinate(point, this.axis) < this.middle ? this.halves?.low : this.halves?.high;
  }

  private split(): void {
    const step = 0.5 ** (Math.floor(this.depth / 3) + 1);
    const key = this.axis === 0 ? 'x' : this.axis === 1 ? 'y' : 'z';
    const halfAt = (middle: number): PointTree<Item> =>
      new PointTree(this.depth + 1, { ...this.centre, [key]: middle });
    this.halves = { low: halfAt(this.middle - step), high: halfAt(this.middle + step) };
    for (const item of this.items.splice(0)) this.halfFor(item)?.add(item);
  }

  private merge(): void {
    this.items = this.everyItem();
    this.halves = null;
  }

  private everyItem(): Item[] {
    return this.halves
      ? this.halves.low.everyItem().concat(this.halves.high.everyItem())
      : this.items;
  }
}
