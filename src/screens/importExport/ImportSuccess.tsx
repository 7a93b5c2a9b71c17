import type {ReactElement} from 'react';

import {EmptyState} from '../../components/states/EmptyState';
import {countChangedRows} from '../../domain/assetImport';
import type {ImportResult} from '../../domain/assetImport';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {describeImportResult} from '../../utils/importText';
import {formatCount} from '../../utils/plural';

export function ImportSuccess({result}: {result: ImportResult}): ReactElement {
  const navigation = useWorkspaceNavigation();
  return (
    <EmptyState
      icon="check"
      tone="success"
      title={`${formatCount(countChangedRows(result), 'asset')} imported`}
      message={describeImportResult(result)}
      action={{
        label: 'View assets',
        onPress: () => navigation.popTo('Home', {screen: 'Assets'}),
      }}
    />
  );
}
