import type {ReactElement} from 'react';
import type {StyleProp, TextStyle} from 'react-native';

import {AppText} from './AppText';

export function SectionLabel({
  text,
  style,
}: {
  text: string;
  style?: StyleProp<TextStyle>;
}): ReactElement {
  return (
    <AppText role="heading" variant="label" color="textMuted" style={style}>
      {text}
    </AppText>
  );
}
