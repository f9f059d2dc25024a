import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {
  MAX_MEDIA_PER_SESSION,
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_S,
} from '../../models/media';
import {spacing} from '../../stylesheets/tokens';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {InlineError} from '../generic/InlineError';
import {Notice} from '../generic/Notice';
import {TextButton} from '../generic/TextButton';
import type {PickerProblem} from './useMediaPicker';

const MEGABYTE = 1024 * 1024;
const LIMITS = {
  max: MAX_MEDIA_PER_SESSION,
  seconds: MAX_VIDEO_DURATION_S,
  photoMegabytes: MAX_PHOTO_BYTES / MEGABYTE,
  videoMegabytes: MAX_VIDEO_BYTES / MEGABYTE,
};

export function PickerProblemNotice({
  problem,
}: {
  problem: PickerProblem;
}): ReactElement {
  const {t} = useTranslation();
  const {permissions} = useDeviceServices();

  function renderProblem(): ReactElement | ReactElement[] {
    switch (problem.type) {
      case 'cameraDenied':
      case 'libraryDenied':
        return (
          <Notice
            icon={problem.type === 'cameraDenied' ? CameraOff : ImageOff}
            title={t(`media.${problem.type}Title`)}
            message={t(`media.${problem.type}Message`)}>
            <TextButton
              label={t('common.openSettings')}
              onPress={() => permissions.openSettings()}
            />
          </Notice>
        );
      case 'refused':
        return [...new Set(problem.refusals)].map(reason => {
          const count = problem.refusals.filter(
            other => other === reason,
          ).length;
          return (
            <InlineError
              key={reason}
              message={t(`media.refusals.${reason}`, {count, ...LIMITS})}
            />
          );
        });
      default:
        return <InlineError message={t(`media.${problem.type}`, LIMITS)} />;
    }
  }

  return <View style={styles.container}>{renderProblem()}</View>;
}

const styles = StyleSheet.create({
  container: {gap: spacing.sm, paddingTop: spacing.lg},
});
