import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';

import type {Asset} from '../../../api/types';
import {createOptions} from '../../../components/controls/Option';
import {FieldRow} from '../../../components/forms/FieldRow';
import {FormSegmentedField} from '../../../components/forms/FormSegmentedField';
import {FormTextField} from '../../../components/forms/FormTextField';
import type {TicketFormValues} from '../../../domain/ticketForms';
import {PRIORITY_LABELS} from '../../../domain/ticketPriority';
import {AssetPicker} from '../../pickers/AssetPicker';
import {AssigneePicker} from '../../pickers/AssigneePicker';
import {CategoryPicker} from '../../pickers/CategoryPicker';
import {SitePicker} from '../../pickers/SitePicker';
import {TitleField} from './TitleField';

const PRIORITY_OPTIONS = createOptions(PRIORITY_LABELS);

export function TicketFields({ticketId}: {ticketId: string}): ReactElement {
  const {values, setFieldValue} = useFormikContext<TicketFormValues>();

  function fillEmptySite(asset: Asset): void {
    if (values.siteId === null) {
      void setFieldValue('siteId', asset.siteId);
    }
  }

  return (
    <>
      <TitleField ticketId={ticketId} />
      <FormTextField
        multiline
        name="description"
        label="Description"
        placeholder="What happened, and who is affected?"
      />
      <FormSegmentedField
        name="priority"
        label="Priority"
        options={PRIORITY_OPTIONS}
      />
      <FieldRow>
        <CategoryPicker
          name="categoryId"
          kind="ticket"
          emptyLabel="None"
          canCreate
        />
        <SitePicker name="siteId" emptyLabel="None" canCreate />
      </FieldRow>
      <FieldRow>
        <AssetPicker name="assetId" onSelect={fillEmptySite} />
        <AssigneePicker name="assigneeId" />
      </FieldRow>
    </>
  );
}
