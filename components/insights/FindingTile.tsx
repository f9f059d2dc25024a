import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

import type {IconComponent} from '../generic/icons';
import {IconText} from '../generic/IconText';
import {useFontScale} from '../generic/useFontScale';

const MIN_TILE_WIDTH = 112;

interface FindingTileProps {
  icon: IconComponent;
  label: string;
  /** The first is the headline. Without any, the tile is omitted. */
  parts: readonly string[];
}

export function FindingTile({
  icon,
  label,
  parts,
}: FindingTileProps): ReactElement | null {
  const styles = useStyles();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  if (parts.length === 0) {
    return null;
  }
  const [headline, ...details] = parts;
  return (
    <View accessible style={[styles.tile, {flexBasis}]}>
      <IconText icon={icon} text={label} />
      <AppText variant="heading">{headline}</AppText>
      <View style={styles.details}>
        {details.map(detail => (
          <AppText
            key={detail}
            variant="secondary"
            color="chart"
            style={styles.detail}>
            {detail}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    details: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm},
    detail: {flexShrink: 1},
    tile: {
      minWidth: '45%',
      flexGrow: 1,
      padding: spacing.md,
      borderRadius: radius.input,
      backgroundColor: theme.surfaceMuted,
    },
  }),
);
