const LEAF_CAPACITY = 64;
/** A leaf packs x, y, z and the index of each item. */
const STRIDE = 4;
/** This many halvings of the cube leave under a metre a side, where splitting stops helping. */
const MAX_DEPTH = 75;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point on the unit sphere. Straight lines between these sort as great-circle distances do. */
export type Point = readonly [x: number, y: number, z: number];
type Axis = 0 | 1 | 2;

export function toPoint(lat: number, lng: number): Point {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lngRadians = lng * RADIANS_PER_DEGREE;
  const ringRadius = Math.cos(latRadians);
  return [
    ringRadius * Math.cos(lngRadians),
    ringRadius * Math.sin(lngRadians),
    Math.sin(latRadians),
  ];
}

export const lengthSquared = (x: number, y: number, z: number): number => x * x + y * y + z * z;

export interface Collector {
  /** The squared distance beyond which nothing is wanted. */
  readonly bound: number;
  offer(index: number, distanceSquared: number): void;
}

/** An item remembers where it is kept, so that moving it needs no search. */
export interface Placed<Item extends Placed<Item>> {
  /** What a search knows it by. */
  readonly index: number;
  leaf: PointTree<Item> | null;
  slot: number;
}

/**
 * A k-d tree that halves space rather than its contents, so it never needs rebalancing and most
 * moves stay within a leaf. A leaf packs its coordinates together, since a search would otherwise
 * spend its time fetching items from memory only to reject them.
 */
export class PointTree<Item extends Placed<Item>> {
  private readonly items: Item[] = [];
  private readonly packed: number[] = [];
  private low: PointTree<Item> | null = null;
  private high: PointTree<Item> | null = null;
  private readonly axis: Axis;
  private readonly middle: number;

  constructor(
    private readonly parent: PointTree<Item> | null = null,
    private readonly depth = 0,
    private readonly min: Point = [-2, -2, -2],
    private readonly max: Point = [2, 2, 2],
  ) {
    this.axis = (depth % 3) as Axis;
    this.middle = (min[this.axis] + max[this.axis]) / 2;
  }

  /** Adds an item, or moves one that is already in this tree. */
  put(item: Item, point: Point): void {
    const { leaf } = item;
    if (leaf?.contains(point)) {
      leaf.write(item, item.slot, point);
      return;
    }
    this.remove(item);
    (leaf ?? this).insert(item, point);
  }

  /** Does nothing for an item that is in no tree. */
  remove(item: Item): void {
    const { leaf, slot } = item;
    if (!leaf) return;
    const lastSlot = leaf.items.length - 1;
    leaf.write(leaf.items[lastSlot] as Item, slot, leaf.pointAt(lastSlot));
    leaf.items.pop();
    leaf.packed.length -= STRIDE;
    item.leaf = null;
  }

  /** Offers the collector every item that could be within its bound, near ones early. */
  collect(from: Point, collector: Collector, gapX = 0, gapY = 0, gapZ = 0): void {
    const { axis, low, high } = this;
    if (!low || !high) {
      this.offerItems(from, collector);
      return;
    }
    const gap = from[axis] - this.middle;
    (gap < 0 ? low : high).collect(from, collector, gapX, gapY, gapZ);
    const x = axis === 0 ? gap : gapX;
    const y = axis === 1 ? gap : gapY;
    const z = axis === 2 ? gap : gapZ;
    if (lengthSquared(x, y, z) < collector.bound)
      (gap < 0 ? high : low).collect(from, collector, x, y, z);
  }

  private offerItems(from: Point, collector: Collector): void {
    const { packed } = this;
    const [x, y, z] = from;
    for (let at = 0; at < packed.length; at += STRIDE) {
      const distanceSquared = lengthSquared(
        (packed[at] as number) - x,
        (packed[at + 1] as number) - y,
        (packed[at + 2] as number) - z,
      );
      if (distanceSquared < collector.bound)
        collector.offer(packed[at + 3] as number, distanceSquared);
    }
  }

  private contains(point: Point): boolean {
    const { min, max } = this;
    return point.every((value, axis) => value >= min[axis as Axis] && value < max[axis as Axis]);
  }

  /** Climbs only as far as it must before it descends. */
  private insert(item: Item, point: Point): void {
    if (this.parent && !this.contains(point)) this.parent.insert(item, point);
    else this.descend(item, point);
  }

  private descend(item: Item, point: Point): void {
    const half = point[this.axis] < this.middle ? this.low : this.high;
    if (half) {
      half.descend(item, point);
      return;
    }
    this.write(item, this.items.length, point);
    if (this.items.length > LEAF_CAPACITY && this.depth < MAX_DEPTH) this.split();
  }

  private write(item: Item, slot: number, point: Point): void {
    item.leaf = this;
    item.slot = slot;
    this.items[slot] = item;
    const at = slot * STRIDE;
    this.packed[at] = point[0];
    this.packed[at + 1] = point[1];
    this.packed[at + 2] = point[2];
    this.packed[at + 3] = item.index;
  }

  private pointAt(slot: number): Point {
    return this.packed.slice(slot * STRIDE, slot * STRIDE + 3) as [number, number, number];
  }

  private split(): void {
    const { axis, middle, depth, min, max } = this;
    const cut = (corner: Point): Point => corner.with(axis, middle) as [number, number, number];
    this.low = new PointTree(this, depth + 1, min, cut(max));
    this.high = new PointTree(this, depth + 1, cut(min), max);
    this.items.splice(0).forEach((item, slot) => this.descend(item, this.pointAt(slot)));
    this.packed.length = 0;
  }
}
