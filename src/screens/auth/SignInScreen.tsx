import type {ReactElement} from 'react';

import {IconCircle} from '../../components/content/IconCircle';
import {ListRow} from '../../components/content/ListRow';
import {ActionButton} from '../../components/controls/ActionButton';
import {TextLink} from '../../components/controls/TextLink';
import {Notice} from '../../components/states/Notice';
import {formatServerUrl} from '../../domain/serverAddress';
import {useSignIn} from '../../hooks/useSignIn';
import {useSignInNavigation} from '../../navigation/sessionRoutes';
import {BrandScaffold} from './BrandScaffold';

export function SignInScreen({serverUrl}: {serverUrl: string}): ReactElement {
  const navigation = useSignInNavigation();
  const {signIn, isSigningIn, failureMessage, hasSessionExpired} =
    useSignIn(serverUrl);
  const hasFailed = failureMessage !== null;
  return (
    <BrandScaffold title="Sign in">
      <ListRow
        leading={<IconCircle icon="server-outline" tone="neutral" />}
        title={formatServerUrl(serverUrl)}
        subtitle="Server"
        action={
          <TextLink
            label="Change"
            accessibleLabel="Change server"
            onPress={() => navigation.navigate('ServerAddress')}
          />
        }
      />
      {hasFailed && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          title="Sign-in failed."
          message={failureMessage}
        />
      )}
      {hasSessionExpired && !hasFailed && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title="Your session has ended."
          message="Sign in again to continue. Your drafts and unsent changes are kept."
        />
      )}
      <ActionButton
        icon={hasFailed ? 'refresh' : 'login'}
        label={hasFailed ? 'Retry' : 'Sign in'}
        isLoading={isSigningIn}
        onPress={signIn}
      />
    </BrandScaffold>
  );
}
