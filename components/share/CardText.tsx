import type {ReactElement} from 'react';
import {Text} from 'react-native';

import {overlayColors} from '../../stylesheets/themes';
import {fonts} from '../../stylesheets/tokens';

interface CardTextProps {
  font: keyof typeof fonts;
  size: number;
  color?: string;
  children: string;
}

/** Text in a picture, which the system's text size must not change. */
export function CardText({
  font,
  size,
  color = overlayColors.text,
  children,
}: CardTextProps): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      style={{
        fontFamily: fonts[font],
        fontSize: size,
        lineHeight: size * 1.24,
        color,
      }}>
      {children}
    </Text>
  );
}
