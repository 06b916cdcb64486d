import { FILE_TOO_LARGE, type ImportJob } from '@yardline/domain/import';
import { LIMITS } from '@yardline/domain/limits';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { usePreviewImportMutation, type ColumnChoices } from './api';

/** The server does not keep a file, so reading it in another way sends it again. */
const filesByJob = new Map<string, DocumentPickerAsset>();

/** False once the app has restarted, or on another device. */
export const hasFileOf = (jobId: string): boolean => filesByJob.has(jobId);

interface Upload {
  /** Asks for a file. With `again`, it sends that job's file if it is still at hand. */
  upload: (again?: { jobId: string; choices: ColumnChoices }) => Promise<void>;
  uploading: boolean;
  /** From 0 to 1. */
  sent: number;
  refusal: string | undefined;
}

export function useUpload(onPreview: (job: ImportJob) => void): Upload {
  const [previewImport] = usePreviewImportMutation();
  const [sent, setSent] = useState(0);
  const [refusal, setRefusal] = useState<string>();
  const showRefusal = (error: unknown): void => setRefusal(failureOf(error).message);

  const [send, uploading] = useAction(async (asset: DocumentPickerAsset, choices?: ColumnChoices) => {
    setSent(0);
    setRefusal(undefined);
    if ((asset.size ?? 0) > LIMITS.importBytes) throw new Error(FILE_TOO_LARGE);
    const job = await previewImport({ asset, choices, onProgress: setSent }).unwrap();
    filesByJob.clear();
    filesByJob.set(job.id, asset);
    onPreview(job);
  }, showRefusal);

  const upload: Upload['upload'] = async (again) => {
    try {
      // Any type: phones label CSV files in too many ways for a filter to show them all.
      const asset =
        filesByJob.get(again?.jobId ?? '') ?? (await getDocumentAsync({ base64: false })).assets?.[0];
      if (asset) await send(asset, again?.choices);
    } catch (error) {
      showRefusal(error);
    }
  };

  return { upload, uploading, sent, refusal };
}
