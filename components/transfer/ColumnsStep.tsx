import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {assignColumn} from '../../models/transfer/fields';
import type {ColumnMapping, ColumnTarget} from '../../models/transfer/fields';
import {getSamples} from '../../models/transfer/mapping';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {radius, sizes, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {BottomSheet} from '../generic/BottomSheet';
import {Button} from '../generic/Button';
import {joinDetails} from '../generic/formatter';
import {InlineError} from '../generic/InlineError';
import {RowGroup} from '../generic/RowGroup';
import {ScrollContent} from '../generic/ScrollContent';
import {Tappable} from '../generic/Tappable';
import {StepHeading} from './StepHeading';
import {TargetOptions} from './TargetOptions';
import type {ColumnsState} from './useImportFlow';

const SHOWN_SAMPLE_COUNT = 3;

interface ColumnRowProps {
  name: string;
  samples: string;
  target: ColumnTarget;
  onPress: () => void;
}

function ColumnRow({
  name,
  samples,
  target,
  onPress,
}: ColumnRowProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const isField = target !== 'appendToNotes' && target !== 'ignore';
  const color = isField ? 'text' : 'textMuted';
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={1}>
          {samples}
        </AppText>
      </View>
      <View style={[styles.target, isField && styles.field]}>
        <AppText variant="secondaryMedium" color={color} style={styles.label}>
          {t(`importTargets.${target}`)}
        </AppText>
        <ChevronDown size={sizes.smallIcon} color={theme[color]} />
      </View>
    </Tappable>
  );
}

interface ColumnsStepProps {
  state: ColumnsState;
  onChange: (mapping: ColumnMapping) => void;
  onContinue: () => void;
}

export function ColumnsStep({
  state: {file, mapping},
  onChange,
  onContinue,
}: ColumnsStepProps): ReactElement {
  const {t} = useTranslation();
  const [editedIndex, setEditedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const columns = useMemo(
    () =>
      file.table.headers.map((header, index) => ({
        index,
        name: header || t('importColumns.unnamed', {number: index + 1}),
        samples: joinDetails(
          getSamples(file.table, index).slice(0, SHOWN_SAMPLE_COUNT),
        ),
      })),
    [file, t],
  );
  const hasDate = mapping.includes('date');
  return (
    <>
      <ScrollContent
        footer={
          <>
            <InlineError
              message={hasDate ? null : t('importColumns.dateRequired')}
            />
            <Button
              label={t('importFile.continue')}
              isDisabled={!hasDate}
              onPress={onContinue}
            />
          </>
        }>
        <StepHeading
          step="columns"
          title={t('importColumns.heading')}
          message={joinDetails([
            file.name,
            t('importFile.rows', {count: file.table.rows.length}),
          ])}
        />
        <RowGroup>
          {columns
            .filter(column => column.samples !== '')
            .map(({index, ...column}) => (
              <ColumnRow
                key={index}
                {...column}
                target={mapping[index]}
                onPress={() => {
                  setEditedIndex(index);
                  setIsSheetOpen(true);
                }}
              />
            ))}
        </RowGroup>
      </ScrollContent>
      <BottomSheet
        title={columns[editedIndex].name}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}>
        <TargetOptions
          samples={columns[editedIndex].samples}
          value={mapping[editedIndex]}
          onSelect={target => {
            onChange(assignColumn(mapping, editedIndex, target));
            setIsSheetOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: 10,
    },
    text: {flex: 1},
    target: {
      maxWidth: '58%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingVertical: 7,
      paddingLeft: spacing.md,
      paddingRight: spacing.sm,
      borderRadius: radius.card,
      borderWidth: 1,
      borderColor: theme.border,
    },
    field: {
      borderColor: theme.surfaceMuted,
      backgroundColor: theme.surfaceMuted,
    },
    label: {flexShrink: 1},
  }),
);
