import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {radius, spacing} from '../../stylesheets/tokens';
import type {IconComponent} from '../generic/icons';

interface IconMedallionProps {
  icon: IconComponent;
  color?: ThemeColor;
}

export function IconMedallion({
  icon: Icon,
  color = 'accent',
}: IconMedallionProps): ReactElement {
  const theme = useTheme();
  return (
    <View style={useStyles().circle}>
      <Icon size={30} color={theme[color]} />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    circle: {
      width: 72,
      height: 72,
      marginTop: spacing.md,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.surface,
    },
  }),
);
