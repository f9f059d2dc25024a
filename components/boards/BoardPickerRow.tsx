import Plus from 'lucide-react-native/icons/plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {BoardValues} from '../../models/board';
import {formatBoardLength} from '../../models/boardLength';
import {createBoard} from '../../services/database/boards';
import {useAccount} from '../generic/AccountContext';
import {BottomSheet} from '../generic/BottomSheet';
import {Button} from '../generic/Button';
import {SurfboardIcon} from '../generic/icons';
import {ListRow} from '../generic/ListRow';
import {useSaveAction} from '../generic/useSaveAction';
import {BoardFields} from './BoardFields';
import {BoardOptions} from './BoardOptions';
import {useBoardForm} from './useBoardForm';
import {useBoards} from './useBoards';

interface BoardPickerRowProps {
  boardId: string | null;
  onChange: (boardId: string | null) => void;
}

export function BoardPickerRow({
  boardId,
  onChange,
}: BoardPickerRowProps): ReactElement {
  const {t} = useTranslation();
  const {database} = useAccount();
  const boards = useBoards() ?? [];
  const [isOpen, setIsOpen] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  // Held outside the sheet, so that closing the sheet keeps what was typed.
  const form = useBoardForm(null);
  const {isSaving, runSave} = useSaveAction();
  const selectedBoard = boards.find(board => board.id === boardId);

  function describeSelection(): string {
    if (!selectedBoard) {
      return t('boards.choose');
    }
    const {name, lengthIn} = selectedBoard;
    return lengthIn === null ? name : `${formatBoardLength(lengthIn)} ${name}`;
  }

  function openSheet(): void {
    setIsAdding(false);
    setIsOpen(true);
  }

  function selectBoard(id: string | null): void {
    onChange(id);
    setIsOpen(false);
  }

  async function addBoard(values: BoardValues): Promise<void> {
    selectBoard(await createBoard(database, values));
    form.reset();
  }

  return (
    <>
      <ListRow
        icon={SurfboardIcon}
        title={describeSelection()}
        onPress={openSheet}
      />
      <BottomSheet
        title={isAdding ? t('boards.new') : t('boards.pickerTitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}>
        {isAdding ? (
          <>
            <BoardFields form={form} />
            <Button
              label={t('boards.save')}
              isBusy={isSaving}
              onPress={() => runSave(form.handleSubmit(addBoard))}
            />
          </>
        ) : (
          <>
            <BoardOptions
              boards={boards.filter(
                board => !board.retired || board === selectedBoard,
              )}
              selectedId={boardId}
              onSelect={selectBoard}
            />
            <Button
              label={t('boards.add')}
              icon={Plus}
              variant="secondary"
              onPress={() => setIsAdding(true)}
            />
          </>
        )}
      </BottomSheet>
    </>
  );
}
