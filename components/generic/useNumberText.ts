import {useState} from 'react';

export interface NumberCodec {
  /** Returns null for blank text and NaN for text that is not a number. */
  parse: (text: string) => number | null;
  format: (value: number) => string;
}

export interface NumberTextProps {
  value: string;
  onChangeText: (text: string) => void;
}

/**
 * Binds a text input to a number. The text stays as typed for as long as it
 * stands for `value`, and `value` changes only by typing, never by rounding.
 */
export function useNumberText(
  value: number | null,
  onChange: (value: number | null) => void,
  {parse, format}: NumberCodec,
): NumberTextProps {
  const [typedText, setTypedText] = useState('');
  const formattedText = value === null ? '' : format(value);
  return {
    value: Object.is(parse(typedText), value) ? typedText : formattedText,
    onChangeText: text => {
      setTypedText(text);
      onChange(parse(text));
    },
  };
}
