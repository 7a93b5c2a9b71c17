import type {ReactElement} from 'react';

import {Notice} from '../../components/states/Notice';
import type {EditorStatus} from '../../hooks/useRecordEditor';
import {useUploadRetry} from '../../hooks/useUploadRetry';
import type {Rejection} from '../../sync/outbox/Mutation';
import {describeRejection} from './mutationText';

interface Props {
  editor: EditorStatus;
  rejection: Rejection;
}

export function RejectionNotice({editor, rejection}: Props): ReactElement {
  const {reopenAndRetry} = useUploadRetry();
  const reopenAction = {
    label: 'Reopen and save',
    onPress: () => {
      reopenAndRetry(editor.recordId);
      editor.finishEditing();
    },
  };
  return (
    <Notice
      tone="error"
      icon="alert-circle-outline"
      title="Not saved yet."
      message={
        rejection.fieldErrors || rejection.code === 'inventory_used'
          ? 'Correct the marked field and save again.'
          : describeRejection(rejection)
      }
      action={rejection.code === 'ticket_closed' ? reopenAction : undefined}
    />
  );
}
