import type {ReactElement} from 'react';

import {RowGroup} from '../../components/content/RowGroup';
import type {SheetProps} from '../../components/sheets/BottomSheet';
import {ConfirmPrompt} from '../../components/sheets/ConfirmPrompt';
import {useSnackbar} from '../../components/states/useSnackbar';
import {usePendingChangeActions} from '../../hooks/usePendingChanges';
import type {Mutation} from '../../sync/outbox/Mutation';
import {formatFieldValue, getFieldLabel} from './fieldText';
import {FieldValue} from './FieldValue';
import {joinCounts} from './mutationText';

interface Props extends SheetProps {
  mutation: Mutation;
}

function listEnteredFields(mutation: Mutation): [string, unknown][] {
  return Object.entries('fields' in mutation ? mutation.fields : {}).filter(
    ([name, value]) =>
      mutation.kind === 'edit' || formatFieldValue(name, value),
  );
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
  const fields = listEnteredFields(mutation);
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
      confirmLabel="Discard change"
      onConfirm={() =>
        showSnackbar(
          discardMutation(mutation)
            ? 'Change discarded'
            : 'This change was already sent',
        )
      }>
      {fields.length > 0 && (
        <RowGroup>
          {fields.map(([name, value]) => (
            <FieldValue
              key={name}
              label={getFieldLabel(name)}
              name={name}
              value={value}
            />
          ))}
        </RowGroup>
      )}
    </ConfirmPrompt>
  );
}
