import Phone from 'lucide-react-native/icons/phone';
import IconButton from '../../components/common/IconButton';
import QueryView from '../../components/common/QueryView';
import Screen from '../../components/common/Screen';
import { useDialer } from '../../hooks/useDialer';
import {
  useConversation,
  useMarkConversationRead,
  useMessages,
} from '../../hooks/useMessages';
import Composer from './Composer';
import ConversationTitle from './ConversationTitle';
import EmptyThread from './EmptyThread';
import KeyboardSpacer from './KeyboardSpacer';
import MessageList from './MessageList';
import SendRefusal from './SendRefusal';

export default function ConversationScreen({ route }) {
  const { referralId } = route.params;
  const conversationQuery = useConversation(referralId);
  const messagesQuery = useMessages(referralId);
  const openDialer = useDialer();
  const conversation = conversationQuery.data;
  useMarkConversationRead(conversation, messagesQuery.data);

  const callLead = () => openDialer(conversation.leadPhone);
  // The messages are shown only together with their conversation.
  const threadQuery = {
    ...(conversation ? messagesQuery : conversationQuery),
    refetch: () =>
      Promise.all([conversationQuery.refetch(), messagesQuery.refetch()]),
  };

  function renderFooter() {
    return conversation.sendRefusal ? (
      <SendRefusal conversation={conversation} onCall={callLead} />
    ) : (
      <Composer conversation={conversation} />
    );
  }

  return (
    <Screen
      // A pressed notification can replace referralId while this screen stays mounted.
      key={referralId}
      title={
        conversation ? (
          <ConversationTitle conversation={conversation} />
        ) : (
          'Messages'
        )
      }
      headerAction={
        conversation && (
          <IconButton
            icon={Phone}
            label={`Call ${conversation.leadName}`}
            onPress={callLead}
          />
        )
      }
      offlineMessage="You're offline. Reconnect to send texts."
      footer={conversation && renderFooter()}
    >
      <QueryView query={threadQuery} skeleton="bubbles">
        {messages =>
          messages.length > 0 ? (
            <MessageList conversation={conversation} query={messagesQuery} />
          ) : (
            <EmptyThread conversation={conversation} />
          )
        }
      </QueryView>
      <KeyboardSpacer />
    </Screen>
  );
}
