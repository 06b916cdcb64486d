import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/states';
import { openCameraSettings } from '@/platform/camera-access';

interface NoCameraProps {
  access: 'denied' | 'absent';
  onAskAgain: () => void;
  onChoose: () => unknown;
  isFull: boolean;
}

const DENIED =
  'Allow the camera in the settings to take photos. Without photos you can save only if there is no damage.';

export function NoCamera({ access, onAskAgain, onChoose, isFull }: NoCameraProps): ReactNode {
  const [directions, setDirections] = useState<string | null>(null);
  const isDenied = access === 'denied';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={isDenied ? 'Camera access is off' : 'No camera here'}
        message={isDenied ? (directions ?? DENIED) : 'Choose photos from this device instead.'}
      >
        {isDenied && directions === null && (
          <Button
            label="Open settings"
            style={styles.button}
            onPress={async () => setDirections(await openCameraSettings())}
          />
        )}
        {isDenied && directions !== null && (
          <Button label="Try again" style={styles.button} onPress={onAskAgain} />
        )}
        <Button
          label="Choose photos"
          icon="images-outline"
          variant={isDenied ? 'outlined' : 'filled'}
          disabled={isFull}
          style={styles.button}
          onPress={onChoose}
        />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, button: { minWidth: 220 } });
