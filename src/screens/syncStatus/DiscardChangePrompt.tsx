import type {ReactElement} from 'react';

import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSnackbar} from '../../components/states/useSnackbar';
import {usePendingChangeActions} from '../../hooks/usePendingChanges';
import type {Mutation} from '../../sync/outbox/Mutation';
import {FieldValueList} from './FieldValueList';
import {getEnteredFields, joinCounts} from './mutationText';

interface Props extends SheetProps {
  mutation: Mutation;
}

/** Shows what the change holds, and what depends on it, before it is discarded. */
export function DiscardChangePrompt({
  mutation,
  ...sheetProps
}: Props): ReactElement {
  const showSnackbar = useSnackbar();
  const {getDiscardScope, discardMutation} = usePendingChangeActions();
  const {dependents, uploadCount} = getDiscardScope(mutation);
  const dependentText = joinCounts({
    'other change': dependents.length,
    upload: uploadCount,
  });
  return (
    <ConfirmPrompt
      {...sheetProps}
      icon="trash-can-outline"
      title="Discard this change?"
      message={
        dependentText
          ? `This also discards what depends on it: ${dependentText}.`
          : 'It exists only on this device and can’t be restored.'
      }
      confirmLabel="Discard"
      onConfirm={() =>
        showSnackbar(
          discardMutation(mutation)
            ? 'Change discarded'
            : 'This change was already sent',
        )
      }>
      <FieldValueList values={getEnteredFields(mutation)} />
    </ConfirmPrompt>
  );
}
