import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';

import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/FormTextField';
import type {SheetProps} from '../../../components/sheets/BottomSheet';
import {FormSheet} from '../../../components/sheets/FormSheet';
import {useSnackbar} from '../../../components/states/useSnackbar';
import type {LocalTicket} from '../../../domain/records';
import {useCostForm} from '../../../hooks/useCostForm';
import {formatAmount} from '../../../utils/money';
import {CurrencyPicker} from '../../pickers/CurrencyPicker';
import {AmountPreview} from './AmountPreview';

const MIN_NUMBER_FIELD_WIDTH = 120;

interface Props extends SheetProps {
  ticket: LocalTicket;
}

export function CostSheet({ticket, ...sheetProps}: Props): ReactElement {
  const showSnackbar = useSnackbar();
  const formik = useCostForm({
    ticket,
    isOpen: sheetProps.isOpen,
    onSaved() {
      sheetProps.onDismiss();
      showSnackbar('Cost added');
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
