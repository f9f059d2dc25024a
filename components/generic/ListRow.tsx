import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import type {ThemeColor} from '../../stylesheets/themes';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import type {IconComponent} from './icons';
import {Tappable} from './Tappable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconComponent;
  /** Replaces `icon` with artwork or a thumbnail. */
  leading?: ReactNode;
  value?: string;
  /** A control or mark at the end of the row. */
  trailing?: ReactNode;
  color?: ThemeColor;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  value,
  trailing,
  color = 'text',
  onPress,
  hasChevron = onPress !== undefined,
}: ListRowProps): ReactElement {
  const theme = useTheme();
  const Container = onPress ? Tappable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      {leading}
      {Icon && <Icon size={sizes.icon} color={theme[color]} />}
      <View style={styles.text}>
        <AppText color={color}>{title}</AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="secondary" color="textMuted" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={18} color={theme.textMuted} />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: {flex: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
});
