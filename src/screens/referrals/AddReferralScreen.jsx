import AtSign from 'lucide-react-native/icons/at-sign';
import Gift from 'lucide-react-native/icons/gift';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user';
import Button from '../../components/common/Button';
import FormField from '../../components/common/FormField';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import QueryView from '../../components/common/QueryView';
import RowGroup from '../../components/common/RowGroup';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import SectionTitle from '../../components/common/SectionTitle';
import UnsavedChangesGuard from '../../components/common/UnsavedChangesGuard';
import { INPUT_TYPES } from '../../components/forms/inputTypes';
import { useApiForm } from '../../hooks/useApiForm';
import { useContacts } from '../../hooks/useContacts';
import { usePayoutSettings } from '../../hooks/usePayoutSettings';
import { useAddReferral } from '../../hooks/useReferrals';
import { describeOffer, getRewards } from '../../utils/offers';
import ReferrerPicker from './ReferrerPicker';

const MAX_NOTE_LENGTH = 500;
const EMPTY_REFERRAL = {
  referrerContactId: '',
  leadName: '',
  leadPhone: '',
  note: '',
  referrerUpi: '',
};

// Autofill is off, because it would offer the rep's own details.
function LeadFields({ form }) {
  return (
    <>
      <FormField
        form={form}
        name="leadName"
        label="Lead's name"
        icon={User}
        nextField="leadPhone"
        autoComplete="off"
        {...INPUT_TYPES.name}
      />
      <FormField
        form={form}
        name="leadPhone"
        label="Lead's mobile number"
        icon={Phone}
        nextField="note"
        autoComplete="off"
        {...INPUT_TYPES.phone}
      />
      <FormField
        multiline
        form={form}
        name="note"
        label="What they need (optional)"
        characterLimit={MAX_NOTE_LENGTH}
      />
    </>
  );
}

function RewardSection({ form, offer }) {
  const { referralReward, saleReward } = getRewards(offer);
  if (referralReward + saleReward === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title="Reward" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Gift} tint="green" />}
          title={describeOffer(offer)}
          subtitle="Your current offer applies"
        />
      </RowGroup>
      <FormField
        form={form}
        name="referrerUpi"
        label="Referrer's UPI ID (optional)"
        hint="You can also add it when you pay."
        icon={AtSign}
        autoComplete="off"
        {...INPUT_TYPES.email}
      />
    </>
  );
}

export default function AddReferralScreen({ navigation }) {
  const contactsQuery = useContacts();
  const offer = usePayoutSettings().data;
  const addReferral = useAddReferral();
  const form = useApiForm({
    defaultValues: EMPTY_REFERRAL,
    async onSubmit(values) {
      const referral = await addReferral.mutateAsync(values);
      navigation.replace('ReferralDetail', { referralId: referral.id });
    },
  });

  return (
    <Screen
      title="Add referral"
      footer={
        contactsQuery.data && (
          <Button
            label="Save referral"
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        )
      }
    >
      <QueryView query={contactsQuery}>
        {contacts => (
          <ScrollContent>
            <SectionTitle title="Referred by" />
            <ReferrerPicker form={form} contacts={contacts} />
            <SectionTitle title="The lead" />
            <LeadFields form={form} />
            {offer && <RewardSection form={form} offer={offer} />}
          </ScrollContent>
        )}
      </QueryView>
      <UnsavedChangesGuard hasUnsavedChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}
