import type {TFunction} from 'i18next';

import type {Board} from '../../models/board';
import {formatBoardLength} from '../../models/boardLength';
import {joinDetails} from '../generic/formatter';

/** Returns a line such as `6'0" · Fish · Retired`. */
export function describeBoard(t: TFunction, board: Board): string {
  return joinDetails([
    board.lengthIn !== null && formatBoardLength(board.lengthIn),
    t(`boards.types.${board.type}`),
    board.retired && t('boards.retired'),
  ]);
}
