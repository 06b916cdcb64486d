import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import type { Client } from './client';

export const dent = (fields: object = {}) => ({
  panel: 'left_front_door',
  kind: 'dent',
  size: 'medium',
  ...fields,
});

/** A mark as the form sends it. */
export const fresh = (fields: object = {}) => ({ ...dent(), id: randomUUID(), known: false, ...fields });

/** An open damage as the form lists it. */
export const asListed = ({ id, area, panel, kind, size }: any) => ({
  id,
  area,
  panel,
  kind,
  size,
  known: true,
});

export async function pdfText(reader: Client, path: string) {
  const { text } = await extractText(new Uint8Array(await reader.get(path)), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}

/** The texts of a user's notices about these records, or of those that open nothing, oldest first. */
export async function noticesOf(user: Client, ...records: ({ id: string } | null)[]) {
  const ids = records.map((record) => record?.id ?? null);
  const notices = await user.list('/notifications?limit=200');
  return notices
    .filter(({ target_id }) => ids.includes(target_id))
    .map(({ text }) => text)
    .reverse();
}
