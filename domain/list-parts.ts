/**
 * A list that a phone keeps is split into parts by its items' ids, and only the parts that differ are sent again.
 * So it follows what changes with the clock too, which no log of writes could tell.
 */
export const LIST_PARTS = 64;

export function partOf(id: string): number {
  return Number.parseInt(id.slice(-2), 16) % LIST_PARTS;
}

/** The held list with these parts replaced by what was sent. It is not in order. */
export function withParts<Item>(
  held: Item[],
  parts: number[],
  sent: Item[],
  idOf: (item: Item) => string,
): Item[] {
  return [...held.filter((item) => !parts.includes(partOf(idOf(item)))), ...sent];
}

/** Orders ids and timestamps as the database does. */
export function compareText(one: string, other: string): number {
  return one < other ? -1 : Number(one > other);
}
