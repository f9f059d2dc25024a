import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import type {IconComponent} from '../generic/icons';
import {Tappable} from '../generic/Tappable';

interface RecordRowProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  value: string;
  onPress: () => void;
}

export function RecordRow({
  icon: Icon,
  title,
  subtitle,
  value,
  onPress,
}: RecordRowProps): ReactElement {
  const theme = useTheme();
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <Icon size={sizes.icon} color={theme.text} />
      <View style={styles.text}>
        <View style={styles.headline}>
          <AppText style={styles.title}>{title}</AppText>
          <AppText variant="bodyBold">{value}</AppText>
        </View>
        <AppText variant="secondary" color="textMuted">
          {subtitle}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  headline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {flexShrink: 1},
});
