import {FormikProvider} from 'formik';
import type {FormikValues} from 'formik';
import type {ReactElement, ReactNode} from 'react';
import type {z} from 'zod';

import {FormSheet} from '../../components/sheets/FormSheet';
import type {SheetController} from '../../components/sheets/useSheet';
import {useSnackbar} from '../../components/states/useSnackbar';
import type {EditableResource, RecordFields} from '../../domain/records';
import {validateForm} from '../../domain/validation';
import {useDraftForm} from '../../hooks/useDraftForm';
import type {DraftFormSource} from '../../hooks/useDraftForm';

export interface CreateForm<R extends EditableResource, Values> extends Omit<
  DraftFormSource<R, Values>,
  'recordId'
> {
  title: string;
  schema: z.ZodType<RecordFields<R>, Values>;
  /** The field that starts with the picker's search text. */
  nameField: keyof Values & string;
  fields: ReactNode;
}

interface Props<R extends EditableResource, Values> {
  sheet: SheetController;
  form: CreateForm<R, Values>;
  /** Read once, when the sheet mounts. */
  searchText: string;
  onCreated: (recordId: string) => void;
}

/** Shares its draft with the editor of a new record of `form.resource`. */
export function CreateRecordSheet<
  R extends EditableResource,
  Values extends FormikValues,
>({sheet, form, searchText, onCreated}: Props<R, Values>): ReactElement {
  const showSnackbar = useSnackbar();
  const presetValues = {
    ...form.presetValues,
    ...(searchText !== '' && {[form.nameField]: searchText}),
  } as Partial<Values>;
  const {formik} = useDraftForm(
    {...form, presetValues},
    {
      validate: values => validateForm(form.schema, values),
      onSubmit: async (values, session) =>
        sheet.closeThen(() => {
          onCreated(session.saveFields(form.schema.parse(values)).recordId);
          showSnackbar(`${values[form.nameField].trim()} created`);
        }),
    },
  );

  return (
    <FormSheet
      {...sheet.props}
      title={form.title}
      submitLabel="Create"
      onSubmit={formik.handleSubmit}>
      <FormikProvider value={formik}>{form.fields}</FormikProvider>
    </FormSheet>
  );
}
