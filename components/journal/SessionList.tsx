import {useScrollToTop} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {hashKey} from '@tanstack/react-query';
import {useEffect, useMemo, useRef, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getLocalDateTime} from '../../models/localTime';
import type {SessionFilter} from '../../services/database/sessionFilter';
import {
  listSessions,
  type SessionCursor,
  type SessionListItem,
} from '../../services/database/sessionList';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {NO_SCROLL_ANCHORING} from '../generic/listOptions';
import {SectionLabel} from '../generic/SectionLabel';
import {usePagedDatabaseQuery} from '../generic/useDatabaseQuery';
import {useFormatter} from '../generic/useFormatter';
import {SessionCard} from './SessionCard';

/** Leaves the last card clear of a floating button. */
const END_PADDING = 64;

interface Row {
  item: SessionListItem;
  /** The first day of the month, on the first row of each month. */
  monthStart: string | null;
}

function buildRows(items: readonly SessionListItem[]): Row[] {
  const monthStarts = items.map(
    ({session}) => `${getLocalDateTime(session).date.slice(0, 7)}-01`,
  );
  return items.map((item, index) => ({
    item,
    monthStart:
      monthStarts[index] === monthStarts[index - 1] ? null : monthStarts[index],
  }));
}

interface SessionListProps {
  filter: SessionFilter;
  /** Scrolls with the list, at its full width. */
  header?: ReactElement;
  /** Shown below the header when no session matches. */
  empty?: ReactElement;
  /** Called once the first page has been read. */
  onLoad?: () => void;
}

/** The paged, newest-first list of session cards that every screen uses. */
export function SessionList({
  filter,
  header,
  empty,
  onLoad,
}: SessionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const {formatDate, formatDay} = useFormatter();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  const {items, loadNextPage} = usePagedDatabaseQuery<
    SessionListItem,
    SessionCursor
  >({
    key: ['sessions', filter],
    entities: ['session', 'spot', 'board', 'media'],
    read: (database, cursor) => listSessions(database, filter, cursor),
  });
  const rows = useMemo(() => buildRows(items ?? []), [items]);
  const isLoaded = items !== undefined;
  useEffect(() => {
    if (isLoaded) {
      onLoad?.();
    }
  }, [isLoaded, onLoad]);
  const filterKey = hashKey([filter]);
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);
  const isSingleDay = filter.date !== undefined;

  function renderRow({item: {item, monthStart}}: {item: Row}): ReactElement {
    return (
      <View style={styles.row}>
        {monthStart !== null && !isSingleDay && (
          <SectionLabel
            text={formatDate(monthStart, 'monthYear')}
            style={styles.month}
          />
        )}
        <SessionCard
          item={item}
          dayLabel={isSingleDay ? null : formatDay(item.session)}
        />
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.item.session.id}
      getItemType={row => (row.item.coverMedia ? 'cover' : 'text')}
      ListHeaderComponent={header}
      ListEmptyComponent={items && empty}
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{paddingBottom: insets.bottom + END_PADDING}}
    />
  );
}

const styles = StyleSheet.create({
  row: {...contentColumn, paddingBottom: spacing.md},
  month: {paddingTop: spacing.sm, paddingBottom: spacing.md},
});
