import MessageCircle from 'lucide-react-native/icons/message-circle';
import QueryList from '../../components/common/QueryList';
import Screen from '../../components/common/Screen';
import { useConversations } from '../../hooks/useMessages';
import InboxRow from './InboxRow';

const getReferralId = item => item.referralId;

export default function InboxScreen({ navigation }) {
  const conversationsQuery = useConversations();
  const emptyState = {
    icon: MessageCircle,
    title: 'No messages yet',
    message: 'Text a lead from their referral. Their replies arrive here.',
    actionLabel: 'See your referrals',
    onAction: () => navigation.navigate('Referrals'),
  };

  return (
    <Screen
      title="Inbox"
      isRoot
      offlineMessage="You're offline. New replies will show when you're back."
    >
      <QueryList
        query={conversationsQuery}
        emptyState={emptyState}
        keyExtractor={getReferralId}
        renderItem={item => (
          <InboxRow
            item={item}
            onPress={() =>
              navigation.navigate('Conversation', {
                referralId: item.referralId,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
