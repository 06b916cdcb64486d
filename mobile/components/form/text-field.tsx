// Apart from the other fields, so that the sign-in loads without their pickers.
import type { ReactNode } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextBox, type TextBoxProps } from './text-box';

/** An input's props, with its value and error coming from a form's field. */
export type Bound<Values extends FieldValues, Output, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export type TextFieldProps<Values extends FieldValues, Output> = Bound<Values, Output, TextBoxProps> & {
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
