import {useFormik} from 'formik';
import type {FormikContextType} from 'formik';
import {useEffectEvent, useLayoutEffect} from 'react';
import {useStore} from 'zustand';

import {getChangedFields, hasFields} from '../domain/records';
import type {LocalTicket} from '../domain/records';
import {createCostFormSchema} from '../domain/ticketForms';
import type {CostFormValues} from '../domain/ticketForms';
import {validateForm} from '../domain/validation';
import {findDraft, getDraftKey} from '../stores/draftStore';
import {useCurrentWorkspace} from './useCurrentWorkspace';
import {useWorkspaceRuntime} from './useRuntime';
import {useTicketActions} from './useTicketActions';

interface CostFormOptions {
  ticket: LocalTicket;
  /** An open form writes the draft. A closed one follows it, because another screen can discard it. */
  isOpen: boolean;
  onSaved: () => void;
}

/** The form of a new cost line, with a draft per ticket. */
export function useCostForm({
  ticket,
  isOpen,
  onSaved,
}: CostFormOptions): FormikContextType<CostFormValues> {
  const {drafts, writes} = useWorkspaceRuntime();
  const workspace = useCurrentWorkspace();
  const {addCost} = useTicketActions(ticket.id);
  const draft = useStore(drafts, () =>
    findDraft(drafts, getDraftKey('cost', ticket.id)),
  );
  const schema = createCostFormSchema(ticket.currency);
  const blankValues: CostFormValues = {
    description: '',
    quantity: '1',
    unitPrice: '',
    currency: ticket.currency ?? workspace.currency,
  };
  const formik = useFormik({
    initialValues: {...blankValues, ...draft?.values},
    enableReinitialize: !isOpen,
    validate: values => validateForm(schema, values),
    onSubmit(values, {resetForm}) {
      addCost(schema.parse(values));
      resetForm({values: blankValues});
      onSaved();
    },
  });

  // All values are stored, so that a new default currency cannot change the meaning of a typed price.
  const storeValues = useEffectEvent((values: CostFormValues) => {
    if (isOpen) {
      const isTouched = hasFields(getChangedFields(blankValues, values));
      writes.storeCostDraft(ticket.id, isTouched ? values : {});
    }
  });

  useLayoutEffect(() => storeValues(formik.values), [formik.values]);

  return formik;
}
