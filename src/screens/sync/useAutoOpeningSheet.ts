import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';

import {useSheet} from '../../components/sheets/useSheet';
import type {SheetController} from '../../components/sheets/useSheet';

/** iOS presents no modal while a screen transition runs or another sheet is closing. */
const OPEN_DELAY_MS = 500;

/** A sheet that opens once by itself after mounting, if its screen is in front. */
export function useAutoOpeningSheet(): SheetController {
  const sheet = useSheet();
  const isFocused = useIsFocused();
  const openIfFocused = useEffectEvent(() => isFocused && sheet.open());

  useEffect(() => {
    const timer = setTimeout(() => openIfFocused(), OPEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return sheet;
}
