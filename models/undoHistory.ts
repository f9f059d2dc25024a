import isEqual from 'fast-deep-equal';

export interface UndoHistory<State> {
  states: State[];
  /** The index of the current state. */
  index: number;
}

export function createHistory<State>(state: State): UndoHistory<State> {
  return {states: [state], index: 0};
}

/** Drops the states that could be redone. An unchanged `state` adds no step. */
export function pushState<State>(
  history: UndoHistory<State>,
  state: State,
): UndoHistory<State> {
  const {states, index} = history;
  return isEqual(state, states[index])
    ? history
    : {states: [...states.slice(0, index + 1), state], index: index + 1};
}

/** An `offset` of -1 undoes and 1 redoes. Past either end, nothing changes. */
export function moveInHistory<State>(
  history: UndoHistory<State>,
  offset: -1 | 1,
): UndoHistory<State> {
  const index = history.index + offset;
  return index in history.states ? {...history, index} : history;
}
