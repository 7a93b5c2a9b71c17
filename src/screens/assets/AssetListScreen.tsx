import type {ReactElement} from 'react';

import {ScreenScaffold} from '../../components/layout/ScreenScaffold';

export function AssetListScreen(): ReactElement {
  return <ScreenScaffold title="Assets" leading="none" />;
}
