import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';

import {verifyMagicLink} from '../../services/api/account';
import {useAuthenticationStore} from '../../stores/authentication';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {NavigationBar} from '../Common/NavigationBar';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';

const getUserId = () => useAuthenticationStore.getState().userId;

/** The target of a mailed sign-in link. It asks first when it could replace the current account. */
export function SignInLinkScreen({navigation, route}) {
  const {token} = route.params;
  const [initialUserId] = useState(getUserId);
  const {
    mutate: verifyLink,
    isPending,
    error,
  } = useMutation({
    mutationFn: verifyMagicLink,
    onSuccess: () => {
      // A different user resets the whole stack. The same user came to replace a forgotten password.
      if (getUserId() === initialUserId) {
        navigation.popTo('Account');
      }
    },
  });

  useEffect(() => {
    if (!initialUserId) {
      verifyLink(token);
    }
  }, [initialUserId, token, verifyLink]);

  return (
    <Screen header={<NavigationBar backIcon="close" />}>
      {error?.code === 'link_expired' ? (
        <StateView
          icon="link-variant-off"
          tone="warning"
          title="This link has expired"
          message="A sign-in link works once, for 30 minutes. Ask for a new one.">
          <Button
            label={initialUserId ? 'Go to Home' : 'Back to sign in'}
            onPress={() => navigation.popToTop()}
          />
        </StateView>
      ) : (
        <StateView
          icon="email-check-outline"
          title={initialUserId ? 'Sign in with this link?' : 'Signing you in'}
          message={
            initialUserId &&
            'If the link was sent to another address, this phone switches to that account.'
          }>
          <FieldError message={error?.message} />
          <Button
            label={error ? 'Retry' : 'Continue'}
            isLoading={isPending}
            onPress={() => verifyLink(token)}
          />
        </StateView>
      )}
    </Screen>
  );
}
