import type {ReactElement, ReactNode} from 'react';

import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSnackbar} from '../../components/states/useSnackbar';

interface Props extends SheetProps {
  isNewRecord: boolean;
  onDiscard: () => void;
  children?: ReactNode;
}

export function DiscardDraftPrompt({
  isNewRecord,
  onDiscard,
  ...promptProps
}: Props): ReactElement {
  const showSnackbar = useSnackbar();
  return (
    <ConfirmPrompt
      {...promptProps}
      icon="trash-can-outline"
      title="Discard this draft?"
      message={`What you typed${isNewRecord ? ' or attached' : ''} will be removed.`}
      confirmLabel="Discard"
      onConfirm={() => {
        onDiscard();
        showSnackbar('Draft discarded');
      }}
    />
  );
}
