import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import {
  get,
  useForm,
  useFormState,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { useAction } from '@/hooks/use-action';
import { failureOf } from '@/store/failure';
import { toast } from '@/store/toast';
import { revealErrors, useShownErrors } from './field-errors';

export type Form<Values extends FieldValues, Output> = UseFormReturn<Values, unknown, Output>;

/** A form that checks its values with one of the domain's schemas. */
export function useSchemaForm<Values extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Values>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): Form<Values, Output> {
  return useForm<Values, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  /** Why the last save failed, when no field shows the reason. */
  failure: string | undefined;
  /** The form has input that is not saved. */
  unsaved: boolean;
}

const CHECK_FIELDS = 'Check the marked fields.';

/** Every message in a form's errors, which are nested like its values. */
function messagesIn(errors: unknown): string[] {
  if (typeof errors !== 'object' || errors === null) return [];
  if ('message' in errors && typeof errors.message === 'string') return [errors.message];
  return Object.values(errors).flatMap(messagesIn);
}

/** Points to the fields that show their error, and spells out the errors that have no field on screen. */
function summaryOf(messages: string[], shown: string[]): string | undefined {
  const hidden = new Set(messages.filter((message) => !shown.includes(message)));
  const isAnyMarked = messages.some((message) => shown.includes(message));
  return [...(isAnyMarked ? [CHECK_FIELDS] : []), ...hidden].join('\n') || undefined;
}

/** Checks the form and hands its values to `save`. A refusal that `save` throws shows beside its fields. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const { isDirty, errors } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<string>();
  const [saved, setSaved] = useState(false);

  const shownErrors = useShownErrors();
  const [attempts, setAttempts] = useState(0);
  useEffect(() => {
    if (attempts > 0) revealErrors();
  }, [attempts]);

  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  function showSaveError(error: unknown): void {
    // The user may have left the form during a slow save.
    if (!isShown.current) return toast.error(`Not saved. ${failureOf(error).message}`);
    const { message, fields = {} } = failureOf(error);
    const refused = Object.entries(fields);
    const onForm = refused.filter(([name]) => get(form.getValues(), name) !== undefined);
    onForm.forEach(([name, reason], index) =>
      form.setError(name as FieldPath<Values>, { message: reason }, { shouldFocus: index === 0 }),
    );
    if (refused.length === 0 || onForm.length < refused.length) setFailure(message);
  }

  const [attempt, busy] = useAction(async () => {
    setFailure(undefined);
    setSaved(false);
    await form.handleSubmit(async (values) => {
      await save(values);
      setSaved(true);
    })();
  }, showSaveError);

  async function submit(): Promise<void> {
    await attempt();
    setAttempts((count) => count + 1);
  }

  return {
    submit,
    busy,
    failure: failure ?? summaryOf(messagesIn(errors), shownErrors),
    unsaved: isDirty && !busy && !saved,
  };
}

/** The values that differ from those that an edit started with. */
export function changedValues<Values extends object>(
  before: Partial<Record<keyof Values, unknown>>,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
