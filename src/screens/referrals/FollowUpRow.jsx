import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Button from '../../components/common/Button';
import IconTile from '../../components/common/IconTile';
import ListRow from '../../components/common/ListRow';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useClearFollowUp } from '../../hooks/useFollowUps';
import { formatDateTime, formatTime } from '../../utils/dates';
import { describeFollowUp, isFollowUpDue } from '../../utils/followUps';
import FollowUpSheet from './FollowUpSheet';

function buildRowText(followUpAt) {
  if (!followUpAt) {
    return { title: 'Set a follow-up', subtitle: "We'll remind you" };
  }
  return {
    title: describeFollowUp(followUpAt),
    subtitle: isFollowUpDue(followUpAt)
      ? `Due ${formatDateTime(followUpAt)}`
      : `Reminder at ${formatTime(followUpAt)}`,
  };
}

export default function FollowUpRow({ referral }) {
  const { followUpAt } = referral;
  const sheet = useDisclosure();
  const clearFollowUp = useClearFollowUp(referral.id);
  const isDue = followUpAt !== null && isFollowUpDue(followUpAt);

  return (
    <>
      <ListRow
        {...buildRowText(followUpAt)}
        leading={<IconTile icon={AlarmClock} tint="violet" />}
        hasChevron={!isDue}
        onPress={sheet.open}
        action={
          isDue && (
            <Button
              isCompact
              label="Done"
              accessibilityLabel="Follow-up done"
              variant="outline"
              isLoading={clearFollowUp.isPending}
              onPress={clearFollowUp.mutate}
            />
          )
        }
      />
      <FollowUpSheet
        referral={referral}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}
