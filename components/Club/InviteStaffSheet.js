import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';

import {ROLES, STAFF_ROLES} from '../../constants/roles';
import {useInviteClubStaff} from '../../services/api/clubs';
import {EmailField} from '../Common/EmailField';
import {Field} from '../Common/Field';
import {FormSheet} from '../Common/FormSheet';
import {emailSchema} from '../Common/schemas';
import {SegmentedControl} from '../Common/SegmentedControl';
import {CLUB_ROLE_DESCRIPTIONS, CLUB_ROLE_OPTIONS} from './clubRoles';

const invitationSchema = z.object({email: emailSchema, role: z.enum(STAFF_ROLES)});

export function InviteStaffSheet({clubId, ...sheetProps}) {
  const invitation = useInviteClubStaff(clubId);
  const form = useForm({
    resolver: zodResolver(invitationSchema),
    defaultValues: {email: '', role: ROLES.coach},
  });
  const {field: role} = useController({control: form.control, name: 'role'});
  return (
    <FormSheet
      {...sheetProps}
      title="Invite staff"
      form={form}
      submitLabel="Send invitation"
      onSubmit={invitation.mutateAsync}>
      {() => (
        <>
          <EmailField control={form.control} autoFocus autoComplete="off" />
          <Field label="Role" hint={CLUB_ROLE_DESCRIPTIONS[role.value]}>
            <SegmentedControl
              label="Role"
              options={CLUB_ROLE_OPTIONS}
              value={role.value}
              onChange={role.onChange}
            />
          </Field>
        </>
      )}
    </FormSheet>
  );
}
