import { MAX_NEAREST_VEHICLES } from '@scooter/core/api';
import { type Collector, type Placed, type PointTree, toPoint } from './point-tree';

/** Keeps the nearest `limit` of what it is offered, in a heap with the farthest of them on top. */
class Nearest implements Collector {
  bound = Infinity;
  private count = 0;
  private limit = 0;
  private readonly indexes = new Int32Array(MAX_NEAREST_VEHICLES);
  private readonly distances = new Float64Array(MAX_NEAREST_VEHICLES);

  begin(limit: number): void {
    this.bound = Infinity;
    this.count = 0;
    this.limit = Math.min(limit, MAX_NEAREST_VEHICLES);
  }

  offer(index: number, distanceSquared: number): void {
    if (this.count === this.limit) {
      this.sink(0, index, distanceSquared, this.count);
    } else {
      this.indexes[this.count] = index;
      this.distances[this.count] = distanceSquared;
      this.count += 1;
      if (this.count < this.limit) return;
      this.buildHeap();
    }
    this.bound = this.distances[0] as number;
  }

  sorted(): Int32Array {
    const { indexes, distances, count } = this;
    if (count < this.limit) this.buildHeap();
    for (let last = count - 1; last > 0; last -= 1) {
      const farthest = indexes[0] as number;
      this.sink(0, indexes[last] as number, distances[last] as number, last);
      indexes[last] = farthest;
    }
    return indexes.subarray(0, count);
  }

  private buildHeap(): void {
    const { indexes, distances, count } = this;
    for (let place = (count >> 1) - 1; place >= 0; place -= 1)
      this.sink(place, indexes[place] as number, distances[place] as number, count);
  }

  /** Puts an item at `place`, or as far below it as it belongs in a heap of `size`. */
  private sink(place: number, index: number, distanceSquared: number, size: number): void {
    const { indexes, distances } = this;
    for (let child = 2 * place + 1; child < size; child = 2 * place + 1) {
      if (child + 1 < size)
        child += Number((distances[child + 1] as number) > (distances[child] as number));
      if ((distances[child] as number) <= distanceSquared) break;
      indexes[place] = indexes[child] as number;
      distances[place] = distances[child] as number;
      place = child;
    }
    indexes[place] = index;
    distances[place] = distanceSquared;
  }
}

// One serves every search, since making its arrays would cost a good part of a search.
const nearest = new Nearest();

/**
 * The indexes of the items nearest to a place by great-circle distance, nearest first. The next
 * search overwrites them.
 */
export function findNearest<Item extends Placed<Item>>(
  trees: readonly PointTree<Item>[],
  from: { lat: number; lng: number },
  limit: number,
): Int32Array {
  const point = toPoint(from.lat, from.lng);
  nearest.begin(limit);
  for (const tree of trees) tree.collect(point, nearest);
  return nearest.sorted();
}
