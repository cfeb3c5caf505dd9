import {hasPermission, PERMISSIONS} from '../../constants/permissions';
import {ROLE_LABELS, ROLES} from '../../constants/roles';
import {useRevokeClubInvitation} from '../../services/api/clubs';
import {useIsOnline} from '../../services/api/useIsOnline';
import {useAuthenticationStore} from '../../stores/authentication';
import {Avatar} from '../Common/Avatar';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {ListCard} from '../Common/ListCard';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {TextLink} from '../Common/TextLink';
import {useSheet} from '../Common/useSheet';
import {InviteStaffSheet} from './InviteStaffSheet';
import {StaffMenu} from './StaffMenu';

function describeTeams(member, clubTeams) {
  if (member.role === ROLES.admin) {
    return 'All teams';
  }
  const names = clubTeams.filter(team => member.teamIds.includes(team.id)).map(team => team.name);
  return [...new Set(names)].join(', ') || 'No team yet';
}

export function StaffSection({club, clubTeams}) {
  const userId = useAuthenticationStore(state => state.userId);
  const isOnline = useIsOnline();
  const inviteSheet = useSheet();
  const canManage = hasPermission(club, PERMISSIONS.manageClub);
  return (
    <Section
      title="Staff"
      actionLabel="Invite"
      isActionDisabled={!isOnline}
      onAction={canManage ? inviteSheet.open : undefined}>
      <ListCard>
        {club.staff.map(member => {
          const isOwner = member.userId === club.ownerId;
          const isEditable = canManage && !isOwner && member.userId !== userId;
          return (
            <ListRow
              key={member.userId}
              leading={<Avatar name={member.displayName} />}
              title={member.displayName}
              subtitle={isOwner ? 'Owner · all teams' : describeTeams(member, clubTeams)}
              value={!isEditable && ROLE_LABELS[member.role]}
              trailing={
                isEditable && (
                  <StaffMenu club={club} member={member} canTransfer={userId === club.ownerId} />
                )
              }
            />
          );
        })}
        {club.invitations.map(invitation => (
          <InvitationRow key={invitation.id} invitation={invitation} />
        ))}
      </ListCard>
      <InviteStaffSheet {...inviteSheet.props} clubId={club.id} />
    </Section>
  );
}

function InvitationRow({invitation: {id, email, role}}) {
  const revocation = useRevokeClubInvitation(id);
  const isOnline = useIsOnline();
  const revokeSheet = useSheet();
  return (
    <>
      <ListRow
        leading={<Avatar name={email} />}
        title={email}
        subtitle={`Invited · ${ROLE_LABELS[role]}`}
        trailing={
          <TextLink
            label="Revoke"
            aria-label={`Revoke the invitation of ${email}`}
            disabled={!isOnline}
            onPress={revokeSheet.open}
          />
        }
      />
      <ConfirmRequestSheet
        {...revokeSheet.props}
        title="Revoke this invitation?"
        message={`The link sent to ${email} stops working.`}
        confirmLabel="Revoke invitation"
        isDestructive
        onConfirm={revocation.mutateAsync}
      />
    </>
  );
}
