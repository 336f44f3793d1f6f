import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Notice from '../../components/common/Notice';
import TextButton from '../../components/common/TextButton';
import { COLORS } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatPhone } from '../../utils/phone';

const MESSAGE_BUILDERS = {
  duplicate: ({ originalReferral: { referrerName, createdAt } }) =>
    `${referrerName} already referred this lead on ${formatDate(createdAt)}.`,
  self_referred: ({ referrerName }) =>
    `${referrerName} gave their own number as the lead's.`,
  forwarded: ({ sourceRequest: { recipientName, recipientPhone } }) =>
    `Your link went to ${recipientName || formatPhone(recipientPhone)}, but the referrer gave a different number. It may have been forwarded.`,
};

export default function ReferralWarnings({ referral }) {
  const navigation = useNavigation();
  const openOriginalReferral = () =>
    navigation.push('ReferralDetail', {
      referralId: referral.originalReferral.id,
    });

  return referral.warnings.map(warning => (
    <Notice
      key={warning}
      icon={TriangleAlert}
      tint="amber"
      message={MESSAGE_BUILDERS[warning](referral)}
      action={
        warning === 'duplicate' && (
          <TextButton
            label="View"
            accessibilityLabel="View the first referral"
            color={COLORS.warning}
            onPress={openOriginalReferral}
          />
        )
      }
    />
  ));
}
