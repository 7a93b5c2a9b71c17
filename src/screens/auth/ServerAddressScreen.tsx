import {FormikProvider} from 'formik';
import type {ReactElement} from 'react';

import {ActionButton} from '../../components/controls/ActionButton';
import {ButtonRow} from '../../components/controls/ButtonRow';
import {FormTextField} from '../../components/forms/FormTextField';
import {useServerAddressForm, useServerUrl} from '../../hooks/useServerAddress';
import {useSignInNavigation} from '../../navigation/sessionRoutes';
import {BrandScaffold} from './BrandScaffold';

export function ServerAddressScreen(): ReactElement {
  const navigation = useSignInNavigation();
  const hasServer = useServerUrl() !== null;
  const form = useServerAddressForm(() => hasServer && navigation.goBack());
  return (
    <BrandScaffold title="Connect to your server">
      <FormikProvider value={form}>
        <FormTextField
          name="address"
          label="Server address"
          placeholder="desk.example.com"
          hint="You’ll find it in your invitation email."
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      <ButtonRow>
        {hasServer && (
          <ActionButton
            variant="neutral"
            label="Cancel"
            onPress={navigation.goBack}
          />
        )}
        <ActionButton
          label="Continue"
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      </ButtonRow>
    </BrandScaffold>
  );
}
