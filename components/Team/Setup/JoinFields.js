import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';

import {ROLES} from '../../../constants/roles';
import {useServices} from '../../../services/ServicesContext';
import {Button} from '../../Common/Button';
import {CodeInput} from '../../Common/CodeInput';
import {Field} from '../../Common/Field';
import {SegmentedControl} from '../../Common/SegmentedControl';
import {showErrorToast} from '../../Common/Toast';
import {INVITE_CODE_LENGTH, parseInviteCode} from '../inviteCode';

const ROLE_OPTIONS = [
  {value: ROLES.player, label: 'Player'},
  {value: ROLES.parent, label: 'Parent or family'},
];

const joinSchema = z.object({
  inviteCode: z.string().length(INVITE_CODE_LENGTH, `Enter all ${INVITE_CODE_LENGTH} characters`),
  role: z.enum([ROLES.player, ROLES.parent], 'Choose how you are joining'),
});

export function useJoinForm(inviteCode = '') {
  return useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: {inviteCode: parseInviteCode(inviteCode), role: null},
  });
}

export function JoinFields({control}) {
  const {clipboard} = useServices();
  const inviteCode = useController({control, name: 'inviteCode'});
  const role = useController({control, name: 'role'});
  const codeError = inviteCode.fieldState.error;

  async function pasteCode() {
    const pastedCode = parseInviteCode(await clipboard.getText());
    if (pastedCode.length === INVITE_CODE_LENGTH) {
      inviteCode.field.onChange(pastedCode);
    } else {
      showErrorToast('Copy the code from your coach first');
    }
  }

  return (
    <>
      <CodeInput
        label="Invite code"
        length={INVITE_CODE_LENGTH}
        value={inviteCode.field.value}
        onChangeText={text => inviteCode.field.onChange(parseInviteCode(text))}
        error={codeError?.message}
        hint={
          codeError?.type === 'unknown_invite_code' &&
          'Check it with your coach. They may have made a new one.'
        }
      />
      <Button
        label="Paste code"
        icon="clipboard-outline"
        variant="neutral"
        isCompact
        onPress={pasteCode}
      />
      <Field label="Joining as" error={role.fieldState.error?.message}>
        <SegmentedControl
          label="Joining as"
          options={ROLE_OPTIONS}
          value={role.field.value}
          onChange={role.field.onChange}
        />
      </Field>
    </>
  );
}
