import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Board, BoardValues} from '../../models/board';
import {
  createBoard,
  getBoard,
  updateBoard,
} from '../../services/database/boards';
import {useAccount} from '../generic/AccountContext';
import {Button} from '../generic/Button';
import {Screen} from '../generic/Screen';
import {ScrollContent} from '../generic/ScrollContent';
import {StackHeader} from '../generic/StackHeader';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';
import {useDiscardGuard} from '../generic/useDiscardGuard';
import {useSaveAction} from '../generic/useSaveAction';
import type {ScreenProps} from '../routes';
import {BoardActions} from './BoardActions';
import {BoardFields} from './BoardFields';
import {useBoardForm} from './useBoardForm';

function BoardEditor({board}: {board: Board | null}): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const navigation = useNavigation();
  const [openedBoard] = useState(board);
  const form = useBoardForm(openedBoard);
  const allowExit = useDiscardGuard(form.formState.isDirty);
  const {isSaving, runSave} = useSaveAction();

  function closeEditor(): void {
    allowExit();
    navigation.goBack();
  }

  async function saveBoard(values: BoardValues): Promise<void> {
    if (openedBoard) {
      await updateBoard(database, openedBoard, values);
    } else {
      await createBoard(database, values);
    }
    closeEditor();
  }

  return (
    <>
      <StackHeader
        isModal
        title={openedBoard ? t('boards.edit') : t('boards.new')}
      />
      <ScrollContent
        footer={
          <Button
            label={t('boards.save')}
            isBusy={isSaving}
            onPress={() => runSave(form.handleSubmit(saveBoard))}
          />
        }>
        <BoardFields form={form} />
        {openedBoard && (
          <BoardActions board={openedBoard} onDeleted={closeEditor} />
        )}
      </ScrollContent>
    </>
  );
}

export function BoardEditorScreen({
  route,
}: ScreenProps<'BoardEditor'>): ReactElement {
  const boardId = route.params?.boardId;
  const board = useDatabaseQuery({
    key: ['openedBoard', boardId],
    entities: [],
    read: async database => (boardId ? getBoard(database, boardId) : null),
  });
  return (
    <Screen>{board !== undefined && <BoardEditor board={board} />}</Screen>
  );
}
