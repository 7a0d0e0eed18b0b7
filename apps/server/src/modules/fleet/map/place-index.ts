import { distanceM, METRES_PER_DEGREE_LAT, metresPerDegreeLng } from '@scooter/core';
import type { LatLng } from '@scooter/core/api';
import RBush, { type BBox } from 'rbush';

const FIRST_RADIUS_M = 200;
/** Beyond this a circle no longer fits a box of degrees, and every item is looked at. */
const WIDEST_RADIUS_M = 200_000;

export interface Entry<Item> extends BBox {
  item: Item;
}

/** Items by place. Each may stray up to `slackM` from where it was added, and is still found in its true order. */
export class PlaceIndex<Item extends LatLng> {
  private readonly tree = new RBush<Entry<Item>>();

  constructor(private readonly slackM: number) {}

  add(item: Item): Entry<Item> {
    const entry = { minX: item.lng, minY: item.lat, maxX: item.lng, maxY: item.lat, item };
    this.tree.insert(entry);
    return entry;
  }

  remove(entry: Entry<Item>): void {
    this.tree.remove(entry);
  }

  /** Nearest first, by great-circle distance. It widens a circle until that holds enough. */
  nearest(from: LatLng, limit: number, isWanted: (item: Item) => boolean): Item[] {
    for (let radiusM = FIRST_RADIUS_M; ; radiusM *= Math.SQRT2) {
      const box = radiusM > WIDEST_RADIUS_M ? null : boxAround(from, radiusM + this.slackM);
      const entries = box ? this.tree.search(box) : this.tree.all();
      if (box && entries.length < limit) continue;
      const within = entries
        .filter(({ item }) => isWanted(item))
        .map(({ item }) => ({ item, awayM: distanceM(from, item) }))
        .filter(({ awayM }) => !box || awayM <= radiusM);
      if (!box || within.length >= limit)
        return within
          .sort((a, b) => a.awayM - b.awayM)
          .slice(0, limit)
          .map(({ item }) => item);
    }
  }
}

/** Null for a circle that reaches a pole or the date line. */
function boxAround({ lat, lng }: LatLng, radiusM: number): BBox | null {
  const halfHeight = radiusM / METRES_PER_DEGREE_LAT;
  const poleward = Math.abs(lat) + halfHeight;
  const halfWidth = radiusM / metresPerDegreeLng(poleward);
  if (poleward >= 90 || Math.abs(lng) + halfWidth > 180) return null;
  return {
    minX: lng - halfWidth,
    minY: lat - halfHeight,
    maxX: lng + halfWidth,
    maxY: lat + halfHeight,
  };
}
