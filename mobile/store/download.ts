import { shareFile } from '@/platform/share';
import { send } from './base-query';
import { http } from './store';

/** Fetches a file from the API, then opens the phone's share sheet or saves it in a browser. */
export async function downloadAndShare(url: string, name: string, mimeType: string): Promise<void> {
  const bytes = await send<ArrayBuffer>(http, { url, responseType: 'arraybuffer', timeout: 300_000 });
  await shareFile(bytes, name.replace(/[^\p{L}\p{N}._ -]/gu, '-'), mimeType);
}
