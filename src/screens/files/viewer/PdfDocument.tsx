import {useState} from 'react';
import type {ReactElement} from 'react';

import type {ListedFile} from '../../../domain/files';
import {useFileActions} from '../../../hooks/useFileActions';
import {useFileContent} from '../../../hooks/useFileContent';
import {useRuntime} from '../../../hooks/useRuntime';
import type {PdfViewProps} from '../../../platform/PlatformServices';
import {describeError} from '../../../utils/errorText';
import {ViewerMessage} from './ViewerMessage';
import {ViewerSpinner} from './ViewerSpinner';

interface Props extends Pick<PdfViewProps, 'onPageChange'> {
  file: ListedFile;
}

const FAILURE_MESSAGES = {
  passwordProtected: {
    icon: 'lock-outline',
    title: 'This PDF needs a password',
    message: 'Save or share it to open it in another app.',
  },
  unreadable: {
    icon: 'file-alert-outline',
    title: 'This PDF can’t be shown',
    message: 'It may be damaged. Save or share it to try another app.',
  },
} as const;

export function PdfDocument({file, onPageChange}: Props): ReactElement {
  const {PdfView} = useRuntime().services;
  const {uri, error, retry} = useFileContent(file);
  const {saveFile} = useFileActions();
  const [failure, setFailure] = useState<keyof typeof FAILURE_MESSAGES>();

  if (failure) {
    return (
      <ViewerMessage
        {...FAILURE_MESSAGES[failure]}
        tone="warning"
        action={{
          icon: 'tray-arrow-down',
          label: 'Save to device',
          onPress: () => saveFile(file),
        }}
      />
    );
  }
  if (uri) {
    return (
      <PdfView uri={uri} onPageChange={onPageChange} onError={setFailure} />
    );
  }
  if (error) {
    return (
      <ViewerMessage
        icon="cloud-off-outline"
        tone="warning"
        title="This PDF is not on this device"
        message={describeError(error)}
        action={{icon: 'refresh', label: 'Retry', onPress: retry}}
      />
    );
  }
  return <ViewerSpinner />;
}
