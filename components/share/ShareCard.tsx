import {useEffect, useEffectEvent, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Media} from '../../models/media';
import {cardScrim} from '../../stylesheets/cardScrim';
import {overlayColors} from '../../stylesheets/themes';
import {CapturablePhoto} from '../generic/CapturablePhoto';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {LogoIcon} from '../generic/icons';
import {SeaIllustration} from '../generic/SeaIllustration';
import {convertToPoints, type CaptureEvents} from '../generic/useViewCapture';
import {useMediaFile} from '../media/useMediaFile';
import {CardDetails} from './CardDetails';
import {CARD_WIDTH_UNITS, type CardLayout} from './cardLayouts';
import {CardText} from './CardText';
import type {CardContent} from './useCardContent';

export interface Card {
  content: CardContent;
  layout: CardLayout;
  /** Null selects the illustration. */
  photo: Media | null;
}

function CardPhoto({
  photo,
  ...events
}: CaptureEvents & {photo: Media}): ReactElement | null {
  const {uri} = useMediaFile(photo, 'file');
  return uri === null ? null : <CapturablePhoto uri={uri} {...events} />;
}

function CardIllustration({
  card: {content, layout},
  onReady,
}: {
  card: Card;
  onReady: () => void;
}): ReactElement {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => {
    reportReady();
  }, []);
  return (
    <SeaIllustration
      // Lines of foam would cross the text and the tide curve.
      palette={{...content.palette, foam: overlayColors.transparent}}
      aspectRatio={layout.sizePx.width / layout.sizePx.height}
      horizon={layout.horizon}
    />
  );
}

/** The card at one device pixel per pixel of its file. The preview scales this same view. */
export function ShareCard({
  card,
  ...events
}: CaptureEvents & {card: Card}): ReactElement {
  const {content, layout, photo} = card;
  const {t} = useTranslation();
  const {GradientView} = useDeviceServices();
  const size = convertToPoints(layout.sizePx);
  const unit = size.width / CARD_WIDTH_UNITS;
  const brandColor =
    photo || content.palette.isSkyDark ? overlayColors.text : overlayColors.ink;

  return (
    <View style={size}>
      <View style={StyleSheet.absoluteFill}>
        {photo ? (
          <CardPhoto key={photo.id} photo={photo} {...events} />
        ) : (
          <CardIllustration card={card} onReady={events.onReady} />
        )}
      </View>
      <View
        style={[
          styles.brand,
          photo && [styles.brandOnPhoto, {paddingHorizontal: 10 * unit}],
          {
            top: layout.marginTop * unit,
            left: layout.margin * unit,
            gap: 5 * unit,
            paddingVertical: 4 * unit,
            borderRadius: 14 * unit,
          },
        ]}>
        <LogoIcon size={21 * unit * layout.textScale} color={brandColor} />
        <CardText
          font="display"
          size={17 * unit * layout.textScale}
          color={brandColor}>
          {t('common.appName')}
        </CardText>
      </View>
      <GradientView
        {...cardScrim}
        style={[
          styles.bottom,
          {
            paddingTop: layout.fadeHeight * unit,
            paddingHorizontal: layout.margin * unit,
            paddingBottom: layout.marginBottom * unit,
          },
        ]}>
        <CardDetails content={content} layout={layout} unit={unit} />
      </GradientView>
    </View>
  );
}

const styles = StyleSheet.create({
  brand: {position: 'absolute', flexDirection: 'row', alignItems: 'center'},
  brandOnPhoto: {backgroundColor: overlayColors.badge},
  bottom: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
