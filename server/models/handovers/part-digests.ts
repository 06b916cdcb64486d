import { createHash } from 'node:crypto';
import { LIST_PARTS, partOf } from '@yardline/domain/list-parts';

const DIGEST_CHARACTERS = 4;
const PARTS = Array.from({ length: LIST_PARTS }, (_, part) => part);

/** A short digest of each part of some lists, in one text. One change in 16 million shows only with its part's next. */
export function digestParts<Item>(lists: Item[][], idOf: (item: Item) => string): string {
  const hashes = PARTS.map(() => createHash('sha256'));
  lists.forEach((items, list) => {
    for (const item of items) hashes[partOf(idOf(item))]?.update(list + JSON.stringify(item));
  });
  return hashes.map((hash) => hash.digest('base64url').slice(0, DIGEST_CHARACTERS)).join('');
}

/** Undefined if `held` is no such text. */
export function changedParts(held: string | undefined, current: string): number[] | undefined {
  const at = (digests: string, part: number): string =>
    digests.slice(part * DIGEST_CHARACTERS, (part + 1) * DIGEST_CHARACTERS);
  return held?.length === current.length
    ? PARTS.filter((part) => at(held, part) !== at(current, part))
    : undefined;
}
