import {useEffect} from 'react';

let openSheetCount = 0;

export function useOpenSheetCount(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    openSheetCount += 1;
    return () => {
      openSheetCount -= 1;
    };
  }, [isOpen]);
}

/**
 * Check this before opening a sheet without a tap. iOS refuses a modal beside an
 * open one, and React Native then treats the invisible modal as presented.
 */
export function hasOpenSheet(): boolean {
  return openSheetCount > 0;
}
