import type {ReactElement} from 'react';

import type {Category} from '../../../api/types';
import {FormTextField} from '../../../components/forms/FormTextField';
import {useFormField} from '../../../components/forms/useFormField';
import {CATEGORY_KINDS} from './categoryKinds';

export function CategoryNameField(): ReactElement {
  const {value: kind} = useFormField<Category['kind']>('kind');
  const {fieldLabel, placeholder} = CATEGORY_KINDS[kind];
  return (
    <FormTextField
      name="name"
      label={`${fieldLabel} name`}
      placeholder={placeholder}
      returnKeyType="done"
    />
  );
}
