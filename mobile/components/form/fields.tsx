import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { DateBox, type DateBoxProps } from './date-box';
import { Options, type OptionsProps } from './options';
import { Select, type SelectProps } from './select';
import { NumberBox, TextBox, type NumberBoxProps, type TextBoxProps } from './text-box';

/** An input's props, with its value and error coming from a form's field. */
export type Bound<Values extends FieldValues, Output, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output, TextBoxProps> & {
  /** Holds null in place of empty text. */
  nullable?: boolean;
};

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  nullable,
  ...props
}: TextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextBox
      {...props}
      ref={ref}
      value={String(value ?? '')}
      onChange={(typed) => onChange(nullable && typed.trim() === '' ? null : typed)}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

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
