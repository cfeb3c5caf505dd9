import {zodResolver} from '@hookform/resolvers/zod';
import {useMutation} from '@tanstack/react-query';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {spacing} from '../../constants/theme';
import {logIn, sendMagicLink} from '../../services/api/account';
import {useAuthenticationStore} from '../../stores/authentication';
import {applyServerError} from '../Common/applyServerError';
import {Button} from '../Common/Button';
import {createSubmitHandler} from '../Common/createSubmitHandler';
import {EmailField} from '../Common/EmailField';
import {FormError} from '../Common/FormError';
import {getNextFieldProps} from '../Common/getNextFieldProps';
import {Notice} from '../Common/Notice';
import {PasswordField} from '../Common/PasswordField';
import {emailSchema} from '../Common/schemas';
import {Screen} from '../Common/Screen';
import {Text} from '../Common/Text';
import {TextLink} from '../Common/TextLink';
import {Wordmark} from '../Common/Wordmark';
import {SignInIllustration} from './SignInIllustration';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInScreen({navigation}) {
  const hasSessionExpired = useAuthenticationStore(state => state.hasExpired);
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: {email: '', password: ''},
  });
  const submitForm = createSubmitHandler(form, logIn);
  const linkRequest = useMutation({
    mutationFn: sendMagicLink,
    onSuccess: (result, email) => navigation.navigate('LinkSent', {email}),
    onError: error => applyServerError(form, error),
  });

  async function requestLink() {
    form.clearErrors();
    if (await form.trigger('email', {shouldFocus: true})) {
      linkRequest.mutate(emailSchema.parse(form.getValues('email')));
    }
  }

  return (
    <Screen isScrollable contentStyle={styles.content}>
      <Wordmark />
      <SignInIllustration style={styles.illustration} />
      {hasSessionExpired ? (
        <Notice
          icon="lock-outline"
          title="You’ve been signed out"
          message="Any unsent video is safe on this phone, and uploads when you sign in again."
        />
      ) : (
        <Text role="heading" variant="display">
          Every rally,{'\n'}ready to replay.
        </Text>
      )}
      <EmailField
        control={form.control}
        textContentType="username"
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField control={form.control} onSubmitEditing={submitForm} />
      <FormError control={form.control} />
      <Button
        label="Sign in"
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
        style={styles.submitButton}
      />
      <View style={styles.links}>
        <TextLink
          label="Email me a sign-in link"
          isLoading={linkRequest.isPending}
          onPress={requestLink}
        />
        <TextLink
          label="Create account"
          onPress={() => navigation.navigate('SignUp', {email: form.getValues('email')})}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.md, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm},
  illustration: {marginHorizontal: -spacing.xl},
  submitButton: {marginTop: spacing.xs},
  links: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between'},
});
