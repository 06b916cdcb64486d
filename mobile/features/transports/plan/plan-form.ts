import { typeByRoute, type Transport, type TransportEnd } from '@yardline/domain/transport';
import { PLAN_FIELDS, planErrors, type TransportPlan } from '@yardline/domain/transport-input';
import { useFormContext, useFormState, useWatch, type FieldPath } from 'react-hook-form';
import * as z from 'zod';

/** A plan as the forms hold it. A time that has not been chosen is null. */
export type PlanValues = Pick<Transport, Exclude<keyof TransportPlan, `window_${string}`>> & {
  window_start: string | null;
  window_end: string | null;
};

export function planOf(transport: Transport): PlanValues {
  return Object.fromEntries(PLAN_FIELDS.map((field) => [field, transport[field]])) as PlanValues;
}

export function placeAt(end: TransportEnd, location_id: string | null, address = ''): Partial<PlanValues> {
  return { [`${end}_location_id`]: location_id, [`${end}_address`]: address };
}

/** The two ends exchanged, each with its contact. */
export function reversedRoute(plan: PlanValues): Partial<PlanValues> {
  const parts = ['location_id', 'address', 'contact_name', 'contact_phone'] as const;
  return Object.fromEntries(
    parts.flatMap((part) => [
      [`from_${part}`, plan[`to_${part}`]],
      [`to_${part}`, plan[`from_${part}`]],
    ]),
  );
}

/** Checks with one of the domain's schemas, and reports all missing fields at once, not only the first. */
export function planFormSchema<Values extends PlanValues, Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output, Values> {
  return z.custom<Values>().transform((values, context) => {
    const { window_start, window_end } = values;
    const missing = {
      ...planErrors({ ...values, window_start: window_start ?? '', window_end: window_end ?? '' }),
      ...(!window_start && { window_start: 'Choose a window, or enter when it starts' }),
      ...(window_start && !window_end && { window_end: 'Enter when the window ends' }),
    };
    const parsed = schema.safeParse(values);
    for (const [field, message] of Object.entries(missing))
      context.addIssue({ code: 'custom', path: [field], message });
    for (const { path, message } of parsed.error?.issues ?? []) {
      if (values[path[0] as keyof Values] !== null) context.addIssue({ code: 'custom', path, message });
    }
    return parsed.success ? parsed.data : z.NEVER;
  });
}

interface PlanHandle<Values> {
  plan: Values;
  /** What the form started with. */
  initial: Values;
  /** A new route also sets the type that follows from it. */
  change: (values: Partial<Values>) => void;
  errorOf: (field: keyof Values) => string | undefined;
}

/** For inputs that set several fields at once, inside a `FormProvider`. */
export function usePlan<More = unknown>(): PlanHandle<PlanValues & More> {
  const { control, getValues, setValue, trigger } = useFormContext<PlanValues>();
  const { errors, isSubmitted, defaultValues } = useFormState({ control });
  return {
    plan: useWatch({ control }) as PlanValues & More,
    initial: defaultValues as PlanValues & More,
    change(values) {
      const changesRoute = 'from_location_id' in values || 'to_location_id' in values;
      const type = changesRoute && { type: typeByRoute({ ...getValues(), ...values }) };
      for (const [field, value] of Object.entries({ ...values, ...type })) {
        setValue(field as FieldPath<PlanValues>, value, { shouldDirty: true });
      }
      if (isSubmitted) void trigger();
    },
    errorOf: (field) => errors[field as keyof PlanValues]?.message,
  };
}
