import { isSameDay } from 'date-fns/isSameDay';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import NextPageSpinner from '../../components/common/NextPageSpinner';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { COLORS, SPACING } from '../../theme';
import { formatMessageDay } from '../../utils/messages';
import MessageBubble from './MessageBubble';

// A reply scrolls into view unless the rep has scrolled up to read older messages.
const KEEP_SCROLL_POSITION = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

export default function MessageList({ conversation, query }) {
  const listRef = useRef(null);
  const messages = query.data;
  const newestOutgoingId = messages.find(
    message => message.direction === 'out',
  )?.id;

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0 });
  }, [newestOutgoingId]);

  function renderMessage({ item: message, index }) {
    const previousMessage = messages[index + 1];
    const startsDay =
      !previousMessage || !isSameDay(previousMessage.at, message.at);
    return (
      <View>
        {startsDay && (
          <AppText
            role="heading"
            variant="caption"
            color={COLORS.textSecondary}
            align="center"
            style={styles.day}
          >
            {formatMessageDay(message.at)}
          </AppText>
        )}
        <MessageBubble message={message} canRetry={!conversation.sendRefusal} />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={messages}
      renderItem={renderMessage}
      initialNumToRender={15}
      onEndReached={() => loadNextPage(query)}
      ListFooterComponent={
        query.isFetchingNextPage ? <NextPageSpinner /> : null
      }
      maintainVisibleContentPosition={KEEP_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
  day: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
