import type {ReactElement} from 'react';

import {FieldRow} from '../../../components/forms/FieldRow';
import {FormTextField} from '../../../components/forms/FormTextField';

export function SiteFields(): ReactElement {
  return (
    <>
      <FormTextField
        name="name"
        label="Site name"
        placeholder="Such as North office"
      />
      <FieldRow>
        <FormTextField
          name="code"
          label="Code"
          placeholder="Such as NO-1"
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          name="city"
          label="City"
          placeholder="Optional"
          autoCapitalize="words"
          returnKeyType="done"
        />
      </FieldRow>
    </>
  );
}
