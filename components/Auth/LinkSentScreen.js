import {useMutation} from '@tanstack/react-query';

import {sendMagicLink} from '../../services/api/account';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {NavigationBar} from '../Common/NavigationBar';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';
import {Text} from '../Common/Text';
import {showToast} from '../Common/Toast';

export function LinkSentScreen({navigation, route}) {
  const {email} = route.params;
  const resend = useMutation({
    mutationFn: () => sendMagicLink(email),
    onSuccess: () => showToast('New link sent'),
  });
  const message = (
    <>
      We sent a sign-in link to{'\n'}
      <Text variant="bodyStrong">{email}</Text>
      {'\n'}Open it on this phone within 30 minutes.
    </>
  );
  return (
    <Screen header={<NavigationBar />}>
      <StateView icon="email-outline" title="Check your email" message={message}>
        <FieldError message={resend.error?.message} />
        <Button
          label="Send it again"
          variant="outline"
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button label="Use a password instead" variant="text" onPress={() => navigation.goBack()} />
      </StateView>
    </Screen>
  );
}
