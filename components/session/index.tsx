import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {getLocalDateTime} from '../../models/localTime';
import type {SessionDetail} from '../../services/database/sessionList';
import {deleteSession} from '../../services/database/sessions';
import {getSeaPalette} from '../../stylesheets/seaPalettes';
import {createThemedStyles, useTheme} from '../../stylesheets/ThemeContext';
import {statusBarScrim} from '../../stylesheets/themes';
import {sizes, spacing} from '../../stylesheets/tokens';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {SeaIllustration} from '../generic/SeaIllustration';
import {showToast} from '../generic/ToastHost';
import {useSaveAction} from '../generic/useSaveAction';
import {MediaCarousel} from '../media/MediaCarousel';
import type {ScreenProps} from '../routes';
import {SessionFacts} from './SessionFacts';
import {SessionGone} from './SessionGone';
import {SessionToolbar} from './SessionToolbar';
import {useSession} from './useSession';

const PICTURE_ASPECT_RATIO = 1.3;
const MAX_PICTURE_HEIGHT = 420;

function isPictureDark({media, session}: SessionDetail): boolean {
  return (
    media.length > 0 || getSeaPalette(getLocalDateTime(session).hour).isSkyDark
  );
}

export function SessionDetailScreen({
  route,
  navigation,
}: ScreenProps<'SessionDetail'>): ReactElement {
  const {sessionId} = route.params;
  const {t} = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const theme = useTheme();
  const {GradientView} = useDeviceServices();
  const {database} = useAccount();
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();
  const detail = useSession(sessionId);
  const [isOverPicture, setIsOverPicture] = useState(true);

  const isTopDark =
    detail && isOverPicture ? isPictureDark(detail) : theme.isDark;
  useEffect(() => {
    navigation.setOptions({statusBarStyle: isTopDark ? 'light' : 'dark'});
  }, [isTopDark, navigation]);

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('session.deleteTitle'),
      message: t('session.deleteMessage'),
      confirmLabel: t('session.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSession(database, sessionId);
      navigation.goBack();
      showToast(t('session.deleted'));
    }
  }

  if (detail === undefined) {
    return <View style={styles.screen} />;
  }
  if (detail === null) {
    return <SessionGone />;
  }

  const pictureHeight = Math.min(
    width / PICTURE_ASPECT_RATIO,
    MAX_PICTURE_HEIGHT,
  );
  const toolbarHeight = insets.top + sizes.touchTarget + 2 * spacing.sm;
  const palette = getSeaPalette(getLocalDateTime(detail.session).hour);
  const hasMedia = detail.media.length > 0;

  return (
    <View style={styles.screen}>
      <ScrollView
        // Otherwise it takes the first tap in a conditions sheet, to close the keyboard.
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={32}
        onScroll={event =>
          setIsOverPicture(
            event.nativeEvent.contentOffset.y < pictureHeight - toolbarHeight,
          )
        }
        contentContainerStyle={{paddingBottom: insets.bottom + spacing.xl}}>
        <View style={{height: pictureHeight}}>
          {hasMedia ? (
            <>
              <MediaCarousel
                sessionId={sessionId}
                media={detail.media}
                height={pictureHeight}
              />
              <GradientView
                colors={statusBarScrim}
                style={[styles.scrim, {height: toolbarHeight}]}
              />
            </>
          ) : (
            <SeaIllustration
              palette={palette}
              aspectRatio={width / pictureHeight}
              horizon={0.56}
            />
          )}
        </View>
        <SessionFacts detail={detail} />
      </ScrollView>
      <SessionToolbar
        sessionId={sessionId}
        isOverPicture={isOverPicture}
        onDelete={() => runSave(confirmDelete)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(theme =>
  StyleSheet.create({
    screen: {flex: 1, backgroundColor: theme.background},
    scrim: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      pointerEvents: 'none',
    },
  }),
);
