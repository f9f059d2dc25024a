import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles} from '../../stylesheets/ThemeContext';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

const STEPS = ['file', 'columns', 'questions', 'preview'] as const;

interface StepHeadingProps {
  step: (typeof STEPS)[number];
  title: string;
  message?: string;
}

export function StepHeading({
  step,
  title,
  message,
}: StepHeadingProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const number = STEPS.indexOf(step) + 1;
  return (
    <View style={styles.heading}>
      <View
        accessible
        role="img"
        aria-label={t('importFile.step', {number, total: STEPS.length})}
        style={styles.steps}>
        {STEPS.map((name, index) => (
          <View
            key={name}
            style={[styles.step, index >= number && styles.upcoming]}
          />
        ))}
      </View>
      <AppText role="heading" variant="figure">
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="secondary" color="textMuted">
          {message}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    heading: {gap: spacing.xs, marginBottom: spacing.xs},
    steps: {flexDirection: 'row', gap: 6, marginBottom: spacing.md},
    step: {
      flex: 1,
      height: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: theme.text,
    },
    upcoming: {opacity: 0.16},
  }),
);
