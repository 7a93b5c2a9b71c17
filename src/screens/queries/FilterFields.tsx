import {useFormikContext} from 'formik';
import type {ReactElement} from 'react';

import {DateRangeField} from '../../components/forms/DateRangeField';
import {FieldRow} from '../../components/forms/FieldRow';
import {FormTextField} from '../../components/forms/FormTextField';
import {SelectField} from '../../components/forms/SelectField';
import {useFormField} from '../../components/forms/useFormField';
import type {QueryFormValues} from '../../domain/queryForm';
import {AssetPicker} from '../pickers/AssetPicker';
import {CategoryPicker} from '../pickers/CategoryPicker';
import {useMemberOptions, useSiteOptions} from '../pickers/recordOptions';
import {DELETED_RECORD_LABEL} from '../pickers/RecordPicker';
import {createAssigneeChoice} from '../tickets/assigneeChoice';
import {PrioritiesField} from './PrioritiesField';
import {StatusesField} from './StatusesField';

/** Unlike an editor's pickers, these offer inactive sites and former members, which old tickets have. */
export function FilterFields(): ReactElement {
  const {values, setValues} = useFormikContext<QueryFormValues>();
  const siteField = useFormField<string | null>('siteId');
  const assigneeError = useFormField('assigneeId').error;
  const dateError = useFormField('to').error;
  const siteOptions = useSiteOptions();
  const memberOptions = useMemberOptions();

  function updateValues(patch: Partial<QueryFormValues>): void {
    void setValues({...values, ...patch});
  }

  return (
    <>
      <FormTextField
        name="text"
        label="Title or number contains"
        placeholder="Any text"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <StatusesField />
      <FieldRow>
        <CategoryPicker name="categoryId" kind="ticket" emptyLabel="Any" />
        <SelectField
          {...siteField}
          label="Site"
          emptyLabel="Any"
          options={siteOptions}
          unlistedValueLabel={DELETED_RECORD_LABEL}
        />
      </FieldRow>
      <FieldRow>
        <PrioritiesField />
        <SelectField
          {...createAssigneeChoice(values, memberOptions, updateValues)}
          label="Assignee"
          error={assigneeError}
        />
      </FieldRow>
      <AssetPicker name="assetId" emptyLabel="Any asset" />
      <DateRangeField
        label="Created"
        value={values}
        onChange={updateValues}
        error={dateError}
      />
    </>
  );
}
