import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Spot} from '../../models/spot';
import {deleteSpot} from '../../services/database/customSpots';
import {InUseError} from '../../services/database/errors';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {showToast} from '../generic/ToastHost';
import {useSaveAction} from '../generic/useSaveAction';
import {useCustomSpots} from './useCustomSpots';

interface SpotActionsProps {
  spot: Spot;
  onDeleted: () => void;
}

export function SpotActions({spot, onDeleted}: SpotActionsProps): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {runSave} = useSaveAction();
  const count =
    useCustomSpots()?.find(({id}) => id === spot.id)?.sessionCount ?? 0;

  function openSessions(): void {
    navigation.navigate('SessionList', {
      title: spot.name,
      filter: {spotId: spot.id},
    });
  }

  async function explainBlockedDeletion(sessionCount: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('customSpots.inUseTitle'),
      message: t('customSpots.inUseMessage', {count: sessionCount}),
      confirmLabel: t('customSpots.showSessions'),
    });
    if (isConfirmed) {
      openSessions();
    }
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('customSpots.deleteTitle', {name: spot.name}),
      message: t('customSpots.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await deleteSpot(database, spot.id);
      showToast(t('customSpots.deletedToast'));
      onDeleted();
    } catch (error) {
      if (!(error instanceof InUseError)) {
        throw error;
      }
      // Another device's session arrived while the confirmation was open.
      await explainBlockedDeletion(error.sessionCount);
    }
  }

  return (
    <RowGroup>
      {count > 0 && (
        <ListRow
          icon={BookOpen}
          title={t('common.sessions', {count})}
          onPress={openSessions}
        />
      )}
      <ListRow
        icon={Trash}
        title={t('customSpots.delete')}
        color="danger"
        hasChevron={false}
        onPress={() =>
          runSave(() =>
            count > 0 ? explainBlockedDeletion(count) : requestDeletion(),
          )
        }
      />
    </RowGroup>
  );
}
