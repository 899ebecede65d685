import type { ScreenProps } from '@/navigation/routes';

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/assets/theme';
import { Button, Card, Column, IconButton, Logo, Text } from '@/components/atoms';
import { FormField } from '@/components/molecules';
import { ScreenFrame } from '@/components/templates';
import { useSignInForm } from '@/hooks/auth/useSignInForm';

import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { RefusalNotice, SubmitNotice, WaitingRecordsNotice } from './SignInNotices';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { form, isSubmitting, submitError, submitForm } = useSignInForm();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <ScreenFrame>
      <Column justify="center" style={styles.content}>
        <Column align="center" gap={spacing.small} style={styles.brand}>
          <Logo size={88} />
          <Text role="heading" variant="headline">
            RangeSeal
          </Text>
          <Text align="center" color="textSecondary">
            Qualification records, sealed at the range
          </Text>
        </Column>
        <RefusalNotice />
        <WaitingRecordsNotice />
        <Card>
          <FormField
            {...EMAIL_FIELD_PROPS}
            control={form.control}
            name="email"
            onSubmitEditing={() => form.setFocus('password')}
            returnKeyType="next"
            submitBehavior="submit"
          />
          <FormField
            autoCapitalize="none"
            autoComplete="current-password"
            autoCorrect={false}
            control={form.control}
            label="Password"
            name="password"
            onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
            returnKeyType="go"
            secureTextEntry={!isPasswordVisible}
            trailing={
              <IconButton
                color="textSecondary"
                icon={isPasswordVisible ? EyeOff : Eye}
                label={isPasswordVisible ? 'Hide password' : 'Show password'}
                onPress={() => setIsPasswordVisible(!isPasswordVisible)}
              />
            }
          />
          <SubmitNotice submitError={submitError} />
          <Column gap={spacing.tight}>
            <Button isLoading={isSubmitting} label="Sign in" onPress={submitForm} />
            <Button
              label="Forgot password?"
              onPress={() =>
                navigation.navigate('ForgotPassword', { email: form.getValues('email') })
              }
              variant="link"
            />
          </Column>
        </Card>
        <Text align="center" color="textSecondary" variant="caption">
          No account? Ask your company’s admin.
        </Text>
      </Column>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  brand: { paddingVertical: spacing.card },
});
