import type { Transport } from '@yardline/domain/transport';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Checkbox } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';

export type CarDetails = Pick<Transport, 'reference' | 'does_not_run'>;

interface CarDetailFieldsProps {
  car: CarDetails;
  onChange: (details: Partial<CarDetails>) => void;
}

export function CarDetailFields({ car, onChange }: CarDetailFieldsProps): ReactNode {
  return (
    <View>
      <TextBox
        label="Reference"
        placeholder="Lot number or release code"
        autoCorrect={false}
        maxLength={60}
        value={car.reference ?? ''}
        onChange={(reference) => onChange({ reference: reference || null })}
      />
      <Checkbox
        label="Does not run"
        value={car.does_not_run}
        onChange={(does_not_run) => onChange({ does_not_run })}
      />
    </View>
  );
}
