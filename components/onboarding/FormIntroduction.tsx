import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';

interface FormIntroductionProps {
  title: string;
  message: string;
}

export function FormIntroduction({
  title,
  message,
}: FormIntroductionProps): ReactElement {
  return (
    <View style={styles.introduction}>
      <AppText role="heading" variant="figure" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.xs, marginBottom: spacing.xs},
});
