import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getOriginalId} from '../../../models/mediaDraft';
import type {GalleryItem} from '../../../services/database/gallery';
import type {PixelSize} from '../../../services/device/types';
import {themes} from '../../../stylesheets/themes';
import {MediaPager} from '../../media/MediaPager';
import {usePagerPosition} from '../../media/usePagerPosition';
import type {RootStackParamList} from '../../routes';
import {PhotoPage} from './PhotoPage';
import {VideoPage} from './VideoPage';
import {ViewerFooter} from './ViewerFooter';
import {ViewerHeader} from './ViewerHeader';

type ViewerProps = RootStackParamList['MediaViewer'] & {
  /** At least one. */
  items: GalleryItem[];
  onEndReached: () => void;
};

/** Returns the item's position from 1 among its session's items, and their number. */
function getPositionInSession(
  items: GalleryItem[],
  item: GalleryItem,
): {position: number; total: number} {
  const sessionItems = items.filter(
    ({session}) => session.id === item.session.id,
  );
  return {position: sessionItems.indexOf(item) + 1, total: sessionItems.length};
}

export function Viewer({
  items,
  originalId,
  sessionId,
  onEndReached,
}: ViewerProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const keys = items.map(item => getOriginalId(item.media));
  const position = usePagerPosition(keys, originalId);
  // These name an item, so that moving to another one resets them.
  const [zoomedId, setZoomedId] = useState<string | null>(null);
  const [comparedEditId, setComparedEditId] = useState<string | null>(null);
  const [areBarsHidden, setAreBarsHidden] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  const getShownMedia = ({media, original}: GalleryItem) =>
    media.id === comparedEditId && original ? original : media;
  const currentItem = items[position.index];
  const currentMedia = getShownMedia(currentItem);
  const isPhoto = currentMedia.kind === 'photo';
  const isOriginalShown = currentMedia !== currentItem.media;
  const isZoomed = zoomedId === currentMedia.id;
  const setIsZoomed = (value: boolean) =>
    setZoomedId(value ? currentMedia.id : null);
  const closeViewer = () => navigation.goBack();

  function renderPage(index: number, frame: PixelSize): ReactElement {
    const media = getShownMedia(items[index]);
    const pageProps = {
      frame,
      label: t(
        `media.${media.kind}Position`,
        getPositionInSession(items, items[index]),
      ),
      isActive: index === position.index,
    };
    return media.kind === 'video' ? (
      <VideoPage
        video={media}
        insets={{top: headerHeight, bottom: footerHeight}}
        {...pageProps}
      />
    ) : (
      <PhotoPage
        key={media.id}
        photo={media}
        headerHeight={headerHeight}
        isZoomed={zoomedId === media.id}
        onZoomChange={setIsZoomed}
        onTap={() => setAreBarsHidden(!areBarsHidden)}
        onDismiss={closeViewer}
        {...pageProps}
      />
    );
  }

  return (
    <>
      <MediaPager
        keys={keys}
        position={position}
        renderPage={renderPage}
        isSwipeDisabled={isZoomed}
        onEndReached={onEndReached}
      />
      {!(areBarsHidden && isPhoto) && (
        <>
          <View
            onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
            style={[styles.bar, styles.header, {paddingTop: insets.top}]}>
            <View style={styles.backdrop} />
            <ViewerHeader
              title={
                isOriginalShown
                  ? t('viewer.original')
                  : t('media.counter', getPositionInSession(items, currentItem))
              }
              isZoomed={isZoomed}
              onZoomChange={isPhoto ? setIsZoomed : undefined}
              onClose={closeViewer}
            />
          </View>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.bar, styles.footer, {paddingBottom: insets.bottom}]}>
            <View style={styles.backdrop} />
            <ViewerFooter
              item={currentItem}
              isOpenedFromSession={sessionId !== undefined}
              isOriginalShown={isOriginalShown}
              onShowOriginal={isShown =>
                setComparedEditId(isShown ? currentItem.media.id : null)
              }
            />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {position: 'absolute', left: 0, right: 0},
  backdrop: {
    position: 'absolute',
    inset: 0,
    opacity: 0.66,
    backgroundColor: themes.oled.background,
  },
  header: {top: 0},
  footer: {bottom: 0},
});
