import { LIMITS } from '@yardline/domain/limits';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Section } from '@/components/section';
import { text } from '@/constants/theme';
import { formatNumber } from '@/format/numbers';
import { useUpload } from './use-upload';

export function ImportSection(): ReactNode {
  const { upload, uploading, sent, refusal } = useUpload(({ id }) => router.push(`/imports/${id}`));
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
          onPress={() => upload()}
        />
      </Card>
    </Section>
  );
}
