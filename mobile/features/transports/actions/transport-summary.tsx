import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { VehicleTitle } from '@/components/vehicle-title';
import { space, text } from '@/constants/theme';
import { Route } from '../transport-parts';

export interface ActionSheetProps {
  transport: Transport;
  onClose: () => void;
}

/** Says which transport a sheet is about, since it may have been opened from a list of forty. */
export function TransportSummary({ transport }: { transport: Transport }): ReactNode {
  return (
    <View style={styles.summary}>
      <VehicleTitle vehicle={transport.vehicle}>
        <Text style={text.muted}>{transport.number}</Text>
      </VehicleTitle>
      <Route transport={transport} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: space.sm } });
