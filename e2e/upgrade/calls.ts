import { createHash } from 'node:crypto';
import Papa from 'papaparse';
import { extractText } from 'unpdf';
import { Client } from '../../server/testing/client';

/** A write, as a phone sent it. With a `file`, in base64, the body holds the other multipart fields. */
export interface StoredRequest {
  user: string;
  method: string;
  path: string;
  body: any;
  file?: string;
}

export function send(client: Client, { method, path, body, file }: StoredRequest) {
  if (!file) return client.try(method, path, body);
  const form = new FormData();
  for (const [name, value] of Object.entries<string>(body)) form.append(name, value);
  form.append('file', new Blob([Buffer.from(file, 'base64')], { type: 'image/jpeg' }), 'photo.jpg');
  return client.try(method, path, form);
}

export async function signInAll(url: string, accounts: Record<string, { email: string; password: string }>) {
  const users: Record<string, Client> = {};
  for (const [name, account] of Object.entries(accounts))
    users[name] = new Client(url, await new Client(url).post('/auth/login', account));
  return users;
}

async function contentOf(bytes: Buffer, type: string) {
  if (type.includes('pdf')) {
    const { text } = await extractText(new Uint8Array(bytes));
    return { pages: text.map((page) => page.split('\n')) };
  }
  if (type.includes('csv'))
    return { rows: Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data };
  return { type, sha256: createHash('sha256').update(bytes).digest('hex') };
}

/** Where a page ends is free to change, so a list is all its items and no cursor. */
async function wholeList(client: Client, path: string, { next_cursor, ...list }: any) {
  for (let cursor = next_cursor; cursor;) {
    const page = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}`);
    list.items.push(...page.items);
    cursor = page.next_cursor;
  }
  return list;
}

/** The answer to a GET, in a form that can be stored and compared. An error's wording is left out. */
export async function answerTo(client: Client, path: string) {
  const { status, body, headers } = await client.try('GET', path);
  if (status !== 200) return { status, body: { code: body.code } };
  if (Buffer.isBuffer(body)) return { status, body: await contentOf(body, headers.get('content-type')!) };
  // The yard's cursor is new each time, and its cars to inspect lapse after some days.
  delete body.cursor;
  delete body.to_inspect;
  return { status, body: 'next_cursor' in body ? await wholeList(client, path, body) : body };
}
