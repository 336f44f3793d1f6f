import MailCheck from 'lucide-react-native/icons/mail-check';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import IconTile from '../../components/common/IconTile';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import TextButton from '../../components/common/TextButton';
import { useApiForm } from '../../hooks/useApiForm';
import { useRequestCode, useSignInWithCode } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';
import { COLORS, SPACING } from '../../theme';
import CodeField from './CodeField';

export default function CodeEntryScreen({ route }) {
  const { email } = route.params;
  const showToast = useToast();
  const requestCode = useRequestCode();
  const signIn = useSignInWithCode();
  const form = useApiForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => signIn.mutateAsync({ email, code }),
  });

  function handleCodeResent() {
    form.reset();
    showToast('We sent you a new code');
  }

  return (
    <Screen
      title="Enter your code"
      offlineMessage="You're offline. Reconnect to sign in."
      footer={
        <Button
          label="Sign in"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <ScrollContent>
        <Card style={styles.card}>
          <IconTile icon={MailCheck} size={52} />
          <View style={styles.heading}>
            <AppText role="heading" variant="title">
              Check your e-mail
            </AppText>
            <AppText color={COLORS.textSecondary}>
              We sent a 6-digit code to{' '}
              <AppText variant="bodyStrong">{email}</AppText>. It works for 10
              minutes.
            </AppText>
          </View>
          <CodeField form={form} />
        </Card>
        <TextButton
          label="Didn't get it? Send a new code"
          isDisabled={requestCode.isPending}
          onPress={() =>
            requestCode.mutate({ email }, { onSuccess: handleCodeResent })
          }
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl },
  heading: { gap: SPACING.xs },
});
