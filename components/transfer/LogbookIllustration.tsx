import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {seaPalettes} from '../../stylesheets/seaPalettes';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {SeaIllustration} from '../generic/SeaIllustration';
import {StarRating} from '../generic/StarRating';

const ASPECT_RATIO = 2.5;
const ROW_RATINGS = [5, 3, 4, 4];

/** A page of a spreadsheet in front of the sea. */
export function LogbookIllustration(): ReactElement {
  const {isDark} = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.scene}>
      <SeaIllustration
        palette={isDark ? seaPalettes.sunset : seaPalettes.dawn}
        aspectRatio={ASPECT_RATIO}
      />
      <View style={styles.page}>
        <View style={styles.row}>
          <View style={[styles.cell, styles.heading]} />
          <View style={[styles.cell, styles.heading]} />
          <View style={[styles.cell, styles.heading, styles.wide]} />
        </View>
        {ROW_RATINGS.map((stars, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.cell} />
            <View style={styles.cell} />
            <StarRating stars={stars} size={9} />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    scene: {width: '100%', aspectRatio: ASPECT_RATIO, overflow: 'hidden'},
    page: {
      position: 'absolute',
      right: spacing.xl,
      bottom: -spacing.lg,
      width: 136,
      gap: spacing.sm,
      padding: spacing.md,
      paddingBottom: spacing.xl,
      borderRadius: radius.thumbnail,
      backgroundColor: theme.background,
      transform: [{rotate: '5deg'}],
    },
    row: {flexDirection: 'row', alignItems: 'center', gap: 6},
    cell: {
      width: 24,
      height: 5,
      borderRadius: radius.pill,
      backgroundColor: theme.border,
    },
    heading: {backgroundColor: theme.chart},
    wide: {flexGrow: 1},
  }),
);
