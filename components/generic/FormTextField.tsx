import type {ReactElement} from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import {TextField, type TextFieldProps} from './TextField';

export interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends Omit<TextFieldProps, 'value' | 'onChangeText' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** Turns the field's error code into the user's words. */
  describeError: (code: string | undefined) => string;
}

/** A TextField bound to a text value of a react-hook-form form. `error` shows while the value is valid. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  describeError,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {field, fieldState} = useController({control, name});
  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error ? describeError(fieldState.error.message) : error}
    />
  );
}
