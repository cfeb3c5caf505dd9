import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {z} from 'zod';

import {sendMagicLink, useSetPassword} from '../../services/api/account';
import {applyServerError} from '../Common/applyServerError';
import {FormSheet} from '../Common/FormSheet';
import {getNextFieldProps} from '../Common/getNextFieldProps';
import {PasswordField} from '../Common/PasswordField';
import {newPasswordSchema} from '../Common/schemas';
import {TextLink} from '../Common/TextLink';
import {showToast} from '../Common/Toast';

const setPasswordSchema = z.object({newPassword: newPasswordSchema});
const changePasswordSchema = setPasswordSchema.extend({
  currentPassword: z.string().min(1, 'Enter your current password'),
});

export function PasswordSheet({user, isVisible, onClose}) {
  const {isCurrentPasswordRequired} = user;
  const passwordChange = useSetPassword();
  const form = useForm({
    resolver: zodResolver(isCurrentPasswordRequired ? changePasswordSchema : setPasswordSchema),
    defaultValues: {currentPassword: '', newPassword: ''},
  });
  const linkRequest = useMutation({
    mutationFn: () => sendMagicLink(user.email),
    onSuccess: () => {
      onClose();
      showToast('Link sent. Open it on this phone.');
    },
    onError: error => applyServerError(form, error),
  });

  async function savePassword(passwords) {
    await passwordChange.mutateAsync(passwords);
    showToast('Password saved');
  }

  return (
    <FormSheet
      isVisible={isVisible}
      title={isCurrentPasswordRequired ? 'Change password' : 'Set a password'}
      form={form}
      submitLabel="Save password"
      onSubmit={savePassword}
      onClose={onClose}>
      {submitForm => (
        <>
          {isCurrentPasswordRequired && (
            <PasswordField
              control={form.control}
              name="currentPassword"
              label="Current password"
              {...getNextFieldProps(form, 'newPassword')}
            />
          )}
          <PasswordField
            isNew
            control={form.control}
            name="newPassword"
            label="New password"
            hint="Your other devices will be signed out."
            onSubmitEditing={submitForm}
          />
          {isCurrentPasswordRequired && (
            <TextLink
              label="Forgot it? Email me a link"
              isLoading={linkRequest.isPending}
              onPress={() => linkRequest.mutate()}
            />
          )}
        </>
      )}
    </FormSheet>
  );
}
