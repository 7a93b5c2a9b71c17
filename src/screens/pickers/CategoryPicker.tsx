import type {ReactElement} from 'react';

import type {Category} from '../../api/types';
import {
  categoryFormSchema,
  getCategoryFormValues,
} from '../../domain/masterDataForms';
import {CATEGORY_KINDS} from '../masterData/categories/categoryKinds';
import {CategoryNameField} from '../masterData/categories/CategoryNameField';
import {CreatableRecordPicker} from './CreatableRecordPicker';
import {useCategoryOptions} from './recordOptions';
import type {CreatablePickerProps} from './RecordPicker';

interface Props extends CreatablePickerProps {
  kind: Category['kind'];
}

export function CategoryPicker({kind, ...props}: Props): ReactElement {
  const options = useCategoryOptions(kind);
  const {fieldLabel, createLabel} = CATEGORY_KINDS[kind];
  return (
    <CreatableRecordPicker
      label={fieldLabel}
      {...props}
      options={options}
      form={{
        title: createLabel,
        resource: 'categories',
        schema: categoryFormSchema,
        getValues: getCategoryFormValues,
        presetValues: {kind},
        nameField: 'name',
        fields: <CategoryNameField />,
      }}
    />
  );
}
