import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type FormTextFieldProps<Values extends FieldValues, Output> = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Shown while the value fails the form's schema, whose own messages are for programmers. */
  invalidMessage: string;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  invalidMessage,
  errorMessage,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.invalid ? invalidMessage : errorMessage}
    />
  );
}
