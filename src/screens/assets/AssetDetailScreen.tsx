import type {ReactElement} from 'react';

import type {WorkspaceScreenProps} from '../../navigation/routes';
import {AssetDetail} from './detail/AssetDetail';

export function AssetDetailScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'AssetDetail'>): ReactElement {
  const {assetId} = route.params;

  // A slow delete can finish after the user has left this screen.
  function closeScreen(): void {
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return <AssetDetail key={assetId} assetId={assetId} onClose={closeScreen} />;
}
