import isEqual from 'fast-deep-equal';
import {useState} from 'react';

import type {Overlay, PhotoEdit} from '../../models/media';
import {
  createHistory,
  moveInHistory,
  pushState,
} from '../../models/undoHistory';

export interface EditorState {
  edit: PhotoEdit;
  hasChanges: boolean;
  canUndo: boolean;
  canRedo: boolean;
  selectedIndex: number | null;
  selectOverlay: (index: number | null) => void;
  /** Records one undo step. */
  changeEdit: (update: (edit: PhotoEdit) => PhotoEdit) => void;
  addOverlay: (overlay: Overlay) => void;
  replaceOverlay: (index: number, overlay: Overlay) => void;
  removeOverlay: (index: number) => void;
  undo: () => void;
  redo: () => void;
}

export function useEditorState(initialEdit: PhotoEdit): EditorState {
  const [history, setHistory] = useState(() => createHistory(initialEdit));
  const [selectedIndex, selectOverlay] = useState<number | null>(null);
  const edit = history.states[history.index];

  function changeEdit(update: (edit: PhotoEdit) => PhotoEdit): void {
    setHistory(current =>
      pushState(current, update(current.states[current.index])),
    );
  }

  function changeOverlays(update: (overlays: Overlay[]) => Overlay[]): void {
    changeEdit(current => ({...current, overlays: update(current.overlays)}));
  }

  function restoreState(offset: -1 | 1): void {
    selectOverlay(null);
    setHistory(current => moveInHistory(current, offset));
  }

  return {
    edit,
    hasChanges: !isEqual(edit, initialEdit),
    canUndo: history.index > 0,
    canRedo: history.index < history.states.length - 1,
    // A gesture can report its selection after its overlay was removed.
    selectedIndex:
      selectedIndex !== null && selectedIndex < edit.overlays.length
        ? selectedIndex
        : null,
    selectOverlay,
    changeEdit,
    addOverlay(overlay) {
      changeOverlays(overlays => [...overlays, overlay]);
      selectOverlay(edit.overlays.length);
    },
    replaceOverlay(index, overlay) {
      changeOverlays(overlays =>
        overlays.map((other, otherIndex) =>
          otherIndex === index ? overlay : other,
        ),
      );
    },
    removeOverlay(index) {
      selectOverlay(null);
      changeOverlays(overlays =>
        overlays.filter((_, otherIndex) => otherIndex !== index),
      );
    },
    undo: () => restoreState(-1),
    redo: () => restoreState(1),
  };
}
