import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import {PERMISSIONS} from '../../../constants/permissions';
import {colors, radii, scaleSize, spacing} from '../../../constants/theme';
import {useTeam} from '../../../services/api/teams';
import {useServices} from '../../../services/ServicesContext';
import {ListCard} from '../../Common/ListCard';
import {ListRow} from '../../Common/ListRow';
import {NavigationBar} from '../../Common/NavigationBar';
import {PermissionGate} from '../../Common/PermissionGate';
import {QueryView} from '../../Common/QueryView';
import {Screen} from '../../Common/Screen';
import {ScrollContent} from '../../Common/ScrollContent';
import {Text} from '../../Common/Text';
import {useSheet} from '../../Common/useSheet';
import {formatInviteCode} from '../inviteCode';
import {EmailInviteSheet} from './EmailInviteSheet';
import {InviteCodeCard} from './InviteCodeCard';

export function InviteScreen({route}) {
  const teamQuery = useTeam(route.params.teamId);
  return (
    <Screen header={<NavigationBar title="Invite people" subtitle={teamQuery.data?.name} />}>
      <QueryView query={teamQuery} subject="This team">
        {team => (
          <PermissionGate team={team} permission={PERMISSIONS.inviteMembers}>
            <InviteOptions team={team} />
          </PermissionGate>
        )}
      </QueryView>
    </Screen>
  );
}

function InviteOptions({team}) {
  const {linkSharing} = useServices();
  const emailSheet = useSheet();
  const invitation = `Join ${team.name} on Rallyline: ${team.inviteUrl}\nOr enter the code ${formatInviteCode(team.inviteCode)} in the app.`;
  return (
    <ScrollContent>
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.qrCode}>
        <QRCode value={team.inviteUrl} size={scaleSize(150)} color={colors.background} />
      </View>
      <Text color={colors.textSecondary} align="center">
        Players and families scan this with their camera. To add a coach, have them join, then
        change their role in Members.
      </Text>
      <InviteCodeCard team={team} />
      <ListCard>
        <ListRow
          icon="export-variant"
          title="Share invite link"
          onPress={() => linkSharing.shareText(invitation)}
        />
        <ListRow icon="email-outline" title="Invite by email" onPress={emailSheet.open} />
        <ListRow
          icon="access-point"
          title="Share team link"
          subtitle="Opens the live stream for members"
          onPress={() => linkSharing.shareText(`Watch ${team.name} on Rallyline: ${team.url}`)}
        />
      </ListCard>
      <EmailInviteSheet {...emailSheet.props} teamId={team.id} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.textPrimary,
  },
});
