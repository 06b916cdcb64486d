import { STEP_KINDS, type StepKind } from '@yardline/domain/handover';
import { type TransportDetail } from '@yardline/domain/transport';
import { TRANSPORT_ACTION_LABELS } from '@yardline/domain/transport-steps';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/button';
import { NumberBox, TextBox } from '@/components/form/text-box';
import { Loaded } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { hrefOf } from '@/constants/links';
import { PhotoField } from '@/features/photos/photo-field';
import { SignOffField } from '@/features/sign-off/sign-off-field';
import { TransportSummary } from '../actions/transport-summary';
import { useTransportQuery } from '../api';
import { ActualTimeField, actualTimeField, type ActualTime } from './actual-time';
import { HANDOVER_STEPS } from './handover';
import { useProofForm } from './use-proof-form';

interface ProofFormProps {
  transport: TransportDetail;
  handover: StepKind;
  time: ActualTime;
}

function ProofForm({ transport, handover, time }: ProofFormProps): ReactNode {
  const { draft, hasHappened, errors, failure, change, save, saving, discard } = useProofForm(
    transport,
    handover,
    time,
  );
  return (
    <Screen
      title={`Proof of ${handover}`}
      backTo={hrefOf('transport', transport.id)}
      tools={draft.exists && <IconButton icon="trash-outline" label="Discard proof" onPress={discard} />}
      actionsNote={failure && <Notice tone="danger" message={failure} />}
      actions={
        <Button
          grow
          needsConnection
          size="large"
          label={hasHappened ? 'Save proof' : TRANSPORT_ACTION_LABELS[HANDOVER_STEPS[handover].step]}
          disabled={!draft.ready}
          busy={saving}
          onPress={save}
        />
      }
    >
      <TransportSummary transport={transport} />
      {draft.ready ? (
        <>
          <PhotoField draft={draft} label="Photos (optional)" error={errors.photo_ids} />
          <SignOffField
            value={draft.form.signature}
            onChange={(signature) => change({ signature })}
            error={errors.signature}
          />
          <NumberBox
            label="Odometer in km (optional)"
            hint="A record only: it does not change the vehicle's mileage."
            value={draft.form.odometer_km}
            onChange={(odometer_km) => change({ odometer_km })}
            error={errors.odometer_km}
          />
          <TextBox
            multiline
            label="Note (optional)"
            maxLength={2000}
            value={draft.form.note}
            onChange={(note) => change({ note })}
            error={errors.note}
          />
          {!hasHappened && (
            <ActualTimeField
              value={draft.form.occurred_at}
              onChange={(occurred_at) => change({ occurred_at })}
              zone={transport.timezone}
              error={errors.occurred_at}
            />
          )}
        </>
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}

export function ProofScreen(): ReactNode {
  const params = useLocalSearchParams<{ id: string; handover?: string; at?: string }>();
  const handover = STEP_KINDS.find((name) => name === params.handover) ?? 'loading';
  const time = actualTimeField.safeParse(params.at).data ?? null;
  return (
    <Loaded query={useTransportQuery(params.id)} screen={{ title: `Proof of ${handover}` }}>
      {(transport) => <ProofForm transport={transport} handover={handover} time={time} />}
    </Loaded>
  );
}
