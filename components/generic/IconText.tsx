import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {sizes} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import {FirstLineSlot} from './FirstLineSlot';
import type {IconComponent} from './icons';

interface IconTextProps extends ViewProps {
  icon: IconComponent;
  text: string;
  color?: ThemeColor;
}

/** A line of secondary text behind a small icon. */
export function IconText({
  icon: Icon,
  text,
  color = 'textMuted',
  style,
  ...viewProps
}: IconTextProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={[styles.row, style]} {...viewProps}>
      <FirstLineSlot variant="secondary">
        <Icon size={sizes.smallIcon} color={theme[color]} />
      </FirstLineSlot>
      <AppText variant="secondary" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 6, flexShrink: 1},
  text: {flexShrink: 1},
});
