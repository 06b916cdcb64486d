import { FILE_TOO_LARGE } from '@yardline/domain/import';
import { LIMITS } from '@yardline/domain/limits';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { formatNumber } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { usePreviewImportMutation } from './api';

export function ImportSection(): ReactNode {
  const [previewImport] = usePreviewImportMutation();
  const [sent, setSent] = useState(0);
  const [refusal, setRefusal] = useState<string>();
  const showRefusal = (error: unknown): void => setRefusal(failureOf(error).message);

  const [upload, uploading] = useAction(async (asset: DocumentPickerAsset) => {
    setSent(0);
    setRefusal(undefined);
    if ((asset.size ?? 0) > LIMITS.importBytes) throw new Error(FILE_TOO_LARGE);
    const job = await previewImport({ asset, onProgress: setSent }).unwrap();
    router.push(`/imports/${job.id}`);
  }, showRefusal);

  async function choose(): Promise<void> {
    // Any type: phones label CSV files in too many ways for a filter to show them all.
    const { assets } = await getDocumentAsync({ base64: false });
    if (assets?.[0]) await upload(assets[0]);
  }

  return (
    <Section title="Import vehicles">
      <Card>
        <Text style={text.body}>Add up to {formatNumber(LIMITS.importRows)} vehicles from a CSV file.</Text>
        <Text style={text.muted}>
          It needs a VIN column. Plate, make, model, year, mileage, location, purchase price and sale price
          are optional. You see a preview before anything is added.
        </Text>
        {refusal !== undefined && <Notice tone="danger" message={refusal} />}
        {uploading && <ProgressBar fraction={sent} label="Sending the file" />}
        <Button
          icon="document-attach-outline"
          label={uploading ? 'Reading the file…' : 'Choose CSV file'}
          busy={uploading}
          needsConnection
          onPress={() => choose().catch(showRefusal)}
        />
      </Card>
    </Section>
  );
}
