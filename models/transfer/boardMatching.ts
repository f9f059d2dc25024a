import {BOARD_TYPES, type Board} from '../board';
import {getNameKey, type SourceRow} from './sourceRows';

function isSameModel(first: Board, second: Board): boolean {
  return (
    first.name === second.name &&
    first.type === second.type &&
    first.lengthIn === second.lengthIn
  );
}

/**
 * Returns a function that gives a row's board. A board that is not among
 * `boards` has a provisional id, and is the same object for all of its rows.
 */
export function createBoardMatcher(
  boards: readonly Board[],
): (row: SourceRow) => Board | null {
  const boardsById = new Map(boards.map(board => [board.id, board]));
  // Reversed, so that the first of two namesakes wins: retired boards are last.
  const boardsByName = new Map(
    [...boards].reverse().map(board => [getNameKey(board.name), board]),
  );
  return ({texts: {board: name}, data}) => {
    const exported = data?.board;
    if (exported?.name === name) {
      const board =
        boardsById.get(exported.id) ??
        boards.find(candidate => isSameModel(candidate, exported)) ??
        exported;
      boardsById.set(exported.id, board);
      return board;
    }
    if (name.trim() === '') {
      return null;
    }
    const key = getNameKey(name);
    const board = boardsByName.get(key) ?? {
      id: `new:${key}`,
      name,
      type: BOARD_TYPES.find(type => key.split(' ').includes(type)) ?? 'other',
      lengthIn: null,
      retired: false,
    };
    boardsByName.set(key, board);
    return board;
  };
}
