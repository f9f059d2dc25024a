import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Board} from '../../models/board';
import {joinDetails} from '../generic/formatter';
import {ListRow} from '../generic/ListRow';
import {RowGroup} from '../generic/RowGroup';
import {BoardThumbnail} from './BoardThumbnail';
import {describeBoard} from './describeBoard';
import {useBoards} from './useBoards';

export function SessionBoardCard({board}: {board: Board}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useBoards()?.find(({id}) => id === board.id)?.sessionCount;
  return (
    <RowGroup>
      <ListRow
        leading={<BoardThumbnail type={board.type} />}
        title={board.name}
        subtitle={joinDetails([
          describeBoard(t, board),
          count !== undefined && t('common.sessions', {count}),
        ])}
        onPress={() =>
          navigation.navigate('SessionList', {
            title: board.name,
            filter: {boardId: board.id},
          })
        }
      />
    </RowGroup>
  );
}
