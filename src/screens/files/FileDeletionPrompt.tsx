import type {ReactElement} from 'react';

import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import type {SheetProps} from '../../components/sheets/useSheetPresence';
import type {ListedFile} from '../../domain/files';
import {useFileActions} from '../../hooks/useFileActions';
import {useUploads} from '../../hooks/useUploads';

interface Props extends SheetProps {
  file: ListedFile;
  /** Called when the deletion starts. A snackbar reports its outcome. */
  onConfirm?: () => void;
}

export function FileDeletionPrompt({
  file,
  onConfirm,
  ...sheetProps
}: Props): ReactElement {
  const {saveFile, deleteFile} = useFileActions();
  // The upload can finish while the prompt is open.
  const [upload] = useUploads(({id}) => id === file.id);
  const wording = upload
    ? {
        title: `Discard this ${file.kind}?`,
        message: `${file.fileName} has not been uploaded, and this may be its only copy.`,
        confirmLabel: 'Discard',
        secondaryAction: {
          label: 'Save to device',
          onPress: () => saveFile(upload),
        },
      }
    : {
        title: `Delete this ${file.kind}?`,
        message: `${file.fileName} will be removed from the ${file.parentType} for everyone. This can’t be undone.`,
        confirmLabel: 'Delete',
      };
  return (
    <ConfirmPrompt
      {...sheetProps}
      {...wording}
      icon="trash-can-outline"
      onConfirm={() => {
        deleteFile(file);
        onConfirm?.();
      }}
    />
  );
}
