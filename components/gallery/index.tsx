import {useNavigation, useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {seaPalettes} from '../../stylesheets/seaPalettes';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {EmptyState} from '../generic/EmptyState';
import {NO_SCROLL_ANCHORING} from '../generic/listOptions';
import {Screen} from '../generic/Screen';
import {SectionLabel} from '../generic/SectionLabel';
import {TabHeader} from '../generic/TabHeader';
import {useFormatter} from '../generic/useFormatter';
import {buildGalleryRows, COLUMN_COUNT, type GalleryRow} from './galleryRows';
import {GalleryTile} from './GalleryTile';
import {useGalleryItems} from './useGalleryItems';

const TILE_GAP = 2;

export function GalleryScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const listRef = useRef<FlashListRef<GalleryRow>>(null);
  useScrollToTop(listRef);
  const {items, loadNextPage} = useGalleryItems();
  const rows = useMemo(() => buildGalleryRows(items ?? []), [items]);

  function renderRow({
    item: row,
    index,
  }: {
    item: GalleryRow;
    index: number;
  }): ReactElement {
    if (row.type === 'month') {
      return (
        <SectionLabel
          text={formatDate(row.monthStart, 'monthYear')}
          style={[styles.month, index === 0 && styles.firstMonth]}
        />
      );
    }
    return (
      <View style={styles.row}>
        {Array.from({length: COLUMN_COUNT}, (_, column) => (
          <View key={column} style={styles.cell}>
            {column < row.items.length && (
              <GalleryTile item={row.items[column]} />
            )}
          </View>
        ))}
      </View>
    );
  }

  return (
    <Screen hasGradient>
      <TabHeader title={t('tabs.gallery')} />
      {items?.length === 0 ? (
        <EmptyState
          title={t('gallery.emptyTitle')}
          message={t('gallery.emptyMessage')}
          palette={seaPalettes.sunset}>
          <Button
            icon={Plus}
            label={t('common.logSession')}
            onPress={() => navigation.navigate('LogSession')}
          />
        </EmptyState>
      ) : (
        <FlashList
          ref={listRef}
          data={rows}
          renderItem={renderRow}
          keyExtractor={row => row.key}
          getItemType={row => row.type}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {paddingBottom: spacing.xl},
  month: {...contentColumn, paddingTop: spacing.xl, paddingBottom: spacing.md},
  firstMonth: {paddingTop: spacing.sm},
  row: {
    ...contentColumn,
    flexDirection: 'row',
    gap: TILE_GAP,
    paddingHorizontal: 0,
    paddingBottom: TILE_GAP,
  },
  cell: {flex: 1},
});
