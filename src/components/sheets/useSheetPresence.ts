import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {RefObject} from 'react';
import {Keyboard} from 'react-native';
import type {ActionSheetRef} from 'react-native-actions-sheet';

import {useOpenSheetCount} from './openSheetCount';

/** iOS dismisses a modal's view controller a few frames after React unmounts it. */
const MODAL_DISMISS_DELAY_MS = 60;

export interface SheetProps {
  isOpen: boolean;
  /** The user asked to close the sheet. It stays open until `isOpen` is false. */
  onDismiss: () => void;
  /** The sheet has left the screen, so iOS can present another modal or a picker. */
  onClosed?: () => void;
}

interface ActionSheetBindings {
  key: number;
  ref: RefObject<ActionSheetRef | null>;
  onRequestClose: () => boolean;
  onClose: () => void;
}

/** Drives the imperative ActionSheet from `isOpen`. */
export function useSheetPresence({
  isOpen,
  onDismiss,
  onClosed,
}: SheetProps): ActionSheetBindings {
  const ref = useRef<ActionSheetRef>(null);
  // ActionSheet's swipe handler retains the callbacks of its first render, so
  // they only increment counters, and effects call the current props.
  const [dismissCount, setDismissCount] = useState(0);
  const [closeCount, setCloseCount] = useState(0);
  const notifyDismiss = useEffectEvent(onDismiss);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  useOpenSheetCount(isOpen);

  // `closeCount` shows a sheet again that was reopened during its closing animation.
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      ref.current?.show();
    } else if (ref.current?.isOpen()) {
      ref.current.hide();
    }
  }, [isOpen, closeCount]);

  useEffect(() => {
    if (dismissCount > 0) {
      notifyDismiss();
    }
  }, [dismissCount]);

  useEffect(() => {
    if (closeCount === 0) {
      return undefined;
    }
    const timer = setTimeout(() => notifyClosed(), MODAL_DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [closeCount]);

  return {
    // ActionSheet keeps the start point of its first swipe. After one on the handle,
    // scrolling a list back up would drag the sheet, so each close remounts it.
    key: closeCount,
    ref,
    onRequestClose: () => {
      setDismissCount(count => count + 1);
      return false;
    },
    onClose: () => setCloseCount(count => count + 1),
  };
}
