import type { ScreenProps } from '@/navigation/routes';

import MailCheck from 'lucide-react-native/icons/mail-check';
import Send from 'lucide-react-native/icons/send';

import { Button, Text } from '@/components/atoms';
import { EmptyState, FormField, Notice } from '@/components/molecules';
import { OfflinePill } from '@/components/organisms';
import { Screen } from '@/components/templates';
import { usePasswordResetForm } from '@/hooks/auth/usePasswordResetForm';

import { EMAIL_FIELD_PROPS } from '../SignIn/emailFieldProps';

const TITLE = 'Forgot password';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { control, isSubmitting, requestedEmail, submitError, submitForm } = usePasswordResetForm(
    route.params.email,
  );

  if (requestedEmail !== null) {
    return (
      <Screen
        footer={<Button label="Back to sign-in" onPress={() => navigation.goBack()} />}
        title={TITLE}
      >
        <EmptyState
          icon={MailCheck}
          message={`If ${requestedEmail} has an account, a link to choose a new password is on its way.`}
          title="Check your email"
          tone="success"
        />
      </Screen>
    );
  }

  return (
    <Screen
      footer={
        <Button icon={Send} isLoading={isSubmitting} label="Send reset link" onPress={submitForm} />
      }
      status={<OfflinePill />}
      title={TITLE}
    >
      <Text color="textSecondary">
        Enter the email that you sign in with, and we’ll send you a link to choose a new password.
        The records on this phone stay as they are.
      </Text>
      <FormField
        {...EMAIL_FIELD_PROPS}
        control={control}
        name="email"
        onSubmitEditing={isSubmitting ? undefined : () => void submitForm()}
        returnKeyType="send"
      />
      {submitError ? (
        <Notice message={submitError} title="The link was not sent" tone="error" />
      ) : null}
    </Screen>
  );
}
