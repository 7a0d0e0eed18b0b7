import { type Collector, type Point, type PointTree, toPoint } from './point-tree';

/** Keeps the nearest `limit` of what it is offered, in order. */
class Nearest<Item> implements Collector<Item> {
  bound = Infinity;
  readonly items: Item[] = [];
  private readonly distances: number[] = [];

  constructor(private readonly limit: number) {}

  // The tree offers near items first, so few have to shift and this beats a heap and a sort.
  offer(item: Item, distanceSquared: number): void {
    if (distanceSquared >= this.bound) return;
    const { items, distances, limit } = this;
    let place = Math.min(items.length, limit - 1);
    for (; place > 0 && (distances[place - 1] as number) > distanceSquared; place -= 1) {
      items[place] = items[place - 1] as Item;
      distances[place] = distances[place - 1] as number;
    }
    items[place] = item;
    distances[place] = distanceSquared;
    this.bound = distances[limit - 1] ?? Infinity;
  }
}

/** The `limit` items nearest to a place by great-circle distance, nearest first. */
export function findNearest<Item extends Point>(
  trees: readonly PointTree<Item>[],
  from: { lat: number; lng: number },
  limit: number,
): Item[] {
  const nearest = new Nearest<Item>(limit);
  const point = toPoint(from.lat, from.lng);
  for (const tree of trees) tree.collect(point, nearest);
  return nearest.items;
}
