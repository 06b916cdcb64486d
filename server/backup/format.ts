import * as z from 'zod';

/**
 * A backup is a tar file of these entries, in this order:
 *
 *   yardline.json           the manifest
 *   tables/NAME/N.json.gz   rows, each an array of its columns' text forms
 *   media/KEY               a photo or a thumbnail
 *
 * Raise FORMAT only when this layout changes, and keep reading the earlier ones. A new migration changes nothing here.
 */
export const FORMAT = 1;
export const MANIFEST_PATH = 'yardline.json';
export const MEDIA_PREFIX = 'media/';

export const manifestSchema = z.object({
  format: z.number(),
  created_at: z.string(),
  migrations: z.array(z.string()),
  /** Each table's column names, in the order of its rows' values. */
  tables: z.record(z.string(), z.array(z.string())),
  sequences: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export const rowsPath = (table: string, part: number): string => `tables/${table}/${part}.json.gz`;
export const tableOfPath = (path: string): string => /^tables\/([^/]+)\//.exec(path)?.[1] ?? '';

/** Both engines then write and read values alike, and a policy that would hide a row is an error. */
export const SESSION_SETTINGS = `
  set timezone = 'UTC'; set datestyle = 'ISO, MDY'; set intervalstyle = 'postgres'; set bytea_output = 'hex';
  set extra_float_digits = 3; set row_security = off; set statement_timeout = 0;
  set idle_in_transaction_session_timeout = 0`;

export interface Tally {
  rows: number;
  files: number;
  /** Files that a photo names and that are not there. */
  missing: number;
}
