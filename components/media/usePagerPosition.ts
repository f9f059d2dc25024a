import {useState} from 'react';

export interface PagerPosition {
  index: number;
  selectIndex: (index: number) => void;
}

/** Follows the shown page when `keys` changes. If that page is removed, its neighbor is next. */
export function usePagerPosition(
  keys: readonly string[],
  initialKey = keys[0],
): PagerPosition {
  const [selection, setSelection] = useState({key: initialKey, index: 0});
  const keyIndex = keys.indexOf(selection.key);
  const index =
    keyIndex >= 0 ? keyIndex : Math.min(selection.index, keys.length - 1);
  if (index !== selection.index || keys[index] !== selection.key) {
    setSelection({key: keys[index], index});
  }
  return {
    index,
    selectIndex: newIndex =>
      setSelection({key: keys[newIndex], index: newIndex}),
  };
}
