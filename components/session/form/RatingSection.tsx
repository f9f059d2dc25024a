import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {SessionFormValues} from '../../../models/sessionDraft';
import {spacing} from '../../../stylesheets/tokens';
import {AppText} from '../../generic/AppText';
import {Card} from '../../generic/Card';
import {InlineError} from '../../generic/InlineError';
import {StarInput} from '../../generic/StarInput';
import {STAR_VALUES} from '../../generic/StarRating';

export function RatingSection(): ReactElement {
  const {t} = useTranslation();
  const {field, fieldState} = useController<SessionFormValues, 'stars'>({
    name: 'stars',
  });
  const rating = STAR_VALUES.find(value => value === field.value);
  return (
    <Card style={styles.card}>
      <StarInput stars={field.value} onChange={field.onChange} />
      <View style={styles.caption}>
        {fieldState.invalid ? (
          <InlineError message={t('session.errors.stars')} />
        ) : (
          <AppText
            variant={rating ? 'bodyBold' : 'body'}
            color={rating ? 'text' : 'textMuted'}>
            {rating
              ? t(`session.ratings.stars${rating}`)
              : t('session.ratingPrompt')}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: spacing.sm, paddingBottom: spacing.md},
  caption: {minHeight: 22, alignItems: 'center', justifyContent: 'center'},
});
