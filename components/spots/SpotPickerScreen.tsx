import {FlashList} from '@shopify/flash-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {rankSpots, searchSpots, type RankedSpot} from '../../models/spotSearch';
import {countSessionsBySpot} from '../../services/database/spotCounts';
import {listSpots} from '../../services/database/spots';
import {contentColumn, spacing} from '../../stylesheets/tokens';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {EmptyState} from '../generic/EmptyState';
import {ListRow} from '../generic/ListRow';
import {Notice} from '../generic/Notice';
import {RowGroup} from '../generic/RowGroup';
import {NO_SCROLL_ANCHORING} from '../generic/listOptions';
import {Screen} from '../generic/Screen';
import {SearchField} from '../generic/SearchField';
import {StackHeader} from '../generic/StackHeader';
import {TextButton} from '../generic/TextButton';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {usePosition} from '../generic/usePosition';
import type {ScreenProps} from '../routes';
import {SpotPickerRow, type SpotRowData} from './SpotPickerRow';

function buildSection(
  title: string,
  rankedSpots: readonly RankedSpot[],
  sessionCounts: Record<string, number>,
): SpotRowData[] {
  return rankedSpots.map((rankedSpot, index) => ({
    ...rankedSpot,
    key: `${title}:${rankedSpot.spot.id}`,
    sessionCount: sessionCounts[rankedSpot.spot.id] ?? 0,
    sectionTitle: index === 0 ? title : null,
    isLast: index === rankedSpots.length - 1,
  }));
}

export function SpotPickerScreen({
  route,
  navigation,
}: ScreenProps<'SpotPicker'>): ReactElement {
  const {returnTo, query: initialQuery = '', importSpots} = route.params;
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {permissions} = useDeviceServices();
  const {status: positionStatus, position} = usePosition();
  const [query, setQuery] = useState(initialQuery);
  const name = query.trim();
  const spots = useDatabaseQuery({
    key: ['spots'],
    entities: ['spot'],
    read: listSpots,
  });
  const sessionCounts = useDatabaseQuery({
    key: ['sessionCountsBySpot'],
    entities: ['session'],
    read: countSessionsBySpot,
  });

  const rows = useMemo(() => {
    if (!spots || !sessionCounts) {
      return undefined;
    }
    const spotsById = new Map(
      [...(importSpots ?? []), ...spots].map(spot => [spot.id, spot]),
    );
    const rankedSpots = rankSpots(
      searchSpots([...spotsById.values()], name),
      position,
    );
    if (name !== '') {
      return buildSection(t('spotPicker.results'), rankedSpots, sessionCounts);
    }
    if (position) {
      return buildSection(t('spotPicker.nearest'), rankedSpots, sessionCounts);
    }
    const ownSpots = rankedSpots.filter(
      ({spot}) => !spot.builtIn || spot.id in sessionCounts,
    );
    return [
      ...buildSection(t('spotPicker.yourSpots'), ownSpots, sessionCounts),
      ...buildSection(t('spotPicker.alphabetical'), rankedSpots, sessionCounts),
    ];
  }, [spots, importSpots, sessionCounts, name, position, t]);

  return (
    <Screen>
      <StackHeader title={t('spotPicker.title')} />
      <View style={styles.search}>
        <SearchField
          label={t('spotPicker.search')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlashList
        data={rows}
        keyExtractor={row => row.key}
        renderItem={({item}) => (
          <SpotPickerRow
            row={item}
            onPress={() =>
              navigation.popTo(
                returnTo,
                {pickedSpotId: item.spot.id},
                {merge: true},
              )
            }
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <RowGroup>
              <ListRow
                icon={MapPinPlus}
                color="accent"
                title={
                  rows?.length === 0
                    ? t('spotPicker.addNamed', {name})
                    : t('spotPicker.addCustom')
                }
                hasChevron={false}
                onPress={() =>
                  navigation.navigate('SpotEditor', {
                    name,
                    returnTo,
                    importSpots,
                  })
                }
              />
            </RowGroup>
            {positionStatus === 'denied' && name === '' && (
              <Notice
                icon={MapPinOff}
                title={t('spotPicker.locationDeniedTitle')}
                message={t('spotPicker.locationDeniedMessage')}>
                <TextButton
                  label={t('common.openSettings')}
                  onPress={() => permissions.openSettings()}
                />
              </Notice>
            )}
          </View>
        }
        ListEmptyComponent={
          rows && (
            <EmptyState
              icon={SearchX}
              title={t('spotPicker.noResultsTitle')}
              message={t('spotPicker.noResultsMessage')}
            />
          )
        }
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.lg}}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {...contentColumn, paddingTop: spacing.xs, paddingBottom: spacing.md},
  header: {...contentColumn, gap: spacing.md},
});
