import { HANDOVER_LABELS } from '@yardline/domain/handover';
import { isTooEarly } from '@yardline/domain/transport-handovers';
import { plateOrVin } from '@yardline/domain/vehicle';
import { listInWords } from '@yardline/domain/words';
import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';
import { Rows } from '@/components/rows';
import { text } from '@/constants/theme';
import { ActualTimeField, type ActualTime } from '@/features/handover/actual-time';
import type { SeenJob } from '@/features/handover/answers';
import { RoundScreen } from '@/features/handover/round/round-screen';
import { filledRound, isFinished } from '@/features/handover/round/round-signing';
import { signedAt } from '@/features/handover/signing';
import { outbox } from '@/features/outbox/outbox';
import { useDraft } from '@/features/outbox/use-draft';
import { plural } from '@/format/numbers';
import { useAction } from '@/hooks/use-action';
import { useOnline } from '@/store/hooks';
import { toast } from '@/store/toast';
import { HANDOVER_STEPS } from '../handover/handover';
import { evidenceOf, stepAnswers, UNEXAMINED } from '../handover/step-draft';
import { timeError } from '../handover/step-time';
import { useStepTime } from '../handover/use-queue-step';
import { LeaveBehindSheet } from './leave-behind-sheet';
import { stopTask } from './stop-button';
import { StopCamera } from './stop-camera';
import { StopCarRow } from './stop-car-row';
import { jobsAt, namesOfGone, stopCars, type StopAnswers, type StopCar, type StopScope } from './stop-cars';

interface StopFormProps {
  scope: StopScope;
  /** A draft must name one vehicle. */
  vehicle: SeenJob['vehicle'];
}

/** A trip's cars at one stop: their photos, their damage, and one signature. */
export function StopForm({ scope, vehicle }: StopFormProps): ReactNode {
  const { kind, round, ready } = scope;
  const online = useOnline();
  const stepTime = useStepTime();
  const [blank] = useState(() => ({ ...UNEXAMINED, cars: jobsAt(scope) }));
  const draft = useDraft<StopAnswers>(
    { ...round, slot: round.href, title: round.round, vehicle },
    (stored) => (stored?.form as StopAnswers | undefined) ?? blank,
  );
  const { form, change } = draft;
  const cars = stopCars(scope, form);
  const ticked = cars.filter(({ isTicked }) => isTicked);
  const filledCars = ticked.map(({ filled }) => filled);
  const signing = filledRound(form, kind, filledCars);

  // The car is held, since a poll may take it off the list while the camera or the sheet is open.
  const [open, setOpen] = useState<{ part: 'camera' | 'leaving'; car: StopCar }>();
  const openCar =
    open && (cars.find(({ id }) => id === open.car.id) ?? { ...open.car, transport: undefined });
  const close = (): void => setOpen(undefined);
  const leaveBehind = (car: StopCar): (() => void) | undefined =>
    car.transport?.actions.includes('decline') ? () => setOpen({ part: 'leaving', car }) : undefined;

  function tick({ id, job }: StopCar, isTicked: boolean): void {
    change((latest) => {
      const { [id]: before, ...others } = latest.cars;
      return { ...latest, cars: isTicked ? { ...others, [id]: job } : others };
    });
  }

  const [openForm] = useAction(async (car: StopCar, toCheck: boolean) => {
    // Read afresh, since the camera waits for its last photo before it calls this.
    const stored = outbox.view.drafts.find(({ slot }) => slot === car.subject.slot);
    if (stored) {
      const check = toCheck && { is_examined: true, step: 1 };
      await outbox.draft(car.subject).saveForm({ ...car.filled.form, ...check });
    }
    close();
    router.push(`${round.href}&car=${car.id}${toCheck ? '&check=1' : ''}` as Href);
  });

  /** A signed draft that has waited is dated when it was signed. */
  function suggestedTime(): ActualTime {
    const at = draft.resumed && signedAt(signing);
    return at && !ready.some((car) => isTooEarly(at, car)) ? at : null;
  }
  const time = form.occurred_at === undefined ? suggestedTime() : form.occurred_at;
  const invalidTime = ticked.map(({ transport }) => timeError(time, kind, transport)).find(Boolean);

  async function save(): Promise<void> {
    const unfinished = ticked.find(({ filled }) => !isFinished(filled));
    if (unfinished)
      throw new Error(`Finish the check of ${plateOrVin(unfinished.job.vehicle)}, or untick it.`);
    if (invalidTime) throw new Error(invalidTime);
    const performed_at = await stepTime(
      ticked.map(({ job }) => job),
      time,
    );
    const records = ticked.map(({ subject, job, filled }) => ({
      subject,
      answers: stepAnswers(job, kind, evidenceOf(filled)),
    }));
    await draft.queueRound(records, form.signature, performed_at);
    if (!online)
      toast.info(
        `${HANDOVER_LABELS[kind]} of ${plural(ticked.length, 'car')} queued. It is sent when you are back online.`,
      );
  }

  const { step, done } = HANDOVER_STEPS[kind];
  const withoutPhotos = ticked.find(({ filled }) => filled.photos.length === 0);
  const gone = namesOfGone(scope, form);
  const mayLeave = cars.some(leaveBehind);
  return (
    <RoundScreen
      title={stopTask({ kind }, ticked.length)}
      href={round.href}
      draft={draft}
      filled={signing}
      // Only the cars that are listed now are signed for, and not those that have dropped off the list.
      onSigned={(signOff) =>
        change({ ...signOff, cars: Object.fromEntries(ticked.map(({ id, job }) => [id, job])) })
      }
      cars={filledCars}
      other={
        withoutPhotos && {
          label: 'Take photos',
          isLeading: false,
          onPress: () => setOpen({ part: 'camera', car: withoutPhotos }),
        }
      }
      warning={gone.length > 0 && `No longer yours to ${step} here: ${listInWords(gone, 4)}`}
      saveLabel={`Mark ${ticked.length} ${done}`}
      onSave={save}
      below={
        <ActualTimeField
          value={time}
          onChange={(occurred_at) => change({ occurred_at })}
          zone={ready[0]?.timezone}
          error={time === '' ? undefined : invalidTime}
        />
      }
    >
      <View>
        {ready[0] && <Text style={text.overline}>{ready[0].trip_number}</Text>}
        <Text style={text.section}>{cars[0]?.job.place?.name ?? round.round}</Text>
        <Text style={text.muted}>Tap a car to mark damage.</Text>
        {mayLeave && <Text style={text.muted}>Untick one that stays behind.</Text>}
      </View>
      <Rows>
        {cars.map((car) => (
          <StopCarRow
            key={car.id}
            car={car}
            onTick={(isTicked) => tick(car, isTicked)}
            onOpen={() => openForm(car, false)}
            onCamera={() => setOpen({ part: 'camera', car })}
            onLeaveBehind={leaveBehind(car)}
          />
        ))}
      </Rows>
      {openCar && open.part === 'camera' && (
        <StopCamera
          cars={ticked}
          car={openCar}
          onCar={(car) => setOpen({ part: 'camera', car })}
          onDamage={() => openForm(openCar, true)}
          onLeaveBehind={leaveBehind(openCar)}
          onClose={close}
        />
      )}
      {openCar && open.part === 'leaving' && (
        <LeaveBehindSheet
          car={openCar}
          onLeaving={() => draft.stored && tick(openCar, false)}
          onClose={close}
        />
      )}
    </RoundScreen>
  );
}
