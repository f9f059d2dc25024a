import {createHistory, moveInHistory, pushState} from './undoHistory';

const history = ['b', 'c'].reduce(pushState, createHistory('a'));

it('redoes what was undone', () => {
  const undone = moveInHistory(history, -1);

  expect(undone.states[undone.index]).toBe('b');
  expect(moveInHistory(undone, 1)).toEqual(history);
});

it('drops the undone states on a new change', () => {
  expect(pushState(moveInHistory(history, -1), 'd')).toEqual({
    states: ['a', 'b', 'd'],
    index: 2,
  });
});

it('adds no step for an equal state', () => {
  expect(pushState(createHistory({x: 1}), {x: 1}).states).toHaveLength(1);
});

it.each([-1, 1] as const)('stops at the end for the offset %i', offset => {
  expect(moveInHistory(createHistory('a'), offset).index).toBe(0);
});
