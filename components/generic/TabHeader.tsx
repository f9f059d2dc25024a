import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {contentColumn, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';

/** A tab's large title, with its actions as children. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
});
