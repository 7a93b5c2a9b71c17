import type {ReactElement} from 'react';
import {RefreshControl} from 'react-native';
import type {RefreshControlProps} from 'react-native';

import {useThemeColors} from '../../config/theme';

export interface RefreshState {
  isRefreshing: boolean;
  onRefresh: () => void;
}

export function useRefreshControl(
  refresh: RefreshState | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRefreshing}
        onRefresh={refresh.onRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
