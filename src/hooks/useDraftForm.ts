import {useNavigation} from '@react-navigation/native';
import {useFormik} from 'formik';
import {useEffect, useEffectEvent, useLayoutEffect, useState} from 'react';

import {getChangedFields, hasFields} from '../domain/records';
import type {
  EditableResource,
  FieldValues,
  FullRecord,
} from '../domain/records';
import type {FieldMessages} from '../domain/validation';
import {openEditSession} from '../sync/editing/editSession';
import type {EditSession} from '../sync/editing/editSession';
import {useWorkspaceRuntime} from './useRuntime';

interface FormTarget<Values> {
  /** Absent for a new record. */
  recordId?: string;
  /** Values that the form starts with, such as a route parameter. Alone they make no draft. */
  presetValues?: Partial<Values>;
}

export interface DraftFormSource<
  R extends EditableResource,
  Values,
> extends FormTarget<Values> {
  resource: R;
  /** Returns the form values of `record`, or the blank form for undefined. */
  getValues: (record: FullRecord<R> | undefined) => Values;
}

interface DraftFormHandlers<Values> {
  validate: (values: Values, recordId: string) => FieldMessages;
  onSubmit: (values: Values, session: EditSession) => Promise<unknown>;
}

interface DraftForm<Values extends FieldValues> {
  formik: ReturnType<typeof useFormik<Values>>;
  session: EditSession;
  /** Replaces an ended session, and shows the values of the new one. */
  restartSession: (target: FormTarget<Values>) => void;
}

interface OpenForm<Values> {
  session: EditSession;
  recordValues: Values;
  untouchedValues: Values;
  initialValues: Values;
}

/** A Formik form that starts from its stored draft, and stores each change in it. */
export function useDraftForm<
  R extends EditableResource,
  Values extends FieldValues,
>(
  source: DraftFormSource<R, Values>,
  {validate, onSubmit}: DraftFormHandlers<Values>,
): DraftForm<Values> {
  const runtime = useWorkspaceRuntime();
  const navigation = useNavigation();

  function openForm({
    recordId,
    presetValues,
  }: FormTarget<Values>): OpenForm<Values> {
    const session = openEditSession(runtime, source.resource, recordId);
    const recordValues = source.getValues(session.record);
    return {
      session,
      recordValues,
      untouchedValues: {...recordValues, ...presetValues},
      initialValues: {
        ...recordValues,
        ...session.restoredValues,
        ...presetValues,
      },
    };
  }

  const [form, setForm] = useState(() => openForm(source));
  const formik = useFormik({
    initialValues: form.initialValues,
    validate: values => validate(values, form.session.recordId),
    onSubmit: values => onSubmit(values, form.session),
  });

  useLayoutEffect(() => {
    const {session, recordValues, untouchedValues, initialValues} = form;
    // Opening a form with `presetValues` must not alter the restored draft.
    if (!hasFields(getChangedFields(initialValues, formik.values))) {
      session.storeValues(session.restoredValues);
      return;
    }
    const isTouched = hasFields(
      getChangedFields(untouchedValues, formik.values),
    );
    session.storeValues(
      isTouched ? getChangedFields(recordValues, formik.values) : {},
    );
  }, [form, formik.values]);

  function restartSession(target: FormTarget<Values>): void {
    const nextForm = openForm(target);
    setForm(nextForm);
    formik.resetForm({values: nextForm.initialValues});
  }

  // A second editor of the same draft can be opened on top of this one.
  const reloadIfSuperseded = useEffectEvent(() => {
    const {isSuperseded, isNew, recordId} = form.session;
    if (isSuperseded()) {
      restartSession(isNew ? source : {recordId});
    }
  });

  useEffect(
    () => navigation.addListener('focus', () => reloadIfSuperseded()),
    [navigation],
  );

  return {formik, session: form.session, restartSession};
}
