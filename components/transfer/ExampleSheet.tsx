import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {AppText} from '../generic/AppText';
import {Card} from '../generic/Card';

const EXAMPLE_ROWS = [
  ['2025-06-27', 'Mundaka', '4.5'],
  ['2025-06-29', 'Zarautz', '3'],
  ['2025-08-14', 'Uluwatu', '5'],
];

/** Shows the shape of a file that can be imported. */
export function ExampleSheet(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const headers = [
    t('importTargets.date'),
    t('importTargets.spot'),
    t('importTargets.stars'),
  ];
  return (
    <Card aria-hidden style={styles.sheet}>
      {[headers, ...EXAMPLE_ROWS].map((cells, rowIndex) => (
        <View
          key={cells[0]}
          style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}>
          {cells.map((cell, columnIndex) => (
            <View
              key={cell}
              style={[
                styles.cell,
                columnIndex === 0 ? styles.date : styles.divided,
              ]}>
              <AppText
                variant={rowIndex === 0 ? 'secondaryBold' : 'secondary'}
                color={rowIndex === 0 ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={1}
                numberOfLines={1}>
                {cell}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    sheet: {padding: 0},
    row: {flexDirection: 'row'},
    header: {backgroundColor: theme.surfaceMuted},
    body: {borderTopWidth: 1, borderColor: theme.border},
    cell: {flex: 1, paddingVertical: 10, paddingLeft: 10},
    date: {flex: 1.2},
    divided: {borderLeftWidth: 1, borderColor: theme.border},
  }),
);
