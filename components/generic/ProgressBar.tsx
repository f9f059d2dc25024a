import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    track: {
      alignSelf: 'stretch',
      height: spacing.sm,
      borderRadius: radius.pill,
      backgroundColor: theme.border,
      overflow: 'hidden',
    },
    fill: {
      height: '100%',
      borderRadius: radius.pill,
      backgroundColor: theme.chart,
    },
  }),
);
