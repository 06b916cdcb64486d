import { HANDOVER_LABELS, INSPECTION_KINDS, type InspectionKind } from '@yardline/domain/handover';
import { correctedVin, isOneCharacterOff } from '@yardline/domain/vin';
import { vinField } from '@yardline/domain/vehicle';
import { walkInId } from '@yardline/domain/walk-in';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { TextBox } from '@/components/form/text-box';
import { Section } from '@/components/section';
import { layout, space, text } from '@/constants/theme';
import { FoundVehicle } from '@/features/vehicles/found-vehicle';
import { useYard } from '@/features/yard/use-yard';

const MOST_SUGGESTIONS = 3;

/** Longer than any plate, make or model that is written as one word with a digit. */
const looksLikeVin = (words: string): boolean => /^(?=.*\d)[\w-]{11,}$/.test(words);

export function startInspection(vehicle: string, kind: InspectionKind | undefined, plate?: string): void {
  router.replace({ pathname: '/inspect', params: { vehicle, kind, plate } });
}

interface WalkInOfferProps {
  /** The search that found nothing. */
  searched: string;
  kind: InspectionKind | undefined;
}

/** Lets a car that the device does not know be inspected by its full VIN, with or without a signal. */
export function WalkInOffer({ searched, kind }: WalkInOfferProps): ReactNode {
  const [typed, setTyped] = useState(correctedVin(searched) ?? (looksLikeVin(searched) ? searched : ''));
  const [plate, setPlate] = useState('');
  const [hasTried, setTried] = useState(false);
  const checked = vinField.safeParse(correctedVin(typed) ?? typed);
  const vin = checked.data ?? typed.toUpperCase();
  const vehicles = useYard().yard?.vehicles ?? [];
  const same = vehicles.find((vehicle) => vehicle.vin === vin);
  const similar = same ? [same] : vehicles.filter((vehicle) => isOneCharacterOff(vehicle.vin, vin));

  function start(chosen: InspectionKind): void {
    setTried(true);
    if (checked.success) startInspection(same?.id ?? walkInId(vin), chosen, plate || undefined);
  }

  return (
    <View style={styles.offer}>
      {similar.length > 0 && (
        <Section title={same ? 'This car has that VIN' : 'Did you mean…'}>
          {similar.slice(0, MOST_SUGGESTIONS).map((vehicle) => (
            <FoundVehicle
              key={vehicle.id}
              vehicle={vehicle}
              onPress={() => startInspection(vehicle.id, kind)}
            />
          ))}
        </Section>
      )}
      <Card>
        <View style={styles.offer}>
          <View style={styles.heading}>
            <Text style={text.strong}>Is the car standing here?</Text>
            <Text style={text.muted}>
              Go on with its full VIN. It is put on this yard’s books, and the admins are told.
            </Text>
          </View>
          <TextBox
            label="Full VIN"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={40}
            value={typed}
            onChange={setTyped}
            hint={
              checked.success && vin !== typed.toUpperCase()
                ? `Read as ${vin}`
                : 'At the foot of the windscreen, or on the door pillar'
            }
            error={hasTried ? checked.error?.issues[0]?.message : undefined}
          />
          <TextBox
            label="Plate (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
            maxLength={20}
            value={plate}
            onChange={setPlate}
          />
          <View style={layout.row}>
            {(kind ? [kind] : INSPECTION_KINDS).map((each) => (
              <Button
                key={each}
                grow
                variant={similar.length > 0 ? 'outlined' : 'filled'}
                label={`${HANDOVER_LABELS[each]} by VIN`}
                onPress={() => start(each)}
              />
            ))}
          </View>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ offer: { gap: space.card }, heading: { gap: space.xs } });
