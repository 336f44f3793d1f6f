import Link from 'lucide-react-native/icons/link';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import RowGroup from '../../components/common/RowGroup';
import TextButton from '../../components/common/TextButton';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useRevokeReferrerPage } from '../../hooks/useReferrals';
import { COLORS } from '../../theme';

export default function ReferrerPageCard({ referral }) {
  const sheet = useDisclosure();
  const revokePage = useRevokeReferrerPage(referral.id);

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Link} />}
          title="Referrer's page"
          subtitle="They can follow progress and refer more people"
          action={
            <TextButton
              label="Turn off"
              accessibilityLabel="Turn off the referrer's page"
              color={COLORS.danger}
              onPress={sheet.open}
            />
          }
        />
      </RowGroup>
      <ConfirmSheet
        isOpen={sheet.isOpen}
        title="Turn off this page?"
        message={`${referral.referrerName} will no longer see progress or refer people from it. Their referrals and payouts stay. You can't turn it back on.`}
        confirmLabel="Turn off page"
        isLoading={revokePage.isPending}
        onConfirm={revokePage.mutate}
        onClose={sheet.close}
      />
    </>
  );
}
