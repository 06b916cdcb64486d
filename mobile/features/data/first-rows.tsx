import type { ImportJob, PreviewRow } from '@yardline/domain/import';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Card, CardFact } from '@/components/card';
import { Section } from '@/components/section';
import { VehicleStatusTag, VehicleTitle } from '@/components/vehicle-title';
import { space, text } from '@/constants/theme';
import { formatKm, formatMoney } from '@/format/numbers';
import { useProfile } from '@/store/hooks';

function RowAsStored({ vehicle }: { vehicle: PreviewRow }): ReactNode {
  const { currency } = useProfile().organisation;
  const facts = {
    Year: vehicle.year?.toString(),
    Mileage: vehicle.mileage_km === null ? null : formatKm(vehicle.mileage_km),
    'Purchase price': vehicle.purchase_price && formatMoney(vehicle.purchase_price, currency),
    'Sale price': vehicle.sale_price && formatMoney(vehicle.sale_price, currency),
    Location: vehicle.location_name,
    Stage: vehicle.stage_name,
    Customer: vehicle.customer_name,
  };
  return (
    <Card testID="import-row">
      <VehicleTitle vehicle={vehicle}>
        <VehicleStatusTag status={vehicle.status} />
      </VehicleTitle>
      <Text style={text.muted}>
        Row {vehicle.row} · {vehicle.vin}
      </Text>
      <View style={styles.facts}>
        {Object.entries(facts).map(
          ([label, value]) => value && <CardFact key={label} label={label} value={value} />,
        )}
      </View>
    </Card>
  );
}

export function FirstRows({ job }: { job: ImportJob }): ReactNode {
  if (job.first_rows.length === 0) return null;
  return (
    <Section
      title={
        job.first_rows.length < job.valid_count ? 'First rows, as they will be stored' : 'What will be stored'
      }
    >
      {job.first_rows.map((vehicle) => (
        <RowAsStored key={vehicle.row} vehicle={vehicle} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.sm },
});
