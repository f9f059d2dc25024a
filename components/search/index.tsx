import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {contentColumn, spacing} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {ChipScroller} from '../generic/ChipScroller';
import {EmptyState} from '../generic/EmptyState';
import {Screen} from '../generic/Screen';
import {SearchField} from '../generic/SearchField';
import {StackHeader} from '../generic/StackHeader';
import {SessionList} from '../journal/SessionList';
import {FacetChip} from './FacetChip';
import {buildSearchFilter, FACETS, type FacetSelection} from './facets';
import {FilterTotals} from './FilterTotals';

export function SearchScreen(): ReactElement {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [selection, setSelection] = useState<FacetSelection>({});
  const searchText = useDeferredValue(text);
  const filter = buildSearchFilter(searchText, selection);

  function resetSearch(): void {
    setText('');
    setSelection({});
  }

  return (
    <Screen>
      <StackHeader title={t('search.title')} />
      <View style={styles.section}>
        <SearchField
          label={t('search.field')}
          value={text}
          onChange={setText}
          autoFocus
        />
        <ChipScroller>
          {FACETS.map(facet => (
            <FacetChip
              key={facet}
              facet={facet}
              otherFilter={buildSearchFilter(searchText, {
                ...selection,
                [facet]: undefined,
              })}
              selected={selection[facet]}
              onSelect={option => setSelection({...selection, [facet]: option})}
            />
          ))}
        </ChipScroller>
      </View>
      <SessionList
        filter={filter}
        header={
          <View style={styles.section}>
            <FilterTotals filter={filter} />
          </View>
        }
        empty={
          <EmptyState
            icon={SearchX}
            title={t('search.emptyTitle')}
            message={t('search.emptyMessage')}>
            <Button
              variant="secondary"
              label={t('search.reset')}
              onPress={resetSearch}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {
    ...contentColumn,
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
