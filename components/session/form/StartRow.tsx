import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {StartTime} from '../../../models/localTime';
import {spacing} from '../../../stylesheets/tokens';
import {DateTimeRow} from '../../generic/DateTimeRow';
import {InlineError} from '../../generic/InlineError';

interface StartRowProps {
  startTime: StartTime;
  errorCode: string | undefined;
  onChange: (clockReading: StartTime) => void;
}

export function StartRow({
  startTime,
  errorCode,
  onChange,
}: StartRowProps): ReactElement {
  const {t} = useTranslation();
  const errorMessage =
    errorCode === 'in_future'
      ? t('session.errors.startInFuture')
      : t('session.errors.startTooEarly');
  return (
    <View>
      <DateTimeRow
        label={t('session.start')}
        value={startTime}
        onChange={onChange}
      />
      {errorCode !== undefined && (
        <View style={styles.error}>
          <InlineError message={errorMessage} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  error: {paddingBottom: spacing.md},
});
