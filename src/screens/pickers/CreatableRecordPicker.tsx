import {FormikProvider, useFormik} from 'formik';
import type {FormikValues} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import type {z} from 'zod';

import {useFormField} from '../../components/forms/useFormField';
import {FormSheet} from '../../components/sheets/FormSheet';
import {useSheet} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import type {EditableResource, RecordFields} from '../../domain/records';
import {validateForm} from '../../domain/validation';
import {useRecordWrites} from '../../hooks/useRecordWrites';
import type {RecordOption} from './recordOptions';
import {RecordPicker} from './RecordPicker';
import type {CreatablePickerProps} from './RecordPicker';

interface CreateForm<R extends EditableResource, Values> {
  title: string;
  resource: R;
  schema: z.ZodType<RecordFields<R>, Values>;
  initialValues: Values;
  /** The field that starts with the picker's search text. */
  nameField: keyof Values & string;
  fields: ReactNode;
}

interface Props<
  R extends EditableResource,
  Values,
> extends CreatablePickerProps {
  label: string;
  options: readonly RecordOption[];
  form: CreateForm<R, Values>;
}

/** A picker that can create the missing record in a sheet. A dismissed sheet keeps its text. */
export function CreatableRecordPicker<
  R extends EditableResource,
  Values extends FormikValues,
>({canCreate, form, ...pickerProps}: Props<R, Values>): ReactElement {
  const {onChange} = useFormField<string | null>(pickerProps.name);
  const {createRecord} = useRecordWrites();
  const showSnackbar = useSnackbar();
  const sheet = useSheet();
  const formik = useFormik({
    initialValues: form.initialValues,
    validate: values => validateForm(form.schema, values),
    onSubmit: (values, {resetForm}) =>
      sheet.closeThen(() => {
        onChange(createRecord(form.resource, form.schema.parse(values)));
        showSnackbar(`${values[form.nameField].trim()} created`);
        resetForm();
      }),
  });

  function openForm(searchText: string): void {
    if (searchText !== '') {
      void formik.setFieldValue(form.nameField, searchText);
    }
    sheet.open();
  }

  return (
    <>
      <RecordPicker
        {...pickerProps}
        create={canCreate ? {label: form.title, onPress: openForm} : undefined}
      />
      <FormSheet
        {...sheet.props}
        title={form.title}
        submitLabel="Create"
        onSubmit={formik.handleSubmit}>
        <FormikProvider value={formik}>{form.fields}</FormikProvider>
      </FormSheet>
    </>
  );
}
