import Avatar from '../../components/common/Avatar';
import CountBadge from '../../components/common/CountBadge';
import FeedRow from '../../components/common/FeedRow';
import { COLORS } from '../../theme';
import { formatMessageStatus } from '../../utils/messages';

function formatPreview(item) {
  const body = item.body.replace(/\s+/g, ' ');
  if (item.status === 'failed') {
    return `${formatMessageStatus(item)}: ${body}`;
  }
  return item.direction === 'out' ? `You: ${body}` : body;
}

/** @param {{item: import('../../api/schema').InboxItemOutput}} props */
export default function InboxRow({ item, onPress }) {
  return (
    <FeedRow
      leading={<Avatar name={item.leadName} size={42} />}
      title={item.leadName}
      preview={formatPreview(item)}
      previewColor={item.status === 'failed' ? COLORS.danger : undefined}
      date={item.at}
      unreadLabel={item.unreadCount > 0 && `${item.unreadCount} unread`}
      unreadMark={<CountBadge count={item.unreadCount} />}
      onPress={onPress}
    />
  );
}
