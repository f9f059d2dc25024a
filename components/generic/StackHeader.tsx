import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {contentColumn, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {isLongName} from './isLongName';

interface StackHeaderProps {
  title: string;
  /** A screen that slides up shows Close in place of Back. */
  isModal?: boolean;
  /** One IconButton. */
  action?: ReactNode;
}

export function StackHeader({
  title,
  isModal = false,
  action,
}: StackHeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? X : ChevronLeft}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <AppText
        role="heading"
        variant={isLongName(title) ? 'secondaryBold' : 'heading'}
        maxFontSizeMultiplier={1.4}
        isCentered
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  action: {minWidth: sizes.touchTarget},
});
