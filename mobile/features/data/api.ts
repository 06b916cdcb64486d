import type { ImportJob, MileageUnit } from '@yardline/domain/import';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { api } from '@/store/api';

const UPLOAD_TIMEOUT_MS = 600_000;

/** The admin's choices, in place of what the headers say. */
export interface ColumnChoices {
  columns: string;
  mileage_unit: MileageUnit | undefined;
}

interface Upload {
  asset: DocumentPickerAsset;
  choices?: ColumnChoices;
  onProgress: (fraction: number) => void;
}

function formWith({ file, uri, name }: DocumentPickerAsset): FormData {
  const form = new FormData();
  // A browser hands over the file itself. React Native streams it from its address.
  form.append('file', file ?? ({ uri, name, type: 'text/csv' } as unknown as Blob));
  return form;
}

export const { usePreviewImportMutation, useImportDetailQuery, useCommitImportMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      previewImport: build.mutation<ImportJob, Upload>({
        query: ({ asset, choices, onProgress }) => ({
          url: '/imports',
          method: 'POST',
          params: choices,
          body: formWith(asset),
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: UPLOAD_TIMEOUT_MS,
          quiet: true,
          onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
        }),
      }),
      // The name is part of the cache's key. Release 0.1 stored `importJob`, without the first rows and counts.
      importDetail: build.query<ImportJob, string>({
        query: (id) => `/imports/${encodeURIComponent(id)}`,
        providesTags: ['Import'],
      }),
      commitImport: build.mutation<ImportJob, string>({
        query: (id) => ({ url: `/imports/${id}/commit`, method: 'POST' }),
        invalidatesTags: ['Import', 'Vehicle', 'Stage', 'Search'],
      }),
    }),
  });
