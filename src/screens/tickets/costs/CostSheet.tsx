import {FormikProvider, useFormik} from 'formik';
import {useRef} from 'react';
import type {ReactElement} from 'react';

import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/FormTextField';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {useSnackbar} from '../../../components/states/useSnackbar';
import type {LocalTicket} from '../../../domain/records';
import {createCostFormSchema} from '../../../domain/ticketForms';
import type {CostFormValues} from '../../../domain/ticketForms';
import {validateForm} from '../../../domain/validation';
import {useCurrentWorkspace} from '../../../hooks/useCurrentWorkspace';
import {useTicketActions} from '../../../hooks/useTicketActions';
import {formatAmount} from '../../../utils/money';
import {CurrencyPicker} from '../../pickers/CurrencyPicker';
import {AmountPreview} from './AmountPreview';

const MIN_NUMBER_FIELD_WIDTH = 120;

interface Props extends SheetProps {
  ticket: LocalTicket;
}

/** The form outlives the sheet, so an accidental swipe loses no input. */
export function CostSheet({ticket, ...sheetProps}: Props): ReactElement {
  const workspace = useCurrentWorkspace();
  const {addCost} = useTicketActions(ticket.id);
  const showSnackbar = useSnackbar();
  const schema = createCostFormSchema(ticket.currency);
  const savedValues = useRef<CostFormValues>(undefined);
  const formik = useFormik<CostFormValues>({
    initialValues: {
      description: '',
      quantity: '1',
      unitPrice: '',
      currency: ticket.currency ?? workspace.currency,
    },
    // A new default currency must not replace the one that the user is looking at.
    enableReinitialize: !sheetProps.isOpen,
    validate: values => validateForm(schema, values),
    onSubmit(values, {resetForm}) {
      // Two taps before the next render submit the same object twice.
      if (values === savedValues.current) {
        return;
      }
      savedValues.current = values;
      addCost(schema.parse(values));
      sheetProps.onDismiss();
      showSnackbar('Cost added');
      resetForm();
    },
  });

  return (
    <FormSheet
      {...sheetProps}
      title="Add cost"
      submitLabel="Save cost"
      isSubmitting={formik.isSubmitting}
      onSubmit={formik.handleSubmit}>
      <FormikProvider value={formik}>
        <FormTextField
          name="description"
          label="Description"
          placeholder="Part, labour or service"
        />
        <FieldRow minFieldWidth={MIN_NUMBER_FIELD_WIDTH}>
          <FormTextField
            name="quantity"
            label="Quantity"
            inputMode="decimal"
            selectTextOnFocus
          />
          <FormTextField
            name="unitPrice"
            label="Unit price"
            inputMode="decimal"
            enterKeyHint="done"
            placeholder={formatAmount('0')}
          />
        </FieldRow>
        <FieldRow minFieldWidth={MIN_NUMBER_FIELD_WIDTH}>
          <CurrencyPicker name="currency" />
          <AmountPreview values={formik.values} />
        </FieldRow>
      </FormikProvider>
    </FormSheet>
  );
}
