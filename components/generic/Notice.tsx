import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import {Card} from './Card';
import {FirstLineSlot} from './FirstLineSlot';
import type {IconComponent} from './icons';

interface NoticeProps {
  icon: IconComponent;
  title: string;
  message?: string;
  isError?: boolean;
  /** The next steps, as TextButtons. */
  children?: ReactNode;
}

/** A card inside a screen that explains a state and offers a next step. */
export function Notice({
  icon: Icon,
  title,
  message,
  isError = false,
  children,
}: NoticeProps): ReactElement {
  const theme = useTheme();
  return (
    <Card style={styles.card}>
      <FirstLineSlot variant="bodyBold">
        <Icon size={sizes.icon} color={isError ? theme.danger : theme.chart} />
      </FirstLineSlot>
      <View style={styles.content}>
        <AppText variant="bodyBold">{title}</AppText>
        {message !== undefined && (
          <AppText variant="secondary" color="textMuted">
            {message}
          </AppText>
        )}
        {Boolean(children) && <View style={styles.actions}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md},
  content: {flex: 1, gap: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginBottom: -spacing.md,
  },
});
