import type {ReactElement} from 'react';

import {TextField, type TextFieldProps} from './TextField';
import {useNumberText, type NumberCodec} from './useNumberText';

interface NumberFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText'
> {
  value: number | null;
  onChange: (value: number | null) => void;
  codec: NumberCodec;
}

export function NumberField({
  value,
  onChange,
  codec,
  ...fieldProps
}: NumberFieldProps): ReactElement {
  return (
    <TextField
      inputMode="decimal"
      maxLength={7}
      selectTextOnFocus
      {...fieldProps}
      {...useNumberText(value, onChange, codec)}
    />
  );
}
