import type {ReactElement} from 'react';

import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {BottomSheet} from '../../components/sheets/BottomSheet';
import type {SheetController} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import type {ResolvableConflict} from '../../hooks/useConflict';
import {ConflictSummary} from './ConflictSummary';

interface Props {
  sheet: SheetController;
  conflict: ResolvableConflict;
  onResolved?: () => void;
}

export function ConflictSheet({
  sheet,
  conflict,
  onResolved,
}: Props): ReactElement {
  const showSnackbar = useSnackbar();
  const hasFieldConflicts = conflict.fieldConflicts.length > 0;

  function keepMine(): void {
    conflict.keepMine();
    onResolved?.();
    showSnackbar('Your changes were kept');
  }

  function reloadTheirs(): void {
    const undoReload = conflict.reloadTheirs();
    onResolved?.();
    showSnackbar(
      'Their changes were loaded',
      hasFieldConflicts ? {label: 'Undo', onPress: undoReload} : undefined,
    );
  }

  return (
    <BottomSheet
      {...sheet.props}
      footer={
        <ButtonRow>
          {(hasFieldConflicts || conflict.needsReopen) && (
            <ActionButton
              variant="tonal"
              label="Keep mine"
              onPress={() => sheet.closeThen(keepMine)}
            />
          )}
          <ActionButton
            variant="primary"
            label="Reload"
            onPress={() => sheet.closeThen(reloadTheirs)}
          />
        </ButtonRow>
      }>
      <ConflictSummary conflict={conflict} />
    </BottomSheet>
  );
}
