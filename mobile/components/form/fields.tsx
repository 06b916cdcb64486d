import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateBox, type DateBoxProps } from './date-box';
import { Options, type OptionsProps } from './options';
import { Select, type SelectProps } from './select';
import { NumberBox, type NumberBoxProps } from './text-box';
import { TextField, type Bound, type TextFieldProps } from './text-field';

export { TextField };

/** Holds the text as typed, for `moneyField` or `decimalField` to read. */
export function MoneyField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
): ReactNode {
  return <TextField inputMode="decimal" {...props} />;
}

export function NumberField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, NumberBoxProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberBox
      {...props}
      ref={ref}
      value={value ?? null}
      onChange={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, SelectProps<string>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<string>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function OptionsField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, OptionsProps<string>>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Options<string>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output, DateBoxProps>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateBox {...props} value={field.value} onChange={field.onChange} error={fieldState.error?.message} />
  );
}
