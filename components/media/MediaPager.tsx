import {useEffect, useRef, useState, type ReactElement} from 'react';
import {
  StyleSheet,
  View,
  type LayoutRectangle,
  type NativeScrollEvent,
} from 'react-native';
import {
  SwiperFlatList,
  type SwiperFlatListRef,
} from 'react-native-swiper-flatlist';

import type {PixelSize} from '../../services/device/types';
import type {PagerPosition} from './usePagerPosition';

interface MediaPagerProps {
  keys: string[];
  position: PagerPosition;
  renderPage: (index: number, size: PixelSize) => ReactElement;
  isSwipeDisabled?: boolean;
  onEndReached?: () => void;
}

function SizedPager({
  keys,
  position: {index, selectIndex},
  renderPage,
  isSwipeDisabled,
  onEndReached,
  size,
}: MediaPagerProps & {size: PixelSize}): ReactElement {
  const listRef = useRef<SwiperFlatListRef>(null);
  const [initialIndex] = useState(index);
  const scrolledIndex = useRef(index);

  // An item that is added or removed before the shown one changes its index.
  useEffect(() => {
    if (index !== scrolledIndex.current) {
      scrolledIndex.current = index;
      listRef.current?.scrollToIndex({index, animated: false});
    }
  }, [index]);

  // The library's onChangeIndex is delayed, and skips a return to the previous page.
  function handleScroll({
    contentOffset,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    // A rotation resizes the list before its pages, which shifts the offset.
    if (Math.abs(layoutMeasurement.width - size.width) > 1) {
      return;
    }
    const nearestIndex = Math.round(contentOffset.x / size.width);
    if (nearestIndex !== scrolledIndex.current && nearestIndex in keys) {
      scrolledIndex.current = nearestIndex;
      selectIndex(nearestIndex);
    }
  }

  return (
    <SwiperFlatList
      ref={listRef}
      data={keys}
      index={Math.min(initialIndex, keys.length - 1)}
      keyExtractor={key => key}
      renderItem={page => (
        <View style={[styles.page, size]}>{renderPage(page.index, size)}</View>
      )}
      getItemLayout={(_keys, pageIndex) => ({
        length: size.width,
        offset: size.width * pageIndex,
        index: pageIndex,
      })}
      windowSize={3}
      disableGesture={isSwipeDisabled}
      scrollEventThrottle={32}
      onScroll={event => handleScroll(event.nativeEvent)}
      onEndReached={onEndReached}
      onEndReachedThreshold={5}
    />
  );
}

/** Swipes through pages that each fill the parent. */
export function MediaPager(props: MediaPagerProps): ReactElement {
  const [layout, setLayout] = useState<LayoutRectangle | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({nativeEvent}) =>
        nativeEvent.layout.width > 0 && setLayout(nativeEvent.layout)
      }>
      {layout && (
        <SizedPager
          key={layout.width}
          size={{width: layout.width, height: layout.height}}
          {...props}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({page: {overflow: 'hidden'}});
