import {useNavigation} from '@react-navigation/native';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {contentColumn, spacing} from '../../../stylesheets/tokens';
import {Divider} from '../../generic/Divider';
import {UploadBadge} from '../../media/UploadBadge';
import {selectUnsentVersion} from '../galleryRows';
import {SessionLink} from './SessionLink';
import {UploadNotice} from './UploadNotice';
import {ViewerActions} from './ViewerActions';

interface ViewerFooterProps extends ComponentProps<typeof ViewerActions> {
  /** Whether the session's own screen is the one below the viewer. */
  isOpenedFromSession: boolean;
}

export function ViewerFooter({
  isOpenedFromSession,
  ...actionProps
}: ViewerFooterProps): ReactElement {
  const navigation = useNavigation();
  const {session} = actionProps.item;
  const unsentVersion = selectUnsentVersion(actionProps.item);
  const hasFailed = unsentVersion.uploadState === 'failed';

  function openSession(): void {
    if (isOpenedFromSession) {
      navigation.goBack();
    } else {
      navigation.navigate('SessionDetail', {sessionId: session.id});
    }
  }

  return (
    <View style={styles.footer}>
      {hasFailed && <UploadNotice media={unsentVersion} />}
      <SessionLink session={session} onPress={openSession}>
        {!hasFailed && <UploadBadge media={unsentVersion} />}
      </SessionLink>
      <Divider />
      <ViewerActions {...actionProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {...contentColumn, gap: spacing.sm, paddingTop: spacing.sm},
});
