import {useRef, useState} from 'react';

export interface ActionSheet {
  open: () => void;
  /** Closes the sheet, and runs `action` once it is gone. */
  closeAndRun: (action: () => void) => void;
  sheetProps: {isOpen: boolean; onClose: () => void; onClosed: () => void};
}

/** Drives a BottomSheet whose actions open a picker or another screen. */
export function useActionSheet(): ActionSheet {
  const [isOpen, setIsOpen] = useState(false);
  const pendingAction = useRef<(() => void) | null>(null);
  return {
    open: () => setIsOpen(true),
    closeAndRun(action) {
      pendingAction.current = action;
      setIsOpen(false);
    },
    sheetProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      onClosed() {
        const action = pendingAction.current;
        pendingAction.current = null;
        action?.();
      },
    },
  };
}
