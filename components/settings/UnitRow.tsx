import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {HeightUnit, WindUnit} from '../../models/units';
import type {IconComponent} from '../generic/icons';
import {ListRow} from '../generic/ListRow';
import {SegmentedControl} from '../generic/SegmentedControl';

interface UnitRowProps<Unit> {
  icon: IconComponent;
  title: string;
  units: readonly Unit[];
  value: Unit;
  onChange: (unit: Unit) => void;
}

export function UnitRow<Unit extends HeightUnit | WindUnit>({
  icon,
  title,
  units,
  value,
  onChange,
}: UnitRowProps<Unit>): ReactElement {
  const {t} = useTranslation();
  const getLabel = (unit: HeightUnit | WindUnit): string => t(`units.${unit}`);
  return (
    <ListRow
      icon={icon}
      title={title}
      trailing={
        <SegmentedControl
          label={title}
          options={units.map(unit => ({value: unit, label: getLabel(unit)}))}
          value={value}
          onChange={onChange}
        />
      }
    />
  );
}
