import {useCurrentUser} from '../../services/api/account';
import {useJoinClub} from '../../services/api/clubs';
import {Button} from '../Common/Button';
import {FieldError} from '../Common/FieldError';
import {NavigationBar} from '../Common/NavigationBar';
import {Screen} from '../Common/Screen';
import {StateView} from '../Common/StateView';

/** The target of a mailed staff invitation. */
export function ClubInvitationScreen({navigation, route}) {
  const {data: user} = useCurrentUser();
  const joining = useJoinClub();

  function joinClub() {
    joining.mutate(route.params.token, {
      onSuccess: club => navigation.replace('Club', {clubId: club.id}),
    });
  }

  return (
    <Screen header={<NavigationBar backIcon="close" />}>
      {joining.error?.code === 'invitation_expired' ? (
        <StateView
          icon="link-variant-off"
          tone="warning"
          title="This invitation has expired"
          message="It works once, for 14 days. Ask the club’s admin for a new one.">
          <Button label="Go to Home" onPress={() => navigation.popToTop()} />
        </StateView>
      ) : (
        <StateView
          icon="shield-star-outline"
          title="Join the club’s staff"
          message={`You are accepting as ${user?.email ?? 'the account on this phone'}. Your own teams stay private until you add them.`}>
          <FieldError message={joining.error?.message} />
          <Button label="Accept invitation" isLoading={joining.isPending} onPress={joinClub} />
          <Button label="Not now" variant="text" onPress={() => navigation.goBack()} />
        </StateView>
      )}
    </Screen>
  );
}
