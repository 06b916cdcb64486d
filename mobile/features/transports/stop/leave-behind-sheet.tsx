import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { confirmDiscard } from '@/components/dialog';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { VehicleTitle } from '@/components/vehicle-title';
import { text } from '@/constants/theme';
import { outbox } from '@/features/outbox/outbox';
import { PhotoField } from '@/features/photos/photo-field';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { useOnline } from '@/store/hooks';
import { toast } from '@/store/toast';
import { photosOf } from './stop-camera';
import type { StopCar } from './stop-cars';

const REASONS = ['Not there', 'Not released', 'No keys', 'Won’t start', 'No room', 'Other'].map((label) => ({
  label,
  value: label,
}));

interface LeaveBehindProps {
  car: StopCar;
  /** Called before the record is queued, so that a restart never finds the car both left and ticked. */
  onLeaving: () => void;
  onClose: () => void;
}

/** The car's draft becomes this record, so the photos that were already taken of it go along. */
export function LeaveBehindSheet({ car, onLeaving, onClose }: LeaveBehindProps): ReactNode {
  const { number, vehicle } = car.job;
  const online = useOnline();
  const [chosen, setChosen] = useState<string>();
  const [details, setDetails] = useState('');
  const [showErrors, setShowErrors] = useState(false);
  const [failure, setFailure] = useState<string>();
  const reason = [chosen !== 'Other' && chosen, details.trim()].filter(Boolean).join('. ');
  const error = showErrors && !reason ? 'Say why' : undefined;

  const [leave, busy] = useAction(
    async () => {
      setShowErrors(true);
      if (!reason) return;
      onLeaving();
      const draft = outbox.draft({ ...car.subject, title: `${number} left behind` });
      await draft.queue({ type: 'left_behind', number, body: { reason } });
      if (!online) toast.info('Queued. The planner is told when you are back online.');
      onClose();
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  async function close(): Promise<void> {
    if (!details.trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title="Leave this car behind"
      onClose={close}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          <Button danger size="large" label="Leave it behind" busy={busy} onPress={leave} />
        </>
      }
    >
      <VehicleTitle vehicle={vehicle}>
        <Text style={text.muted}>{number}</Text>
      </VehicleTitle>
      <Text style={text.muted}>It leaves this trip, and the planner is told why.</Text>
      <Options
        label="Why?"
        choices={REASONS}
        value={chosen}
        onChange={setChosen}
        error={chosen ? undefined : error}
      />
      <TextBox
        multiline
        label={chosen === 'Other' ? 'Details' : 'Details (optional)'}
        maxLength={1900}
        value={details}
        onChange={setDetails}
        error={chosen ? error : undefined}
      />
      <PhotoField draft={photosOf(car)} label="Photos (optional)" />
    </Sheet>
  );
}
