import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {User} from '../../models/user';
import {getSeaPalette} from '../../stylesheets/seaPalettes';
import {radius, spacing} from '../../stylesheets/tokens';
import {AppText} from '../generic/AppText';
import {SeaIllustration} from '../generic/SeaIllustration';
import {useFormatter} from '../generic/useFormatter';

export function AccountBanner({user}: {user: User}): ReactElement {
  const {t} = useTranslation();
  const {formatInlineDate} = useFormatter();
  const month = formatInlineDate(user.createdAt.slice(0, 10), 'monthYear');
  return (
    <View style={styles.banner}>
      <View style={styles.picture}>
        <SeaIllustration
          palette={getSeaPalette(new Date().getHours())}
          aspectRatio={1}
        />
      </View>
      <AppText variant="bodyBold" maxFontSizeMultiplier={1.4} isCentered>
        {user.email}
      </AppText>
      <AppText variant="secondary" color="textMuted" isCentered>
        {t('account.since', {month})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {gap: 2, paddingVertical: spacing.xs},
  picture: {
    width: 96,
    height: 96,
    alignSelf: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
