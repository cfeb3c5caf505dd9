import {ROLE_LABELS, ROLES} from '../../constants/roles';
import {useRemoveClubStaff, useSetClubStaffRole, useTransferClub} from '../../services/api/clubs';
import {useIsOnline} from '../../services/api/useIsOnline';
import {ConfirmRequestSheet} from '../Common/ConfirmRequestSheet';
import {FilterChip} from '../Common/FilterChip';
import {OptionSheet} from '../Common/OptionSheet';
import {useSheet} from '../Common/useSheet';
import {CLUB_ROLE_DESCRIPTIONS} from './clubRoles';

/** The role chip of a staff `member`: changes their role, hands them the club, or removes them. */
export function StaffMenu({club, member, canTransfer}) {
  const {userId, displayName} = member;
  const isOnline = useIsOnline();
  const roleChange = useSetClubStaffRole(club.id, userId);
  const transfer = useTransferClub(club.id, userId);
  const removal = useRemoveClubStaff(club.id, userId);
  const menu = useSheet();
  const confirmSheet = useSheet();
  const otherRole = member.role === ROLES.admin ? ROLES.coach : ROLES.admin;

  const options = [
    {value: 'role', icon: 'badge-account-outline', label: `Change to ${ROLE_LABELS[otherRole]}`},
    canTransfer && {value: 'transfer', icon: 'crown-outline', label: 'Make owner'},
    {
      value: 'remove',
      icon: 'account-minus-outline',
      label: 'Remove from club',
      isDestructive: true,
    },
  ];
  const confirmations = {
    role: {
      title: `Change ${displayName} to ${ROLE_LABELS[otherRole]}?`,
      message: CLUB_ROLE_DESCRIPTIONS[otherRole],
      confirmLabel: 'Change role',
      onConfirm: () => roleChange.mutateAsync(otherRole),
    },
    transfer: {
      title: `Make ${displayName} the owner?`,
      message: 'You stay an admin. Only the owner can delete the club or hand it back.',
      confirmLabel: 'Transfer ownership',
      onConfirm: transfer.mutateAsync,
    },
    remove: {
      title: `Remove ${displayName}?`,
      message:
        'They lose the dashboard and the club’s other teams. They stay on teams that they belong to, until you remove them there.',
      confirmLabel: 'Remove from staff',
      isDestructive: true,
      onConfirm: removal.mutateAsync,
    },
  };

  return (
    <>
      <FilterChip
        hasMenu
        label={ROLE_LABELS[member.role]}
        aria-label={`Role of ${displayName}: ${ROLE_LABELS[member.role]}`}
        disabled={!isOnline}
        onPress={menu.open}
      />
      <OptionSheet
        {...menu.props}
        title={displayName}
        options={options.filter(Boolean)}
        onSelect={action => confirmSheet.openFor(confirmations[action])}
      />
      <ConfirmRequestSheet {...confirmSheet.props} {...confirmSheet.subject} />
    </>
  );
}
