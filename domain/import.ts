import * as z from 'zod';
import { instantSchema, pageQuery } from './fields';
import { LIMITS } from './limits';
import { VEHICLE_STATUSES, vehicleIdentitySchema } from './vehicle';

export const IMPORT_FIELD_LABELS = {
  vin: 'VIN',
  plate: 'Plate',
  make: 'Make',
  model: 'Model',
  year: 'Year',
  mileage_km: 'Mileage',
  location_id: 'Location',
  purchase_price: 'Purchase price',
  sale_price: 'Sale price',
  status: 'Status',
  stage_id: 'Stage',
  customer_org_id: 'Customer',
} as const;
export type ImportField = keyof typeof IMPORT_FIELD_LABELS;

const importFieldSchema = z.enum(Object.keys(IMPORT_FIELD_LABELS) as [ImportField, ...ImportField[]]);

const mileageUnitSchema = z.enum(['km', 'miles']);
export type MileageUnit = z.infer<typeof mileageUnitSchema>;

const importColumnSchema = z.object({
  header: z.string(),
  /** Null for an ignored column. */
  field: importFieldSchema.nullable(),
  /** Why a column that looks like one of ours is ignored, or what was assumed to read it. */
  note: z.string().nullable(),
  /** Its first value. */
  example: z.string().optional(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const errorRowSchema = z.object({
  /** As a spreadsheet numbers it. */
  row: z.number(),
  /** As the file has it. */
  vin: z.string(),
  /** Each starts with the field that it is about, if there is one. */
  errors: z.array(z.string()),
});
export type ErrorRow = z.infer<typeof errorRowSchema>;

const previewRowSchema = vehicleIdentitySchema.extend({
  row: z.number(),
  year: z.number().nullable(),
  mileage_km: z.number().nullable(),
  purchase_price: z.string().nullable(),
  sale_price: z.string().nullable(),
  status: z.enum(VEHICLE_STATUSES),
  location_name: z.string().nullable(),
  stage_name: z.string().nullable(),
  customer_name: z.string().nullable(),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;

const IMPORT_STATUSES = ['preview', 'committed', 'failed'] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

export const importSummarySchema = z.object({
  id: z.string(),
  entity: z.literal('vehicles'),
  /** `failed` is a commit that could add no vehicle. */
  status: z.enum(IMPORT_STATUSES),
  file_name: z.string().nullable(),
  row_count: z.number(),
  valid_count: z.number(),
  inserted_count: z.number(),
  created_at: instantSchema,
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

export const importJobSchema = importSummarySchema.extend({
  columns: z.array(importColumnSchema),
  /** Null without a mileage column. */
  mileage_unit: mileageUnitSchema.nullable(),
  /** The first vehicles that a commit will add, as it will store them. Empty after the commit. */
  first_rows: z.array(previewRowSchema),
  /** Every row that is left out. `in_fleet` marks those with nothing wrong but that the car is already there. */
  error_rows: z.array(errorRowSchema.extend({ in_fleet: z.boolean() })),
  error_count: z.number(),
  in_fleet_count: z.number(),
});
export type ImportJob = z.infer<typeof importJobSchema>;

/** A column as a spreadsheet names it: A, B, … AA. */
export function columnLetter(index: number): string {
  const letter = String.fromCharCode(65 + (index % 26));
  return index < 26 ? letter : columnLetter(Math.floor(index / 26) - 1) + letter;
}

const COLUMN_CHOICE = `[A-Z]{1,3}:(${importFieldSchema.options.join('|')})`;

/** The admin's own choices for `POST /imports`, in place of what the headers say. */
export const importOptions = z.object({
  columns: z
    .string()
    .regex(new RegExp(`^${COLUMN_CHOICE}(,${COLUMN_CHOICE})*$`), 'List the columns as in A:vin,C:plate')
    .transform((list) => list.split(',').map((choice) => choice.split(':') as [string, ImportField]))
    .refine((choices) => choices.some(([, field]) => field === 'vin'), 'Choose the column with the VIN')
    .refine(
      (choices) => new Set(choices.flat()).size === 2 * choices.length,
      'Give each field one column, and each column one field',
    )
    .transform((choices) => new Map(choices))
    .optional(),
  mileage_unit: mileageUnitSchema.optional(),
});
export type ImportOptions = z.output<typeof importOptions>;

export const importQuery = pageQuery.extend({ status: z.enum(IMPORT_STATUSES).optional() });
export type ImportQuery = z.output<typeof importQuery>;

/** Text from a file, shortened and cleaned so that a message can quote it. */
export function excerpt(text: string): string {
  const shown = text.slice(0, 60).replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ');
  return text.length > 60 ? `${shown}…` : shown;
}

export function fieldError(field: ImportField, message: string): string {
  return `${IMPORT_FIELD_LABELS[field]}: ${message}`;
}

export const FILE_TOO_LARGE = `An import takes a file of at most ${LIMITS.importBytes / 1024 ** 2} MB`;
