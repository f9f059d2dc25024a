import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Board} from '../../models/board';
import {
  deleteBoard,
  getBoard,
  setBoardRetired,
} from '../../services/database/boards';
import {useAccount} from '../generic/AccountContext';
import {useConfirmation} from '../generic/ConfirmationProvider';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {showToast} from '../generic/ToastHost';
import {useRecordDeletion} from '../generic/useRecordDeletion';
import {useSaveAction} from '../generic/useSaveAction';

interface BoardActionsProps {
  board: Board;
  onDeleted: () => void;
}

export function BoardActions({
  board,
  onDeleted,
}: BoardActionsProps): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const confirmAndDelete = useRecordDeletion();
  const {runSave} = useSaveAction();
  const [isRetired, setIsRetired] = useState(board.retired);

  async function saveRetired(retired: boolean): Promise<void> {
    await setBoardRetired(database, board.id, retired);
    setIsRetired(retired);
    showToast(retired ? t('boards.retiredToast') : t('boards.unretiredToast'));
    navigation.goBack();
  }

  async function offerRetirement(sessionCount: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('boards.inUseTitle'),
      message: t('boards.inUseMessage', {count: sessionCount}),
      confirmLabel: isRetired ? t('boards.keepRetired') : t('boards.retire'),
    });
    if (isConfirmed) {
      await saveRetired(true);
    }
  }

  async function requestDeletion(): Promise<void> {
    await confirmAndDelete({
      title: t('boards.deleteTitle', {name: board.name}),
      message: t('boards.deleteMessage'),
      sessionCount: (await getBoard(database, board.id))?.sessionCount ?? 0,
      async deleteRecord() {
        await deleteBoard(database, board.id);
        showToast(t('boards.deletedToast'));
        onDeleted();
      },
      onInUse: offerRetirement,
    });
  }

  return (
    <RowGroup>
      <ListRow
        icon={isRetired ? ArchiveRestore : Archive}
        title={isRetired ? t('boards.unretire') : t('boards.retireBoard')}
        subtitle={isRetired ? t('boards.unretireHint') : t('boards.retireHint')}
        hasChevron={false}
        onPress={() => runSave(() => saveRetired(!isRetired))}
      />
      <ListRow
        icon={Trash}
        title={t('boards.delete')}
        color="danger"
        hasChevron={false}
        onPress={() => runSave(requestDeletion)}
      />
    </RowGroup>
  );
}
