import type {ReactElement} from 'react';

import {getSiteFormValues, siteFormSchema} from '../../domain/masterDataForms';
import {SiteFields} from '../masterData/sites/SiteFields';
import {CreatableRecordPicker} from './CreatableRecordPicker';
import {useSiteOptions} from './recordOptions';
import type {CreatablePickerProps} from './RecordPicker';

export function SitePicker({
  label = 'Site',
  ...props
}: CreatablePickerProps): ReactElement {
  const options = useSiteOptions();
  return (
    <CreatableRecordPicker
      {...props}
      label={label}
      options={options}
      form={{
        title: 'New site',
        resource: 'sites',
        schema: siteFormSchema,
        getValues: getSiteFormValues,
        nameField: 'name',
        fields: <SiteFields />,
      }}
    />
  );
}
