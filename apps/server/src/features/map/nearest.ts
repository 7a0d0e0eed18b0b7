import { type Collector, type Placed, type PointTree, toPoint } from './point-tree';

/** Keeps the nearest `limit` of what it is offered, in order. */
class Nearest<Item> implements Collector<Item> {
  bound = Infinity;
  private readonly offered: Item[] = [];
  /** Indexes into `offered`, nearest first. Numbers shift much faster than references do. */
  private readonly ranking: number[] = [];
  private readonly distances: number[] = [];

  constructor(private readonly limit: number) {}

  // The tree offers near items first, so few have to shift, and no sort is needed at the end.
  offer(item: Item, distanceSquared: number): void {
    const { ranking, distances, limit } = this;
    let place = Math.min(ranking.length, limit - 1);
    if (place === ranking.length) {
      ranking.push(0);
      distances.push(distanceSquared);
    }
    for (; place > 0 && (distances[place - 1] as number) > distanceSquared; place -= 1) {
      ranking[place] = ranking[place - 1] as number;
      distances[place] = distances[place - 1] as number;
    }
    ranking[place] = this.offered.push(item) - 1;
    distances[place] = distanceSquared;
    if (distances.length === limit) this.bound = distances[limit - 1] as number;
  }

  items(): Item[] {
    return this.ranking.map((index) => this.offered[index] as Item);
  }
}

/** The `limit` items nearest to a place by great-circle distance, nearest first. */
export function findNearest<Item extends Placed<Item>>(
  trees: readonly PointTree<Item>[],
  from: { lat: number; lng: number },
  limit: number,
): Item[] {
  const nearest = new Nearest<Item>(limit);
  const point = toPoint(from.lat, from.lng);
  for (const tree of trees) tree.collect(point, nearest);
  return nearest.items();
}
