import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import type {PixelSize} from '../../services/device/types';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius} from '../../stylesheets/tokens';
import {fitInside} from '../gallery/viewer/zoomGeometry';
import {joinDetails} from '../generic/formatter';
import {convertToPoints, type CaptureEvents} from '../generic/useViewCapture';
import {MediaFileStatus} from '../media/MediaFileStatus';
import {MediaPicture} from '../media/MediaPicture';
import {useMediaFile} from '../media/useMediaFile';
import {ShareCard, type Card} from './ShareCard';

function PhotoStatus({photo}: {photo: Media}): ReactElement {
  return <MediaFileStatus file={useMediaFile(photo, 'file')} />;
}

interface CardPreviewProps extends CaptureEvents {
  card: Card;
  maxSize: PixelSize;
}

export function CardPreview({
  card,
  maxSize,
  ...events
}: CardPreviewProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {title, date, stars, figures} = card.content;
  const cardSize = convertToPoints(card.layout.sizePx);
  const previewSize = fitInside(cardSize, maxSize);
  const details = joinDetails([
    title,
    date,
    t('common.stars', {count: stars}),
    ...figures.map(({label, value}) => `${label} ${value}`),
  ]);
  return (
    <View style={[styles.centered, {height: maxSize.height}]}>
      <View
        accessible
        role="img"
        aria-label={t('share.preview', {details})}
        style={[styles.centered, styles.frame, previewSize]}>
        {card.photo && (
          <MediaPicture item={card.photo} style={StyleSheet.absoluteFill} />
        )}
        <View
          style={[
            cardSize,
            {transform: [{scale: previewSize.width / cardSize.width}]},
          ]}>
          <ShareCard card={card} {...events} />
        </View>
      </View>
      {card.photo && <PhotoStatus photo={card.photo} />}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    centered: {alignItems: 'center', justifyContent: 'center'},
    // The outline shows where a dark card ends in a dark theme.
    frame: {
      overflow: 'hidden',
      borderRadius: radius.card,
      outlineWidth: 1,
      outlineStyle: 'solid',
      outlineColor: theme.border,
    },
  }),
);
