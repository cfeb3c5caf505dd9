import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {z} from 'zod';

import {spacing} from '../../../constants/theme';
import {useInviteToTeam} from '../../../services/api/teams';
import {EmailField} from '../../Common/EmailField';
import {formatCount} from '../../Common/formatting';
import {FormSheet} from '../../Common/FormSheet';
import {showToast} from '../../Common/Toast';
import {parseEmailList} from './parseEmailList';

const MAX_EMAIL_COUNT = 50;

const invitationSchema = z.object({
  recipients: z
    .string()
    .transform(parseEmailList)
    .refine(({invalidEntries}) => invalidEntries.length === 0, {
      error: ({input}) => `“${input.invalidEntries[0]}” is not a full email address`,
    })
    .refine(({emails}) => emails.length > 0, 'Enter at least one email address')
    .refine(
      ({emails}) => emails.length <= MAX_EMAIL_COUNT,
      `Invite up to ${MAX_EMAIL_COUNT} people at a time`,
    ),
});

export function EmailInviteSheet({teamId, ...sheetProps}) {
  const invitation = useInviteToTeam(teamId);
  const form = useForm({resolver: zodResolver(invitationSchema), defaultValues: {recipients: ''}});

  async function sendInvitations({recipients: {emails}}) {
    await invitation.mutateAsync(emails);
    showToast(`${formatCount(emails.length, 'invitation')} sent`);
  }

  return (
    <FormSheet
      {...sheetProps}
      title="Invite by email"
      form={form}
      submitLabel="Send invitations"
      onSubmit={sendInvitations}>
      {() => (
        <EmailField
          control={form.control}
          name="recipients"
          label="Email addresses"
          hint="Type or paste them, with a comma or a new line between each."
          autoFocus
          autoComplete="off"
          multiline
          inputStyle={styles.input}
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  input: {height: 104, paddingVertical: spacing.md, textAlignVertical: 'top'},
});
