import {Image} from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import type {ReactElement} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';

import {seaPalettes} from '../../stylesheets/seaPalettes';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {overlayColors} from '../../stylesheets/themes';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {formatVideoDuration} from './formatVideoDuration';
import {MediaBadge} from './MediaBadge';
import {useMediaFile, type DisplayedMedia} from './useMediaFile';

const PLACEHOLDER_ICON_SIZE = 26;
const PLACEHOLDER_ICONS = {
  ready: ImageIcon,
  loading: ImageIcon,
  offline: CloudOff,
  failed: ImageOff,
};

interface MediaPictureProps {
  item: DisplayedMedia;
  hasDuration?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An item's thumbnail, cropped to fill `style`. The parent labels it for screen readers. */
export function MediaPicture({
  item,
  hasDuration = true,
  style,
}: MediaPictureProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const {GradientView} = useDeviceServices();
  const {uri, status} = useMediaFile(item, 'thumbnail');
  const PlaceholderIcon = PLACEHOLDER_ICONS[status];
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {uri !== null && (
        <Image
          source={{uri}}
          recyclingKey={item.id}
          cachePolicy="memory"
          contentFit="cover"
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri === null && item.kind === 'photo' && (
        <View style={styles.placeholder}>
          <PlaceholderIcon
            size={PLACEHOLDER_ICON_SIZE}
            color={theme.textMuted}
          />
        </View>
      )}
      {uri === null && item.kind === 'video' && (
        <GradientView
          colors={seaPalettes.morning.sea}
          style={styles.placeholder}>
          <Film size={PLACEHOLDER_ICON_SIZE} color={overlayColors.textMuted} />
        </GradientView>
      )}
      {hasDuration && item.durationS !== null && (
        <MediaBadge
          icon={Play}
          isIconFilled
          text={formatVideoDuration(item.durationS)}
          style={styles.duration}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    frame: {overflow: 'hidden', backgroundColor: theme.surfaceMuted},
    placeholder: {
      position: 'absolute',
      inset: 0,
      alignItems: 'center',
      justifyContent: 'center',
    },
    duration: {position: 'absolute', left: 6, bottom: 6},
  }),
);
