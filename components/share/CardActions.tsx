import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {ImageFile} from '../../services/device/types';
import {spacing} from '../../stylesheets/tokens';
import {Button} from '../generic/Button';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {useDeviceServices} from '../generic/DeviceServicesContext';
import {showToast} from '../generic/ToastHost';
import {useSaveAction} from '../generic/useSaveAction';

type ActionName = 'save' | 'share';

interface CardActionsProps {
  isDisabled: boolean;
  captureCard: () => Promise<ImageFile>;
}

export function CardActions({
  isDisabled,
  captureCard,
}: CardActionsProps): ReactElement {
  const {t} = useTranslation();
  const {cameraRoll, files, permissions, shareSheet} = useDeviceServices();
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);

  async function exportCard(
    action: ActionName,
    deliverFile: (uri: string) => Promise<void>,
  ): Promise<void> {
    setRunningAction(action);
    try {
      const {uri} = await captureCard();
      await deliverFile(uri).finally(() => files.deleteTemporaryFile(uri));
    } catch (error) {
      console.warn(`card action ${action} rejected`, error);
      showToast(t('share.failed'), 'error');
    }
    setRunningAction(null);
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('share.deniedTitle'),
      message: t('share.deniedMessage'),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await permissions.openSettings();
    }
  }

  async function saveCard(): Promise<void> {
    if ((await permissions.request('savePhotos')) === 'denied') {
      return offerSettings();
    }
    return exportCard('save', async uri => {
      await cameraRoll.saveImage(uri);
      showToast(t('share.saved'));
    });
  }

  function shareCard(): Promise<void> {
    return exportCard('share', uri =>
      shareSheet.shareFile({uri, mimeType: 'image/jpeg'}),
    );
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={Download}
        label={t('share.saveImage')}
        isBusy={runningAction === 'save'}
        isDisabled={isDisabled}
        onPress={() => runSave(saveCard)}
        style={styles.button}
      />
      <Button
        icon={Share}
        label={t('share.share')}
        isBusy={runningAction === 'share'}
        isDisabled={isDisabled}
        onPress={() => runSave(shareCard)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1, minWidth: '42%', paddingHorizontal: spacing.md},
});
