import {FormikProvider} from 'formik';
import type {FormikValues} from 'formik';
import type {ReactElement, ReactNode} from 'react';

import type {SheetProps} from '../../components/sheets/BottomSheet';
import {FormSheet} from '../../components/sheets/FormSheet';
import {Notice} from '../../components/states/Notice';
import {useRequestForm} from '../../hooks/useRequestForm';
import type {RequestFormOptions} from '../../hooks/useRequestForm';

interface Props<Values, Body>
  extends SheetProps, RequestFormOptions<Values, Body> {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** Renders the fields. `submitForm` is for the keyboard's return key. */
  children: (submitForm: () => void) => ReactNode;
}

/** A sheet whose form is sent to the server at once. */
export function RequestFormSheet<Values extends FormikValues, Body>({
  schema,
  initialValues,
  sendRequest,
  onClosed,
  children,
  ...sheetProps
}: Props<Values, Body>): ReactElement {
  const {formik, failureMessage} = useRequestForm({
    schema,
    initialValues,
    sendRequest,
  });

  function handleClosed(): void {
    formik.resetForm();
    onClosed?.();
  }

  return (
    <FormSheet
      {...sheetProps}
      isSubmitting={formik.isSubmitting}
      onSubmit={formik.submitForm}
      onClosed={handleClosed}>
      <FormikProvider value={formik}>
        {children(formik.submitForm)}
      </FormikProvider>
      {failureMessage !== null && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={failureMessage}
        />
      )}
    </FormSheet>
  );
}
