import { REPORTED_PROBLEM_KINDS, TRANSPORT_PROBLEM_LABELS } from '@yardline/domain/transport';
import { transportProblemInput } from '@yardline/domain/transport-input';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';
import { Button } from '@/components/button';
import { Options } from '@/components/form/options';
import { TextBox } from '@/components/form/text-box';
import { goBack } from '@/components/header';
import { Pending, readableData } from '@/components/loaded';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Spinner } from '@/components/states';
import { VehicleTitle } from '@/components/vehicle-title';
import { hrefOf } from '@/constants/links';
import { text } from '@/constants/theme';
import type { SeenJob } from '@/features/handover/answers';
import { useIsOutboxRead, useStoredDraft } from '@/features/outbox/hooks';
import { useDraft } from '@/features/outbox/use-draft';
import { PhotoField } from '@/features/photos/photo-field';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { useOnline } from '@/store/hooks';
import { toast } from '@/store/toast';
import { useTransport } from '../use-transport';
import { problemHref, seenJobOf } from './handover';
import { jobOfEntry } from './step-draft';

const TITLE = 'Report a problem';
const KINDS = REPORTED_PROBLEM_KINDS.map((value) => ({ value, label: TRANSPORT_PROBLEM_LABELS[value] }));

interface ProblemAnswers {
  kind?: (typeof REPORTED_PROBLEM_KINDS)[number];
  note: string;
}

const problemSlot = (id: string): string => `problem:${id}`;

function ProblemForm({ id, begunFor }: { id: string; begunFor: SeenJob }): ReactNode {
  const [{ number, vehicle }] = useState(begunFor);
  const draft = useDraft(
    {
      slot: problemSlot(id),
      vehicle,
      title: `${number} problem`,
      href: problemHref({ id }),
      transport_id: id,
    },
    (stored) => (stored?.form ?? { note: '' }) as ProblemAnswers,
  );
  const online = useOnline();
  const [showErrors, setShowErrors] = useState(false);
  const [failure, setFailure] = useState<string>();
  const { data, error } = transportProblemInput.safeParse(draft.form);
  const errorOf = (field: string): string | undefined =>
    showErrors ? error?.issues.find(({ path }) => path[0] === field)?.message : undefined;

  const [report, busy] = useAction(
    async () => {
      setShowErrors(true);
      if (!data) return;
      const performed_at = draft.stored?.performed_at ?? undefined;
      await draft.queue({ type: 'problem', number, body: { ...data, performed_at } });
      if (!online) toast.info('Problem report queued. It is sent when you are back online.');
      goBack(hrefOf('transport', id));
    },
    (refusal) => setFailure(failureOf(refusal).message),
  );

  const message = draft.error ?? failure;
  return (
    <Screen
      title={TITLE}
      backTo={hrefOf('transport', id)}
      actionsNote={message && <Notice tone="danger" message={message} />}
      actions={<Button grow size="large" label="Report" busy={busy} onPress={report} />}
    >
      <VehicleTitle vehicle={vehicle}>
        <Text style={text.muted}>{number}</Text>
      </VehicleTitle>
      <Options
        label="What is wrong?"
        choices={KINDS}
        value={draft.form.kind}
        onChange={(kind) => draft.change({ kind })}
        error={errorOf('kind')}
      />
      <TextBox
        multiline
        label="Details"
        maxLength={2000}
        value={draft.form.note}
        onChange={(note) => draft.change({ note })}
        error={errorOf('note')}
      />
      <PhotoField draft={draft} label="Photos (optional)" />
    </Screen>
  );
}

export function ProblemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTransport(id);
  const transport = readableData(query);
  const draftsRead = useIsOutboxRead();
  const draft = useStoredDraft(problemSlot(id));
  const latest = transport && seenJobOf(transport, 'loading');
  const job = draft && draft.vehicle.id !== latest?.vehicle.id ? jobOfEntry(draft) : latest;
  if (job && draftsRead) return <ProblemForm key={id} id={id} begunFor={job} />;
  return <Screen title={TITLE}>{draftsRead ? <Pending query={query} /> : <Spinner />}</Screen>;
}
