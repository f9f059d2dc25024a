import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {GallerySession} from '../../../services/database/gallery';
import {useTheme} from '../../../stylesheets/ThemeContext';
import {sizes, spacing} from '../../../stylesheets/tokens';
import {AppText} from '../../generic/AppText';
import {joinDetails} from '../../generic/formatter';
import {isLongName} from '../../generic/isLongName';
import {Tappable} from '../../generic/Tappable';
import {useFormatter} from '../../generic/useFormatter';

interface SessionLinkProps {
  session: GallerySession;
  onPress: () => void;
  /** Shown before the chevron. */
  children?: ReactNode;
}

export function SessionLink({
  session,
  onPress,
  children,
}: SessionLinkProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  const {formatDay, formatTime} = useFormatter();
  const spotName = session.spotName ?? t('session.unknownSpot');
  const start = joinDetails([formatDay(session), formatTime(session)]);
  return (
    <Tappable
      aria-label={t('viewer.openSession', {
        details: joinDetails([spotName, start]),
      })}
      onPress={onPress}
      style={styles.link}>
      <View style={styles.text}>
        <AppText variant={isLongName(spotName) ? 'bodyBold' : 'heading'}>
          {spotName}
        </AppText>
        <AppText variant="secondary">{start}</AppText>
      </View>
      {children}
      <ChevronRight size={sizes.icon} color={theme.text} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  text: {flex: 1},
});
