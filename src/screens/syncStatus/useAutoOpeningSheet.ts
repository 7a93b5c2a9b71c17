import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {hasOpenSheet} from '../../components/sheets/openSheetCount';
import {useSheet} from '../../components/sheets/useSheet';
import type {SheetController} from '../../components/sheets/useSheet';
import {useIsPickerOpen} from '../../hooks/useUploads';

/** iOS presents no modal while a screen transition runs or another sheet is closing. */
const OPEN_DELAY_MS = 500;

/** A sheet that opens once by itself after mounting, unless a screen, a sheet or a picker covers its screen. */
export function useAutoOpeningSheet(): SheetController {
  const sheet = useSheet();
  const isFocused = useIsFocused();
  const isPickerOpen = useIsPickerOpen();
  const openIfUncovered = useEffectEvent(() => {
    if (isFocused && !isPickerOpen && !hasOpenSheet()) {
      sheet.open();
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => openIfUncovered(), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return sheet;
}
