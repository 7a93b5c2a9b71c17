import {useFormik} from 'formik';
import type {FormikContextType, FormikErrors, FormikValues} from 'formik';
import {useState} from 'react';
import type {z} from 'zod';

import {hasErrorCode} from '../api/errors';
import {describeFieldErrors, validateForm} from '../domain/validation';
import {describeError} from '../utils/errorText';

export interface RequestFormOptions<Values, Body> {
  schema: z.ZodType<Body, Values>;
  initialValues: NoInfer<Values>;
  sendRequest: (body: Body) => Promise<void>;
}

interface RequestForm<Values> {
  formik: FormikContextType<Values>;
  /** The reason for a failure that belongs to no field. */
  failureMessage: string | null;
}

/** A form that calls the API directly and therefore needs a connection. Its values stay after a failure. */
export function useRequestForm<Values extends FormikValues, Body>({
  schema,
  initialValues,
  sendRequest,
}: RequestFormOptions<Values, Body>): RequestForm<Values> {
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const formik = useFormik<Values>({
    initialValues,
    enableReinitialize: true,
    onReset: () => setFailureMessage(null),
    validate: values => validateForm(schema, values),
    onSubmit: async (values, {setErrors}) => {
      setFailureMessage(null);
      try {
        await sendRequest(schema.parse(values));
      } catch (error) {
        if (
          hasErrorCode(error, 'validation_failed') &&
          error.body.fieldErrors
        ) {
          setErrors(
            describeFieldErrors(error.body.fieldErrors) as FormikErrors<Values>,
          );
        } else {
          setFailureMessage(describeError(error));
        }
      }
    },
  });
  return {formik, failureMessage};
}
