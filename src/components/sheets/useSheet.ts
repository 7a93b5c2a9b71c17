import {useState} from 'react';

import type {SheetProps} from './BottomSheet';
import {useCloseThen} from './useCloseThen';

export interface SheetController {
  open: () => void;
  close: () => void;
  /** Closes the sheet and calls `action` once it has left the screen. */
  closeThen: (action: () => void) => void;
  props: SheetProps;
}

export function useSheet(): SheetController {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  const {closeThen, sheetProps} = useCloseThen({isOpen, onDismiss: close});
  return {open: () => setIsOpen(true), close, closeThen, props: sheetProps};
}
