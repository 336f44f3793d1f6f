import Screen from '../../components/common/Screen';

export default function ConversationScreen() {
  return <Screen title="Conversation" />;
}
