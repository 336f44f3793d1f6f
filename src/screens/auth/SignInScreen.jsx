import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/common/AppText';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import FocusedStatusBar from '../../components/common/FocusedStatusBar';
import FormField from '../../components/common/FormField';
import ScrollContent from '../../components/common/ScrollContent';
import TextButton from '../../components/common/TextButton';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import { useApiForm } from '../../hooks/useApiForm';
import { useRequestCode } from '../../hooks/useSession';
import { COLORS, RADII, SPACING } from '../../theme';
import BrandPanel from './BrandPanel';
import PasskeySignInButton from './PasskeySignInButton';

export default function SignInScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const requestCode = useRequestCode();
  const form = useApiForm({
    defaultValues: { email: '' },
    async onSubmit({ email }) {
      await requestCode.mutateAsync({ email });
      navigation.navigate('CodeEntry', { email: email.trim() });
    },
  });

  return (
    <ScrollContent contentStyle={{ paddingBottom: insets.bottom }}>
      <FocusedStatusBar barStyle="light-content" />
      <BrandPanel />
      <Card style={styles.card}>
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            Sign in or get started
          </AppText>
          <AppText variant="detail" color={COLORS.textSecondary}>
            We'll e-mail you a 6-digit code.
          </AppText>
        </View>
        <FormField
          form={form}
          name="email"
          label="E-mail address"
          icon={Mail}
          autoComplete="email"
          returnKeyType="send"
          {...INPUT_TYPES.email}
        />
        <Button
          label="Send me a code"
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
        <PasskeySignInButton onError={() => form.setFocus('email')} />
      </Card>
      <View style={styles.privacyRow}>
        <AppText variant="detail" color={COLORS.textSecondary}>
          How we use your data:
        </AppText>
        <TextButton
          label="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.xl, borderRadius: RADII.sheet },
  heading: { gap: SPACING.xs },
  privacyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xs,
    marginTop: 'auto',
  },
});
