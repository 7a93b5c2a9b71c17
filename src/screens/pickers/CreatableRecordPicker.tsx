import type {FormikValues} from 'formik';
import {useState} from 'react';
import type {ReactElement} from 'react';

import {useFormField} from '../../components/forms/useFormField';
import {useSheet} from '../../components/sheets/useSheet';
import type {EditableResource} from '../../domain/records';
import {CreateRecordSheet} from './CreateRecordSheet';
import type {CreateForm} from './CreateRecordSheet';
import type {RecordOption} from './recordOptions';
import {RecordPicker} from './RecordPicker';
import type {CreatablePickerProps} from './RecordPicker';

interface Props<
  R extends EditableResource,
  Values,
> extends CreatablePickerProps {
  label: string;
  options: readonly RecordOption[];
  form: CreateForm<R, Values>;
}

/** A picker that can create the missing record in a sheet. */
export function CreatableRecordPicker<
  R extends EditableResource,
  Values extends FormikValues,
>({canCreate, form, ...pickerProps}: Props<R, Values>): ReactElement {
  const {onChange} = useFormField<string | null>(pickerProps.name);
  const sheet = useSheet();
  // Each opening mounts a new form, which starts from the stored draft.
  const [openCount, setOpenCount] = useState(0);
  const [searchText, setSearchText] = useState('');

  function openForm(currentSearchText: string): void {
    setOpenCount(openCount + 1);
    setSearchText(currentSearchText);
    sheet.open();
  }

  return (
    <>
      <RecordPicker
        {...pickerProps}
        create={canCreate ? {label: form.title, onPress: openForm} : undefined}
      />
      {openCount > 0 && (
        <CreateRecordSheet
          key={openCount}
          sheet={sheet}
          form={form}
          searchText={searchText}
          onCreated={onChange}
        />
      )}
    </>
  );
}
