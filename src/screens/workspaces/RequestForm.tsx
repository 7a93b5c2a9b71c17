import {FormikProvider} from 'formik';
import type {FormikValues} from 'formik';
import type {ReactElement, ReactNode} from 'react';

import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {Notice} from '../../components/states/Notice';
import {useRequestForm} from '../../hooks/useRequestForm';
import type {RequestFormOptions} from '../../hooks/useRequestForm';

interface Props<Values, Body> extends RequestFormOptions<Values, Body> {
  submitLabel: string;
  onCancel: () => void;
  /** Renders the fields. `submitForm` is for the keyboard's return key. */
  children: (submitForm: () => void) => ReactNode;
}

/** The content of a sheet whose form is sent to the server at once. */
export function RequestForm<Values extends FormikValues, Body>({
  submitLabel,
  onCancel,
  children,
  ...options
}: Props<Values, Body>): ReactElement {
  const {formik, failureMessage} = useRequestForm(options);
  return (
    <FormikProvider value={formik}>
      {children(formik.submitForm)}
      {failureMessage !== null && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={failureMessage}
        />
      )}
      <ButtonRow>
        <ActionButton variant="neutral" label="Cancel" onPress={onCancel} />
        <ActionButton
          label={submitLabel}
          isLoading={formik.isSubmitting}
          onPress={formik.submitForm}
        />
      </ButtonRow>
    </FormikProvider>
  );
}
