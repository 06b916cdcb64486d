import Papa from 'papaparse';
import type { Client } from './client';

export const csvBody = (text: string | Buffer) => new Blob([text], { type: 'text/csv' });

export async function importCsv(admin: Client, text: string | Buffer) {
  const { id } = await admin.post('/imports', csvBody(text));
  return admin.post(`/imports/${id}/commit`);
}

/** An export's rows by header, as a spreadsheet would show them. */
export async function exportedRows(admin: Client, entity: string) {
  const text = (await admin.get(`/export/${entity}`)).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true, delimiter: ',' })
    .data;
}
