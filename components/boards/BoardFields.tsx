import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {BOARD_TYPES} from '../../models/board';
import {formatBoardLength} from '../../models/boardLength';
import {LIMITS} from '../../models/validation';
import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {Chip} from '../generic/Chip';
import {ChipGroup} from '../generic/ChipGroup';
import {FormTextField} from '../generic/FormTextField';
import {SectionLabel} from '../generic/SectionLabel';
import {BoardSilhouette} from './BoardSilhouette';
import type {BoardForm} from './useBoardForm';

export function BoardFields({form}: {form: BoardForm}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {field: typeField} = useController({
    control: form.control,
    name: 'type',
  });
  return (
    <View style={styles.fields}>
      <View style={styles.preview}>
        <BoardSilhouette type={typeField.value} />
      </View>
      <FormTextField
        control={form.control}
        name="name"
        label={t('boards.name')}
        placeholder={t('boards.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
        describeError={code =>
          code === 'too_long'
            ? t('boards.nameTooLong', {max: LIMITS.boardName.max})
            : t('boards.nameRequired')
        }
      />
      <View style={styles.types}>
        <SectionLabel text={t('boards.type')} />
        <ChipGroup>
          {BOARD_TYPES.map(type => (
            <Chip
              key={type}
              label={t(`boards.types.${type}`)}
              isSelected={type === typeField.value}
              onPress={() => typeField.onChange(type)}
            />
          ))}
        </ChipGroup>
      </View>
      <FormTextField
        control={form.control}
        name="lengthIn"
        label={t('boards.length')}
        placeholder={t('boards.lengthPlaceholder')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        enterKeyHint="done"
        describeError={() =>
          t('boards.lengthInvalid', {
            min: formatBoardLength(LIMITS.boardLengthIn.min),
            max: formatBoardLength(LIMITS.boardLengthIn.max),
          })
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    fields: {gap: spacing.lg},
    preview: {
      height: 132,
      padding: spacing.xl,
      borderRadius: radius.card,
      backgroundColor: theme.surfaceMuted,
    },
    types: {gap: spacing.sm},
  }),
);
