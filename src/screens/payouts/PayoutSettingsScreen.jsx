import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import OfferFields from '../../components/forms/OfferFields';
import { useOfferForm } from '../../hooks/useOfferForm';
import {
  usePayoutSettings,
  useUpdatePayoutSettings,
} from '../../hooks/usePayoutSettings';

export default function PayoutSettingsScreen({ navigation }) {
  const settingsQuery = usePayoutSettings();
  const updateSettings = useUpdatePayoutSettings();
  const form = useOfferForm({
    offer: settingsQuery.data,
    async onSubmit(offer) {
      await updateSettings.mutateAsync(offer);
      navigation.goBack();
    },
  });

  return (
    <Screen
      title="Payout settings"
      footer={
        settingsQuery.data && (
          <Button
            label="Save offer"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      <QueryView query={settingsQuery}>
        {() => (
          <ScrollContent>
            <SectionTitle title="When do you pay a referrer?" />
            <OfferFields form={form} />
            <Notice message="This applies to future requests only. To ask without a reward, leave the amount at 0." />
          </ScrollContent>
        )}
      </QueryView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
