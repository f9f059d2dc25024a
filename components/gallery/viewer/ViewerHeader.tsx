import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {sizes, spacing} from '../../../stylesheets/tokens';
import {AppText} from '../../generic/AppText';
import {IconButton} from '../../generic/IconButton';

interface ViewerHeaderProps {
  title: string;
  isZoomed: boolean;
  /** Absent for a video. */
  onZoomChange?: (isZoomed: boolean) => void;
  onClose: () => void;
}

export function ViewerHeader({
  title,
  isZoomed,
  onZoomChange,
  onClose,
}: ViewerHeaderProps): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
      <AppText variant="bodyMedium" isCentered style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action}>
        {onZoomChange && (
          <IconButton
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? t('viewer.zoomOut') : t('viewer.zoomIn')}
            onPress={() => onZoomChange(!isZoomed)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  title: {flex: 1},
  action: {width: sizes.touchTarget},
});
