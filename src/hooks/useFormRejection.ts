import {setNestedObjectValues} from 'formik';
import type {FormikContextType, FormikErrors} from 'formik';
import {useEffect} from 'react';

import {describeFieldErrors} from '../domain/validation';
import type {FieldMessages} from '../domain/validation';
import type {Rejection} from '../sync/outbox/Mutation';
import {describeErrorCode} from '../utils/errorText';
import {useRecordMutations} from './useRecordMutations';

function getFieldMessages({code, fieldErrors}: Rejection): FieldMessages {
  return code === 'inventory_used'
    ? {inventoryNo: describeErrorCode(code)}
    : describeFieldErrors(fieldErrors ?? {});
}

/** Returns the rejection of a record's create or edit, and shows its messages beside the form's fields. */
export function useFormRejection<Values>(
  recordId: string,
  {setErrors, setTouched}: FormikContextType<Values>,
): Rejection | null {
  const [mutation] = useRecordMutations(recordId);
  const rejection =
    mutation?.kind === 'create' || mutation?.kind === 'edit'
      ? mutation.rejection
      : null;

  useEffect(() => {
    if (rejection) {
      const messages = getFieldMessages(rejection);
      setErrors(messages as FormikErrors<Values>);
      void setTouched(setNestedObjectValues(messages, true), false);
    }
  }, [rejection, setErrors, setTouched]);

  return rejection;
}
