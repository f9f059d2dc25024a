import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

/** A disc with a halo, which tells several spots from the pin of a single one. */
export function ClusterMarker({label}: {label: string}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      <View style={[styles.halo, styles.clusterHalo]} />
      <View style={styles.disc}>
        <AppText
          variant="secondaryBold"
          color="onAccent"
          allowFontScaling={false}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

export function PositionMarker(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.position}>
      <View style={[styles.halo, styles.positionHalo]} />
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    cluster: {
      width: 54,
      height: 54,
      alignItems: 'center',
      justifyContent: 'center',
    },
    position: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
    },
    halo: {
      position: 'absolute',
      inset: 0,
      borderRadius: radius.pill,
      opacity: 0.28,
    },
    clusterHalo: {backgroundColor: theme.accent},
    positionHalo: {backgroundColor: theme.chart},
    disc: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: theme.surface,
      backgroundColor: theme.accent,
    },
    dot: {
      width: 16,
      height: 16,
      borderRadius: radius.pill,
      borderWidth: 2,
      borderColor: theme.surface,
      backgroundColor: theme.chart,
    },
  }),
);
