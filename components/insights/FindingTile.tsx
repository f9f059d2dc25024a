import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

import type {IconComponent} from '../generic/icons';
import {IconText} from '../generic/IconText';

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
  if (parts.length === 0) {
    return null;
  }
  const [headline, ...details] = parts;
  return (
    <View accessible style={styles.tile}>
      <IconText icon={icon} text={label} />
      <AppText variant="heading">{headline}</AppText>
      <View style={styles.details}>
        {details.map(detail => (
          <AppText key={detail} variant="secondary" color="chart">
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
    tile: {
      flexBasis: '45%',
      flexGrow: 1,
      padding: spacing.md,
      borderRadius: radius.input,
      backgroundColor: theme.surfaceMuted,
    },
  }),
);
