import { useRef, useState } from 'react';
import { newId } from '@/platform/new-id';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { changedValues } from './use-form';

// A save can reach the server and lose its answer. The user then sees an error, and may change a field and save again.

type Add<Values, Saved> = (input: Values & { id: string }) => Promise<Saved>;

/** The record that an earlier save made. Any other error is thrown on. */
function savedRecordIn(error: unknown): string {
  const { code, existing } = failureOf(error);
  if (code !== 'conflict' || !existing) throw error;
  return existing.id;
}

interface Calls<Values, Saved> {
  /** Such as "vehicle". */
  noun: string;
  add: Add<Values, Saved>;
  edit: (patch: Partial<Values> & { id: string }) => Promise<Saved>;
}

/** The save of a form that makes one record. If an earlier save has made it, what was changed since is an edit. */
export function useCreate<Values extends object, Saved>({
  noun,
  add,
  edit,
}: Calls<Values, Saved>): (values: Values) => Promise<Saved> {
  const [id] = useState(newId);
  const sent = useRef<Values[]>([]);
  const savedId = useRef<string>(undefined);
  return async (values) => {
    sent.current.push(values);
    if (!savedId.current) {
      try {
        return await add({ ...values, id });
      } catch (error) {
        savedId.current = savedRecordIn(error);
        toast.info(`This ${noun} was already saved`);
      }
    }
    // Any of the earlier saves may be the one that arrived.
    const changes: Partial<Values> = Object.assign(
      {},
      ...sent.current.map((each) => changedValues(each, values)),
    );
    const saved = await edit({ ...changes, id: savedId.current });
    toast.success(`This ${noun} was already saved. Your change is saved too.`);
    return saved;
  };
}

/** The same for what cannot be edited, so the change becomes a second record. `beforeSecond` asks, or throws. */
export function useCreateFinal<Values extends object, Saved>(
  add: Add<Values, Saved>,
  beforeSecond: (savedId: string) => Promise<unknown>,
): (values: Values) => Promise<Saved> {
  const [id, setId] = useState(newId);
  return async (values) => {
    try {
      return await add({ ...values, id });
    } catch (error) {
      await beforeSecond(savedRecordIn(error));
      const secondId = newId();
      setId(secondId);
      return add({ ...values, id: secondId });
    }
  };
}
