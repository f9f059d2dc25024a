import {listBoards, type BoardWithCount} from '../../services/database/boards';
import {useDatabaseQuery} from '../generic/useDatabaseQuery';

export function useBoards(): BoardWithCount[] | undefined {
  return useDatabaseQuery({
    key: ['boards'],
    entities: ['board', 'session'],
    read: listBoards,
  });
}
