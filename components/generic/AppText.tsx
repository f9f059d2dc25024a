import type {ReactElement} from 'react';
import {Text, type TextProps} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {
  MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../../stylesheets/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  isCentered?: boolean;
}

// Display sizes are already large, so they grow less than body text, as on both platforms.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.4,
  figure: 1.5,
  heading: 1.7,
};
const centered = {textAlign: 'center'} as const;

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color: theme[color]},
        isCentered && centered,
        style,
      ]}
      {...textProps}
    />
  );
}
