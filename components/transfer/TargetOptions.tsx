import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  CONDITION_MEASURES,
  type ColumnTarget,
} from '../../models/transfer/fields';
import {AppText} from '../generic/AppText';
import {Chip} from '../generic/Chip';
import {ChipGroup} from '../generic/ChipGroup';
import {Section} from './Section';

const TARGET_GROUPS: {
  name: 'session' | 'conditions' | 'other';
  targets: ColumnTarget[];
}[] = [
  {
    name: 'session',
    targets: [
      'date',
      'time',
      'spot',
      'stars',
      'waveHeightFt',
      'durationMin',
      'board',
      'notes',
    ],
  },
  {name: 'conditions', targets: [...CONDITION_MEASURES, 'tideTrend']},
  {name: 'other', targets: ['appendToNotes', 'ignore', 'sessionData']},
];

interface TargetOptionsProps {
  samples: string;
  value: ColumnTarget;
  onSelect: (target: ColumnTarget) => void;
}

export function TargetOptions({
  samples,
  value,
  onSelect,
}: TargetOptionsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <>
      <AppText variant="secondary" color="textMuted" numberOfLines={2}>
        {samples}
      </AppText>
      {TARGET_GROUPS.map(({name, targets}) => (
        <Section key={name} title={t(`importColumns.${name}`)}>
          <ChipGroup>
            {targets.map(target => (
              <Chip
                key={target}
                label={t(`importTargets.${target}`)}
                isSelected={target === value}
                onPress={() => onSelect(target)}
              />
            ))}
          </ChipGroup>
        </Section>
      ))}
    </>
  );
}
