import EyeOff from 'lucide-react-native/icons/eye-off';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {SessionDetail} from '../../services/database/sessionList';
import type {ImageFile} from '../../services/device/types';
import {sizes, spacing} from '../../stylesheets/tokens';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {SegmentedControl} from '../generic/SegmentedControl';
import {StackHeader} from '../generic/StackHeader';
import {SwitchRow} from '../generic/SwitchRow';
import {showToast} from '../generic/ToastHost';
import {useFontScale} from '../generic/useFontScale';
import {useViewCapture} from '../generic/useViewCapture';
import {CardActions} from './CardActions';
import {
  CARD_LAYOUT_NAMES,
  CARD_LAYOUTS,
  type CardLayoutName,
} from './cardLayouts';
import {CardPreview} from './CardPreview';
import {PicturePicker} from './PicturePicker';
import {ShareCard} from './ShareCard';
import {useCardContent} from './useCardContent';

/** The height of everything but the preview and the picker, at the default text size. */
const CONTROLS_HEIGHT = 264;
/** What the controls gain per unit of font scale, as the buttons stack and the label wraps. */
const CONTROLS_GROWTH = 128;
const PICKER_HEIGHT = 72;
const MIN_PREVIEW_HEIGHT = 220;

export function CardComposer({detail}: {detail: SessionDetail}): ReactElement {
  const {t} = useTranslation();
  const window = useWindowDimensions();
  const fontScale = useFontScale();
  const insets = useSafeAreaInsets();
  const {hiddenView, captureContent} = useViewCapture();
  const photos = detail.media.filter(item => item.kind === 'photo');
  const [layoutName, setLayoutName] = useState<CardLayoutName>('story');
  const [photoId, setPhotoId] = useState(photos.at(0)?.id);
  const [readyPhotoId, setReadyPhotoId] = useState<string>();
  const [isSpotSecret, setIsSpotSecret] = useState(!detail.spot?.builtIn);

  const content = useCardContent(detail, isSpotSecret);
  const photo = photos.find(({id}) => id === photoId) ?? null;
  const card = {content, photo, layout: CARD_LAYOUTS[layoutName]};
  const occupiedHeight =
    insets.top +
    insets.bottom +
    CONTROLS_HEIGHT +
    CONTROLS_GROWTH * Math.max(fontScale - 1, 0) +
    (photos.length > 0 ? PICKER_HEIGHT : 0);
  const maxPreviewSize = {
    width: Math.min(window.width, sizes.maxContentWidth) - 2 * spacing.lg,
    height: Math.max(window.height - occupiedHeight, MIN_PREVIEW_HEIGHT),
  };

  function captureCard(): Promise<ImageFile> {
    return captureContent(card.layout.sizePx, events => (
      <ShareCard card={card} {...events} />
    ));
  }

  function reportPhotoError(error: Error): void {
    console.warn('card photo rejected', error);
    showToast(t('share.photoFailed'), 'error');
  }

  return (
    <View style={styles.screen}>
      {hiddenView}
      <Screen>
        <StackHeader title={t('share.title')} isModal />
        <ScrollContent
          footer={
            <CardActions
              isDisabled={photo !== null && photo.id !== readyPhotoId}
              captureCard={captureCard}
            />
          }>
          <SegmentedControl
            label={t('share.layout')}
            options={CARD_LAYOUT_NAMES.map(value => ({
              value,
              label: t(`share.layouts.${value}`),
            }))}
            value={layoutName}
            onChange={setLayoutName}
            style={styles.layouts}
          />
          <CardPreview
            card={card}
            maxSize={maxPreviewSize}
            onReady={() => setReadyPhotoId(photo?.id)}
            onError={reportPhotoError}
          />
          {photos.length > 0 && (
            <PicturePicker
              photos={photos}
              palette={content.palette}
              value={photo}
              onChange={selected => setPhotoId(selected?.id)}
            />
          )}
          <View style={styles.secret}>
            <SwitchRow
              icon={EyeOff}
              title={t('share.keepSecret')}
              value={isSpotSecret}
              onChange={setIsSpotSecret}
            />
          </View>
        </ScrollContent>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  layouts: {alignSelf: 'center', minWidth: 220},
  secret: {marginTop: -spacing.sm, marginBottom: -spacing.lg},
});
