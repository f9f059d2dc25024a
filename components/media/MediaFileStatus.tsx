import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';
import {Notice} from '../generic/Notice';
import {ProgressBar} from '../generic/ProgressBar';
import {TextButton} from '../generic/TextButton';
import type {MediaFile} from './useMediaFile';

interface MediaFileStatusProps {
  file: Omit<MediaFile, 'uri'>;
  style?: StyleProp<ViewStyle>;
}

/** Lies over its parent, and says why the full file is not shown yet. */
export function MediaFileStatus({
  file: {status, progress, retry},
  style,
}: MediaFileStatusProps): ReactElement | null {
  const {t} = useTranslation();
  if (status === 'ready') {
    return null;
  }
  return (
    <View style={[styles.overlay, style]}>
      <View style={styles.content}>
        {status === 'loading' && (
          <Card style={styles.loading}>
            <AppText variant="secondaryMedium" isCentered>
              {t('media.downloading')}
            </AppText>
            <ProgressBar label={t('media.downloading')} fraction={progress} />
          </Card>
        )}
        {status === 'offline' && (
          <Notice
            icon={CloudOff}
            title={t('media.offlineTitle')}
            message={t('media.offlineMessage')}
          />
        )}
        {status === 'failed' && (
          <Notice
            isError
            icon={CircleAlert}
            title={t('media.downloadFailedTitle')}
            message={t('media.downloadFailedMessage')}>
            <TextButton label={t('common.retry')} onPress={retry} />
          </Notice>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  content: {width: '100%', maxWidth: 340, pointerEvents: 'box-none'},
  loading: {
    alignSelf: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    pointerEvents: 'none',
  },
});
