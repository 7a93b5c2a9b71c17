import type {ReactElement} from 'react';

import {EmptyState} from '../../components/states/EmptyState';
import {ErrorState} from '../../components/states/ErrorState';
import {useWorkspaceNavigation} from '../../navigation/useWorkspaceNavigation';
import {describeError} from '../../utils/errorText';
import {describeFileError} from '../../utils/importText';

interface Props {
  fileName: string;
  error: Error;
  onRetry: () => void;
}

export function PreviewError({fileName, error, onRetry}: Props): ReactElement {
  const navigation = useWorkspaceNavigation();
  const fileErrorText = describeFileError(error);
  if (fileErrorText === null) {
    return (
      <ErrorState
        title="Can’t check this file"
        message={describeError(error)}
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon="file-alert-outline"
      tone="error"
      title={`${fileName} can’t be imported`}
      message={fileErrorText}
      action={{label: 'Go back', onPress: navigation.goBack}}
    />
  );
}
