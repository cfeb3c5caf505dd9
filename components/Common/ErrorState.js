import {useNavigation} from '@react-navigation/native';

import {Button} from './Button';
import {StateView} from './StateView';

const REFUSALS = {
  403: {
    icon: 'lock-outline',
    title: 'Not allowed',
    message:
      'Your account has no access to this. Ask the team’s coach for an invite code or a different role.',
  },
  // The server does not reveal whether another team's resource exists.
  404: {
    icon: 'magnify-close',
    title: 'Not found',
    message:
      'This was deleted, or it belongs to a team you have not joined. Its coach has the invite code.',
  },
};

const CONNECTION_FAILURES = {
  timeout: {
    icon: 'timer-alert-outline',
    message: 'The server took too long to answer. Check your connection and try again.',
  },
  network: {
    icon: 'cloud-off-outline',
    message: 'Rallyline can’t reach the server. Check your connection and try again.',
  },
};

/** Explains the ApiError that kept `subject` ("This match") from loading. */
export function ErrorState({error, subject, isCompact, onRetry}) {
  const refusal = REFUSALS[error.status];
  if (refusal) {
    return (
      <StateView {...refusal} isCompact={isCompact}>
        {!isCompact && <AccessActions />}
      </StateView>
    );
  }
  const {icon = 'alert-outline', message = error.message} = CONNECTION_FAILURES[error.code] ?? {};
  return (
    <StateView
      icon={icon}
      tone="danger"
      title={`${subject} didn’t load`}
      message={message}
      isCompact={isCompact}>
      <Button label="Retry" icon="refresh" onPress={onRetry} />
    </StateView>
  );
}

function AccessActions() {
  const navigation = useNavigation();
  return (
    <>
      <Button
        label="Join with a code"
        icon="key-outline"
        onPress={() => navigation.navigate('TeamSetup', {mode: 'join'})}
      />
      <Button
        label="Go to Home"
        variant="text"
        onPress={() => navigation.navigate('Tabs', {screen: 'Home'}, {pop: true})}
      />
    </>
  );
}
