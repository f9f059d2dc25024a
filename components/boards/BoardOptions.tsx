import Check from 'lucide-react-native/icons/check';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Board} from '../../models/board';
import {useTheme} from '../../stylesheets/ThemeContext';
import {sizes} from '../../stylesheets/tokens';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {Tappable} from '../generic/Tappable';
import {BoardThumbnail} from './BoardThumbnail';
import {describeBoard} from './describeBoard';

interface BoardOptionsProps {
  boards: Board[];
  selectedId: string | null;
  onSelect: (boardId: string | null) => void;
}

export function BoardOptions({
  boards,
  selectedId,
  onSelect,
}: BoardOptionsProps): ReactElement {
  const {t} = useTranslation();
  const theme = useTheme();
  return (
    <RowGroup>
      {[...boards, null].map(board => {
        const id = board?.id ?? null;
        return (
          <Tappable
            key={id ?? 'none'}
            role="radio"
            aria-checked={id === selectedId}
            onPress={() => onSelect(id)}>
            <ListRow
              leading={<BoardThumbnail type={board?.type ?? null} />}
              title={board?.name ?? t('boards.none')}
              subtitle={board ? describeBoard(t, board) : undefined}
              trailing={
                id === selectedId && (
                  <Check size={sizes.icon} color={theme.accent} />
                )
              }
            />
          </Tappable>
        );
      })}
    </RowGroup>
  );
}
