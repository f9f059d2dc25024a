import {useNavigation} from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Spot} from '../../models/spot';
import {deleteSpot} from '../../services/database/customSpots';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {showToast} from '../generic/ToastHost';
import {useRecordDeletion} from '../generic/useRecordDeletion';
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
  const confirmAndDelete = useRecordDeletion();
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

  function requestDeletion(): Promise<void> {
    return confirmAndDelete({
      title: t('customSpots.deleteTitle', {name: spot.name}),
      message: t('customSpots.deleteMessage'),
      sessionCount: count,
      async deleteRecord() {
        await deleteSpot(database, spot.id);
        showToast(t('customSpots.deletedToast'));
        onDeleted();
      },
      onInUse: explainBlockedDeletion,
    });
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
        onPress={() => runSave(requestDeletion)}
      />
    </RowGroup>
  );
}
