import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import {getOriginalId} from '../../models/mediaDraft';
import {spacing} from '../../stylesheets/tokens';
import {Tappable} from '../generic/Tappable';
import {MediaBadge} from './MediaBadge';
import {MediaPager} from './MediaPager';
import {MediaPicture} from './MediaPicture';
import {PlayMark} from './PlayMark';
import {UploadBadge} from './UploadBadge';
import {usePagerPosition} from './usePagerPosition';

interface MediaCarouselProps {
  sessionId: string;
  /** The visible items; at least one. */
  media: Media[];
  height: number;
}

export function MediaCarousel({
  sessionId,
  media,
  height,
}: MediaCarouselProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const keys = media.map(getOriginalId);
  const position = usePagerPosition(keys);
  const total = media.length;

  function renderPage(index: number): ReactElement {
    const item = media[index];
    return (
      <Tappable
        aria-label={t(`media.${item.kind}Position`, {
          position: index + 1,
          total,
        })}
        onPress={() =>
          navigation.navigate('MediaViewer', {
            originalId: keys[index],
            sessionId,
          })
        }
        style={styles.page}>
        <MediaPicture
          item={item}
          hasDuration={false}
          style={StyleSheet.absoluteFill}
        />
        {item.durationS !== null && <PlayMark durationS={item.durationS} />}
      </Tappable>
    );
  }

  return (
    <View style={{height}}>
      <MediaPager keys={keys} position={position} renderPage={renderPage} />
      <View style={styles.footer}>
        <View style={styles.uploadArea}>
          <UploadBadge
            media={media[position.index]}
            style={styles.uploadBadge}
          />
        </View>
        {total > 1 && (
          <MediaBadge
            text={t('media.counter', {position: position.index + 1, total})}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  uploadArea: {flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none'},
  uploadBadge: {justifyContent: 'center'},
});
