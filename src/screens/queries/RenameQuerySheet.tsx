import {FormikProvider, useFormik} from 'formik';
import type {ReactElement} from 'react';

import type {SavedQuery} from '../../api/types';
import {FormTextField} from '../../components/forms/FormTextField';
import type {SheetProps} from '../../components/sheets/BottomSheet';
import {FormSheet} from '../../components/sheets/FormSheet';
import {renameFormSchema} from '../../domain/queryForm';
import {validateForm} from '../../domain/validation';
import {useQuickEdit} from '../records/useQuickEdit';

interface Props extends SheetProps {
  query: SavedQuery;
}

export function RenameQuerySheet({query, ...sheetProps}: Props): ReactElement {
  const editQuery = useQuickEdit('queries', query);
  const formik = useFormik({
    initialValues: {name: query.name},
    enableReinitialize: true,
    validate: values => validateForm(renameFormSchema, values),
    onSubmit(values, {setSubmitting}) {
      editQuery(renameFormSchema.parse(values), 'Query renamed');
      sheetProps.onDismiss();
      setSubmitting(false);
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      title="Rename query"
      submitLabel="Save"
      isSubmitting={formik.isSubmitting}
      onSubmit={formik.handleSubmit}>
      <FormikProvider value={formik}>
        <FormTextField
          name="name"
          label="Name"
          selectTextOnFocus
          enterKeyHint="done"
          onSubmitEditing={formik.submitForm}
        />
      </FormikProvider>
    </FormSheet>
  );
}
