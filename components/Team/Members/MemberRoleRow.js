import {hasPermission, PERMISSIONS} from '../../../constants/permissions';
import {ROLE_LABELS, ROLES} from '../../../constants/roles';
import {useUpdateMember} from '../../../services/api/members';
import {ConfirmRequestSheet} from '../../Common/ConfirmRequestSheet';
import {ListRow} from '../../Common/ListRow';
import {OptionSheet} from '../../Common/OptionSheet';
import {useSheet} from '../../Common/useSheet';

const ROLE_DESCRIPTIONS = {
  [ROLES.admin]: 'Does everything a coach does, and manages admins.',
  [ROLES.coach]: 'Edits the roster and matches, and manages members.',
  [ROLES.player]: 'Sees matches, stats and team analytics.',
  [ROLES.parent]: 'Sees matches and follows athletes.',
};

export function MemberRoleRow({team, member, disabled}) {
  const update = useUpdateMember(member.teamId, member.userId);
  const roleSheet = useSheet();
  const confirmSheet = useSheet();
  const newRole = confirmSheet.subject;
  const options = Object.entries(ROLE_DESCRIPTIONS)
    .filter(([role]) => role !== ROLES.admin || hasPermission(team, PERMISSIONS.manageAdmins))
    .map(([role, description]) => ({value: role, label: ROLE_LABELS[role], description}));

  return (
    <>
      <ListRow
        icon="badge-account-outline"
        title="Role"
        value={ROLE_LABELS[member.role]}
        disabled={disabled}
        onPress={roleSheet.open}
      />
      <OptionSheet
        {...roleSheet.props}
        title="Role"
        options={options}
        value={member.role}
        onSelect={role => role !== member.role && confirmSheet.openFor(role)}
      />
      <ConfirmRequestSheet
        {...confirmSheet.props}
        title={`Change ${member.displayName} to ${ROLE_LABELS[newRole]}?`}
        message={ROLE_DESCRIPTIONS[newRole]}
        confirmLabel="Change role"
        onConfirm={() => update.mutateAsync({role: newRole})}
      />
    </>
  );
}
