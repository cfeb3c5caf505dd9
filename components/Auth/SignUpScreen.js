import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {z} from 'zod';

import {colors, spacing} from '../../constants/theme';
import {signUp} from '../../services/api/account';
import {createSubmitHandler} from '../Common/createSubmitHandler';
import {EmailField} from '../Common/EmailField';
import {FormScreen} from '../Common/FormScreen';
import {FormTextField} from '../Common/FormTextField';
import {getNextFieldProps} from '../Common/getNextFieldProps';
import {PasswordField} from '../Common/PasswordField';
import {createTextSchema, emailSchema, newPasswordSchema} from '../Common/schemas';
import {Text} from '../Common/Text';

const signUpSchema = z.object({
  displayName: createTextSchema('Enter your name'),
  email: emailSchema,
  password: newPasswordSchema,
});

export function SignUpScreen({route}) {
  const form = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: {displayName: '', email: route.params?.email ?? '', password: ''},
  });
  return (
    <FormScreen form={form} submitLabel="Create account" onSubmit={signUp}>
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          Create your account
        </Text>
        <Text color={colors.textSecondary}>
          One account for every team you coach, play on or cheer for.
        </Text>
      </View>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextFieldProps(form, 'email')}
      />
      <EmailField
        control={form.control}
        textContentType="username"
        {...getNextFieldProps(form, 'password')}
      />
      <PasswordField
        isNew
        control={form.control}
        onSubmitEditing={createSubmitHandler(form, signUp)}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  introduction: {gap: spacing.sm, marginTop: -spacing.md},
});
