import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RowGroup} from '../generic/RowGroup';
import {TextButton} from '../generic/TextButton';

const PAGE_SIZE = 100;

interface ExpandableRowsProps<Item> {
  items: readonly Item[];
  initialCount: number;
  /** The element needs a `key`. */
  renderItem: (item: Item) => ReactElement;
}

/** A RowGroup for a list that can have thousands of items. */
export function ExpandableRows<Item>({
  items,
  initialCount,
  renderItem,
}: ExpandableRowsProps<Item>): ReactElement {
  const {t} = useTranslation();
  const [shownCount, setShownCount] = useState(initialCount);
  return (
    <RowGroup>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <TextButton
          icon={ChevronDown}
          label={t('importFile.showMore', {number: items.length - shownCount})}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
