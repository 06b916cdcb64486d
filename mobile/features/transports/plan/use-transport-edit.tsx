import type { Change } from '@yardline/domain/activity';
import { TRANSPORT_ENDS, type Transport } from '@yardline/domain/transport';
import { transportChanges } from '@yardline/domain/transport-changes';
import { transportPatch, type DriverInput, type TransportPatch } from '@yardline/domain/transport-input';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { withConfirmation } from '@/components/dialog';
import { changedValues, useSchemaForm, type Form } from '@/components/form/use-form';
import { Notice } from '@/components/notice';
import { failureOf } from '@/store/failure';
import { useEditTransportMutation, useLazyTransportQuery } from '../api';
import { changeInWords } from '../wording';
import { planFormSchema, planOf, type PlanValues } from './plan-form';

type EditValues = PlanValues & Pick<Transport, keyof DriverInput>;

const schema = planFormSchema<EditValues, TransportPatch>(transportPatch);

/** Half of the user's window or place with half of someone else's would be what neither of them meant. */
const PAIRS = [
  ['window_start', 'window_end'],
  ...TRANSPORT_ENDS.map((end) => [`${end}_location_id`, `${end}_address`] as const),
] as const;

function valuesOf(transport: Transport): EditValues {
  const { driver_name, driver_phone, truck, eta } = transport;
  return { ...planOf(transport), driver_name, driver_phone, truck, eta };
}

function enteredSince(base: Transport, values: EditValues): Partial<EditValues> {
  const changed = changedValues(valuesOf(base), values);
  const paired = PAIRS.filter((pair) => pair.some((field) => field in changed)).flat();
  return { ...changed, ...Object.fromEntries(paired.map((field) => [field, values[field]])) };
}

interface TransportEdit {
  form: Form<EditValues, TransportPatch>;
  /** Sends what the user changed, and `extra`. */
  save: (values: TransportPatch, extra?: TransportPatch) => Promise<void>;
  /** What someone else changed, once a save has been refused for it. */
  meanwhile: ReactNode;
}

/** An edit of the transport as it was when the form opened. */
export function useTransportEdit(transport: Transport): TransportEdit {
  const base = useRef(transport);
  const form = useSchemaForm(schema, valuesOf(transport));
  const [theirs, setTheirs] = useState<Change[]>([]);
  const [edit] = useEditTransportMutation();
  const [read] = useLazyTransportQuery();

  async function save(values: TransportPatch, extra?: TransportPatch): Promise<void> {
    const before = base.current;
    const { id, version } = before;
    const patch = { ...changedValues(valuesOf(before), values), ...extra, id, version };
    try {
      await withConfirmation((confirm) => edit({ ...patch, confirm }).unwrap());
    } catch (error) {
      if (failureOf(error).code !== 'stale_version') throw error;
      const latest = await read(id).unwrap();
      if (latest.version === version) throw error;
      base.current = latest;
      const changes = transportChanges(before, latest);
      // A confirmation or a reported problem makes a new version too, but alters nothing that an edit rests on.
      if (changes.length === 0) return save(values, extra);
      const entered = enteredSince(before, form.getValues());
      form.reset(valuesOf(latest));
      form.reset({ ...valuesOf(latest), ...entered }, { keepDefaultValues: true });
      setTheirs(changes);
      throw new Error(
        'Not saved: someone else changed this transport. Your input is kept; check it and save again.',
      );
    }
  }

  const meanwhile = theirs.length > 0 && (
    <View role="status">
      <Notice
        icon="swap-horizontal"
        message={['Changed meanwhile', ...theirs.map(changeInWords)].join('\n')}
      />
    </View>
  );
  return { form, save, meanwhile };
}
