import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';

import type {SessionFilter} from '../../services/database/sessionFilter';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {BottomSheet} from '../generic/BottomSheet';
import {Chip} from '../generic/Chip';
import {SurfboardIcon} from '../generic/icons';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {listFacetOptions, type Facet, type FacetOption} from './facets';

const FACET_ICONS = {
  spot: MapPin,
  board: SurfboardIcon,
  stars: Star,
  year: CalendarDays,
};

interface FacetProps {
  facet: Facet;
  /** The rest of the search, within which the options are counted. */
  otherFilter: SessionFilter;
  selected: FacetOption | undefined;
  onSelect: (option: FacetOption | undefined) => void;
}

function FacetOptions({
  facet,
  otherFilter,
  selected,
  onSelect,
}: FacetProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const options = useDatabaseQuery({
    key: ['facetOptions', facet, otherFilter],
    entities: ['session', 'spot', 'board'],
    read: database => listFacetOptions(database, facet, otherFilter, t),
  });
  const checkMark = <Check size={sizes.icon} color={theme.accent} />;
  return (
    <>
      <RowGroup>
        <ListRow
          title={t('search.any')}
          trailing={selected === undefined && checkMark}
          hasChevron={false}
          onPress={() => onSelect(undefined)}
        />
        {options?.map(option => (
          <ListRow
            key={option.key}
            title={option.label}
            value={t('common.sessions', {count: option.sessionCount})}
            trailing={option.key === selected?.key && checkMark}
            hasChevron={false}
            onPress={() => onSelect(option)}
          />
        ))}
      </RowGroup>
      {options?.length === 0 && (
        <AppText variant="secondary" color="textMuted" isCentered>
          {t('search.noOptions')}
        </AppText>
      )}
    </>
  );
}

/** One filter of the search, with the sheet that sets it. */
export function FacetChip(props: FacetProps): ReactElement {
  const {facet, selected, onSelect} = props;
  const {t} = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`search.${facet}`);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectOption(option: FacetOption | undefined): void {
    setIsOpen(false);
    onSelect(option);
  }

  return (
    <>
      <Chip
        icon={FACET_ICONS[facet]}
        label={selected?.label ?? title}
        isSelected={selected !== undefined}
        onPress={openSheet}
      />
      <BottomSheet
        title={title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        <FacetOptions {...props} onSelect={selectOption} />
      </BottomSheet>
    </>
  );
}
