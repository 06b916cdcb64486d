import { createHash } from 'node:crypto';
import { LIST_PARTS, partOf } from '@yardline/domain/list-parts';

const DIGEST_CHARACTERS = 5;
const PARTS = Array.from({ length: LIST_PARTS }, (_, part) => part);

/** A short digest of each part of some lists, in one text. Two that differ look alike once in a billion times. */
export function digestParts<Item>(lists: Item[][], idOf: (item: Item) => string): string {
  const digestOf = (part: number): string =>
    createHash('sha256')
      .update(JSON.stringify(lists.map((items) => items.filter((item) => partOf(idOf(item)) === part))))
      .digest('base64url')
      .slice(0, DIGEST_CHARACTERS);
  return PARTS.map(digestOf).join('');
}

/** Undefined if `held` is no such text. */
export function changedParts(held: string | undefined, current: string): number[] | undefined {
  const at = (digests: string, part: number): string =>
    digests.slice(part * DIGEST_CHARACTERS, (part + 1) * DIGEST_CHARACTERS);
  return held?.length === current.length
    ? PARTS.filter((part) => at(held, part) !== at(current, part))
    : undefined;
}
