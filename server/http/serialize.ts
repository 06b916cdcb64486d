import type { Page } from '@yardline/domain/fields';
import { JsonRecord } from '../db/json-record';

const isPage = (answer: unknown): answer is Page<unknown> =>
  answer instanceof Object && 'next_cursor' in answer;

const jsonOf = (item: unknown): string => (item instanceof JsonRecord ? item.json : JSON.stringify(item));

/**
 * An answer as JSON. A page is encoded item by item. In one long string, a single character such as `Š` would make
 * V8 store every character in two bytes, and the page would take twice as long to send.
 */
export function serializeAnswer(answer: unknown): string | Buffer {
  if (!isPage(answer)) return jsonOf(answer);
  const { items, ...rest } = answer;
  const parts = [
    '{"items":[',
    ...items.map((item, index) => (index > 0 ? ',' : '') + jsonOf(item)),
    `],${JSON.stringify(rest).slice(1)}`,
  ];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
