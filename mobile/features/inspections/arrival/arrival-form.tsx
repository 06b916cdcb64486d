import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { plateOrVin } from '@yardline/domain/vehicle';
import { pickupRoute } from '@yardline/domain/yard';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Notice } from '@/components/notice';
import { Rows } from '@/components/rows';
import { Tag } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { VehicleTitle } from '@/components/vehicle-title';
import { layout, space, text } from '@/constants/theme';
import { answersOf, BLANK_ANSWERS, type Answers, type Subject } from '@/features/handover/answers';
import { CarFindings } from '@/features/handover/round/car-findings';
import type { InRound } from '@/features/handover/round/in-round';
import { RoundScreen } from '@/features/handover/round/round-screen';
import { filledRound } from '@/features/handover/round/round-signing';
import { timeOfSigning } from '@/features/handover/signing';
import { useDraft } from '@/features/outbox/use-draft';
import { driverOf } from '@/features/transports/wording';
import { plural } from '@/format/numbers';
import { joined } from '@/format/words';
import { useTimeFormat } from '@/hooks/use-time-format';
import { useOnline } from '@/store/hooks';
import { toast } from '@/store/toast';
import { inspectionBody } from '../form/record';
import { isOffTheTruck, nextToInspect, type ArrivalCar } from './arrival-cars';

const SIGN_OFF_ONLY: Answers = { ...BLANK_ANSWERS, is_examined: false, step: 3 };

function CarRow({
  car,
  isAway,
  onPress,
}: {
  car: ArrivalCar;
  isAway: boolean;
  onPress: () => void;
}): ReactNode {
  const { vehicle, arrival, draft, finished } = car;
  const tag = finished ? (
    <Tag label="Inspected" tone="success" />
  ) : (
    <Tag label={draft ? 'Begun' : 'To do'} tone={draft && 'warning'} />
  );
  return (
    <Touchable testID={`arrival-${plateOrVin(vehicle)}`} onPress={onPress} style={styles.row}>
      <View style={[layout.fill, styles.body]}>
        <VehicleTitle vehicle={vehicle}>{tag}</VehicleTitle>
        <Text style={text.caption}>
          {joined(vehicle.vin, finished && HANDOVER_LABELS[finished.inspected.kind])}
        </Text>
        {finished && <CarFindings filled={finished.filled} />}
        {finished?.filled.subject.terms.in_transport === true && <Notice message="Happened in transport" />}
        {!arrival && <Notice message="It is no longer expected. A colleague may have inspected it." />}
        {isAway && !finished && <Notice message="The driver has not marked it loaded" />}
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

interface ArrivalFormProps {
  round: InRound['draft'];
  cars: ArrivalCar[];
  /** A draft must name one vehicle. */
  vehicle: Subject['vehicle'];
}

/** A trip's cars at the yard. Those that have been inspected are saved together, under the driver's signature. */
export function ArrivalForm({ round, cars, vehicle }: ArrivalFormProps): ReactNode {
  const [online, format] = [useOnline(), useTimeFormat()];
  const draft = useDraft(
    { ...round, slot: round.href, title: round.round, vehicle },
    (stored) => answersOf(stored) ?? SIGN_OFF_ONLY,
  );
  const done = cars.flatMap(({ draft: subject, finished }) =>
    subject && finished ? [{ subject, ...finished }] : [],
  );
  const filledCars = done.map(({ filled }) => filled);
  const signing = filledRound(draft.form, 'receive', filledCars);
  const madeAt = draft.resumed && timeOfSigning(signing, filledCars);

  async function save(): Promise<void> {
    const records = done.map(({ subject, inspected, filled }) => ({
      subject,
      answers: { type: 'inspection', body: inspectionBody(inspected, filled.photos) } as const,
    }));
    await draft.queueRound(records, draft.form.signature, madeAt);
    const saved = `${plural(done.length, 'inspection')} saved`;
    toast.success(online ? saved : `${saved}, to sync when you are back online.`);
  }

  const inspect = (car: ArrivalCar): void => router.push(`${round.href}&car=${car.vehicle.id}` as Href);
  const next = nextToInspect(cars);
  const arrival = cars.find((car) => car.arrival)?.arrival;
  return (
    <RoundScreen
      title={round.round}
      href={round.href}
      draft={draft}
      filled={signing}
      onSigned={draft.change}
      cars={filledCars}
      other={
        next && {
          label: `Inspect ${plateOrVin(next.vehicle)}`,
          isLeading: true,
          onPress: () => inspect(next),
        }
      }
      saveLabel={
        done.length === cars.length
          ? `Save ${plural(done.length, 'car')}`
          : `Save ${done.length} of ${cars.length}`
      }
      onSave={save}
      below={
        madeAt && (
          <Text style={text.muted}>{`It keeps the time of its signature: ${format.dateTime(madeAt)}.`}</Text>
        )
      }
    >
      <View>
        <Text style={text.section}>{`${done.length} of ${cars.length} inspected`}</Text>
        <Text style={text.muted}>
          {joined(arrival && driverOf(arrival), arrival && pickupRoute(arrival))}
        </Text>
        <Text style={text.muted}>The driver signs once, for all that are inspected.</Text>
      </View>
      <Rows>
        {cars.map((car) => (
          <CarRow
            key={car.vehicle.id}
            car={car}
            isAway={isOffTheTruck(car, cars)}
            onPress={() => inspect(car)}
          />
        ))}
      </Rows>
    </RoundScreen>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingVertical: space.md },
  body: { gap: space.xs },
});
