export interface Linked<Item> {
  older: Item | null;
  newer: Item | null;
}

/** Items in the order that they were last touched. They hold the links, so nothing is allocated. */
export class RecencyList<Item extends Linked<Item>> {
  oldest: Item | null = null;
  newest: Item | null = null;

  touch(item: Item): void {
    this.remove(item);
    item.older = this.newest;
    if (this.newest) this.newest.newer = item;
    else this.oldest = item;
    this.newest = item;
  }

  /** Does nothing for an item that is not in the list. */
  remove(item: Item): void {
    const { older, newer } = item;
    if (older) older.newer = newer;
    if (newer) newer.older = older;
    if (this.oldest === item) this.oldest = newer;
    if (this.newest === item) this.newest = older;
    item.older = null;
    item.newer = null;
  }
}
