export interface PageQuery {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor?: string;
}

/** Makes a page of rows that were read in id order with `limit + 1`. */
export function toPage<Row extends { id: string }>(rows: Row[], { limit }: PageQuery): Page<Row> {
  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? items.at(-1)?.id : undefined };
}

/** The row of a statement that always gives one, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('Expected a row');
  return row;
}
