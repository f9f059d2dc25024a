import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {getOriginalId} from '../../models/mediaDraft';
import type {GalleryItem} from '../../services/database/gallery';
import {joinDetails} from '../generic/formatter';
import {Tappable} from '../generic/Tappable';
import {useFormatter} from '../generic/useFormatter';
import {formatVideoDuration} from '../media/formatVideoDuration';
import {MediaPicture} from '../media/MediaPicture';
import {UploadBadge} from '../media/UploadBadge';
import {selectUnsentVersion} from './galleryRows';

export function GalleryTile({item}: {item: GalleryItem}): ReactElement {
  const {media, session} = item;
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const details = joinDetails([
    session.spotName,
    formatDate(session.localDate, 'dayMonthYear'),
    media.durationS !== null && formatVideoDuration(media.durationS),
  ]);
  return (
    <View>
      <Tappable
        aria-label={t(`gallery.${media.kind}Label`, {details})}
        onPress={() =>
          navigation.navigate('MediaViewer', {originalId: getOriginalId(media)})
        }>
        <MediaPicture item={media} style={styles.picture} />
      </Tappable>
      <UploadBadge media={selectUnsentVersion(item)} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {aspectRatio: 1},
  badge: {position: 'absolute', top: 0, right: 0, maxWidth: '100%', padding: 6},
});
