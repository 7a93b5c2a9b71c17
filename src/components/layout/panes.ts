import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

import {LIST_PANE_WIDTH, TWO_PANE_MIN_SIZE} from '../../config/metrics';

const MIN_DETAIL_COLUMNS_WIDTH = 700;
const MAX_SHORT_WINDOW_HEIGHT = 480;
const MIN_LANDSCAPE_WIDTH = 560;

type Pane = 'single' | 'list' | 'detail';

export const PaneContext = createContext<Pane>('single');

export function useIsTwoPane(): boolean {
  const {width, height} = useWindowDimensions();
  return width >= TWO_PANE_MIN_SIZE.width && height >= TWO_PANE_MIN_SIZE.height;
}

/** True on a phone in landscape or at a large font size, where the keyboard leaves room for a single field. */
export function useIsShortWindow(): boolean {
  const {height, fontScale} = useWindowDimensions();
  return height <= MAX_SHORT_WINDOW_HEIGHT * Math.max(1, fontScale);
}

/** True in a short window that is wide enough to put stacked parts side by side. */
export function useIsLandscapePhone(): boolean {
  const {width} = useWindowDimensions();
  return useIsShortWindow() && width >= MIN_LANDSCAPE_WIDTH;
}

export function useHasDetailColumns(): boolean {
  const {width, fontScale} = useWindowDimensions();
  const paneWidth =
    useContext(PaneContext) === 'detail' ? width - LIST_PANE_WIDTH : width;
  return paneWidth >= MIN_DETAIL_COLUMNS_WIDTH * fontScale;
}
