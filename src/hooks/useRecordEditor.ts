import type {FormikContextType} from 'formik';
import {useEffect, useRef, useState} from 'react';
import type {z} from 'zod';

import {hasFields} from '../domain/records';
import type {
  EditableResource,
  FieldValues,
  RecordFields,
} from '../domain/records';
import {validateForm} from '../domain/validation';
import type {FieldMessages} from '../domain/validation';
import type {EditSession} from '../sync/editing/editSession';
import type {Rejection} from '../sync/outbox/Mutation';
import {findMutation} from '../sync/outbox/outboxStore';
import {waitForAnswer} from '../sync/outbox/waitForAnswer';
import {useDraftForm} from './useDraftForm';
import type {DraftFormSource} from './useDraftForm';
import {useFormRejection} from './useFormRejection';
import {useRecord} from './useRecords';
import {useWorkspaceRuntime} from './useRuntime';
import {useSyncStatus} from './useSyncStatus';

interface RecordEditorOptions<
  R extends EditableResource,
  Values,
> extends DraftFormSource<R, Values> {
  /** Converts the form values, whose names are those of the API, to the record's fields. */
  schema: z.ZodType<RecordFields<NoInfer<R>>, NoInfer<Values>>;
  /** A check that needs other records, such as a unique inventory number. */
  validate?: (values: Values, recordId: string) => FieldMessages;
  /** Called once, unless the user has left. It must leave the editor. */
  onSaved: (recordId: string) => void;
}

/** What `EditorNotices` shows and offers, for any resource. */
export interface EditorStatus {
  /** Known before a new record is saved, so that uploads can refer to it. */
  recordId: string;
  isNew: boolean;
  isDeleted: boolean;
  hasRestoredDraft: boolean;
  rejection: Rejection | null;
  discardDraft: () => void;
  /** Leaves the editor after a rejection was remedied, unless the form has unsaved input. */
  finishEditing: () => void;
}

export interface RecordEditor<Values> extends EditorStatus {
  formik: FormikContextType<Values>;
  isSaving: boolean;
  save: () => void;
  /** Saves and starts another new record. Resolves false if the form has to stay. */
  saveAndAddAnother: (presetValues: Partial<Values>) => Promise<boolean>;
}

/** The form of any record: validation, draft, version check, and a Save that works offline. */
export function useRecordEditor<
  R extends EditableResource,
  Values extends FieldValues,
>({
  schema,
  validate,
  onSaved,
  ...source
}: RecordEditorOptions<R, Values>): RecordEditor<Values> {
  const runtime = useWorkspaceRuntime();
  const [isSaving, setIsSaving] = useState(false);
  // A ref as well, because repeated taps can arrive before the next render.
  const isLocked = useRef(false);
  const isMounted = useRef(false);
  const {formik, session, restartSession} = useDraftForm(source, {
    validate: (values, recordId) => ({
      ...validate?.(values, recordId),
      ...validateForm(schema, values),
    }),
    onSubmit: saveValues,
  });
  const rejection = useFormRejection(session.recordId, formik);
  const record = useRecord(source.resource, session.recordId);
  const {hasLoaded} = useSyncStatus();

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function setLocked(isNowLocked: boolean): void {
    isLocked.current = isNowLocked;
    setIsSaving(isNowLocked);
  }

  /** Resolves the record's ID, or undefined if the form has to stay. */
  async function saveValues(
    values: Values,
    savedSession: EditSession,
  ): Promise<string | undefined> {
    if (isLocked.current) {
      return undefined;
    }
    const {recordId, mutationId} = savedSession.saveFields(
      schema.parse(values),
    );
    setLocked(true);
    restartSession({recordId});

    await waitForAnswer(runtime, mutationId);
    if (findMutation(runtime.outbox, mutationId)?.rejection) {
      setLocked(false);
      return undefined;
    }
    return isMounted.current ? recordId : undefined;
  }

  async function saveAndLeave(): Promise<void> {
    const savedId: string | undefined = await formik.submitForm();
    if (savedId) {
      onSaved(savedId);
    }
  }

  async function saveAndAddAnother(
    presetValues: Partial<Values>,
  ): Promise<boolean> {
    const isSaved = Boolean(await formik.submitForm());
    if (isSaved) {
      restartSession({presetValues});
      setLocked(false);
    }
    return isSaved;
  }

  return {
    formik,
    recordId: session.recordId,
    isNew: source.recordId === undefined,
    isDeleted: hasLoaded && !session.isNew && !record,
    hasRestoredDraft: hasFields(session.restoredValues),
    rejection,
    isSaving,
    save: () => void saveAndLeave(),
    saveAndAddAnother,
    discardDraft() {
      session.discardDraft();
      restartSession(source);
    },
    finishEditing() {
      if (!formik.dirty && !hasFields(session.restoredValues)) {
        onSaved(session.recordId);
      }
    },
  };
}
