import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../stylesheets/tokens';
import {Notice} from '../generic/Notice';
import {ProgressBar} from '../generic/ProgressBar';
import {TextButton} from '../generic/TextButton';
import {describeSyncStatus} from './describeSyncStatus';
import {useSyncStatus} from './useSyncStatus';

/** The sync status. `action` shows unless the next step is to sign in. */
export function SyncNotice({action}: {action?: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const description = describeSyncStatus(t, status);

  function renderNextStep(): ReactNode {
    if (status.state === 'needsSignIn') {
      return (
        <TextButton
          label={t('welcome.signInAgain')}
          onPress={() => navigation.navigate('SignInAgain')}
        />
      );
    }
    if (status.firstDownload && !description.isError) {
      return (
        <View style={styles.progress}>
          <ProgressBar
            label={description.title}
            fraction={status.firstDownload.fraction ?? 0}
          />
        </View>
      );
    }
    return action;
  }

  return <Notice {...description}>{renderNextStep()}</Notice>;
}

const styles = StyleSheet.create({
  progress: {width: '100%', paddingTop: spacing.sm, paddingBottom: spacing.lg},
});
