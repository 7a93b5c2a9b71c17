import {useState} from 'react';
import type {ReactElement} from 'react';

import type {Priority} from '../../api/types';
import {ActionButton} from '../../components/controls/ActionButton';
import {MultiChoiceList} from '../../components/controls/MultiChoiceList';
import {createOptions} from '../../components/controls/Option';
import {SheetField} from '../../components/forms/SheetField';
import {useFormField} from '../../components/forms/useFormField';
import {useSheet} from '../../components/sheets/useSheet';
import {formatPriorities, PRIORITY_LABELS} from '../../domain/ticketPriority';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS).reverse();

export function PrioritiesField(): ReactElement {
  const {value, onChange} = useFormField<Priority[]>('priorities');
  const [draft, setDraft] = useState(value);
  const sheet = useSheet();

  function openSheet(): void {
    setDraft(value);
    sheet.open();
  }

  function applyDraft(): void {
    onChange(draft);
    sheet.close();
  }

  return (
    <SheetField
      sheet={{...sheet, open: openSheet}}
      label="Priority"
      placeholder="Any"
      valueText={formatPriorities(value) || undefined}>
      <MultiChoiceList
        options={PRIORITY_OPTIONS}
        values={draft}
        onChange={setDraft}
      />
      <ActionButton label="Done" onPress={applyDraft} />
    </SheetField>
  );
}
