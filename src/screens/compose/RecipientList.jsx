import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Divider from '../../components/common/Divider';
import LoadingState from '../../components/common/LoadingState';
import { useCooldownEnds } from '../../hooks/useRequests';
import { SPACING } from '../../theme';
import { filterContacts } from '../../utils/contactSearch';
import PickerMessage from './PickerMessage';
import RecipientRow from './RecipientRow';

// Two and a half rows, so that the list visibly scrolls.
const MIN_LIST_HEIGHT = 160;
const NO_SCROLL_ANCHORING = { disabled: true };

const getPhone = contact => contact.phone;

/** The `contacts` that match `searchText`. They are undefined while they load. */
export default function RecipientList({
  contacts,
  type,
  recipients,
  searchText,
  notice,
  emptyMessage,
  onToggle,
}) {
  const listRef = useRef(null);
  const cooldownEnds = useCooldownEnds(type).data;
  const matches = useMemo(
    () => contacts && filterContacts(contacts, searchText),
    [contacts, searchText],
  );
  const selectedPhones = new Set(recipients.map(getPhone));
  const header = notice ? <View style={styles.notice}>{notice}</View> : null;

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  if (contacts?.length === 0) {
    return (
      <>
        {header}
        {emptyMessage}
      </>
    );
  }
  return (
    <View style={styles.frame}>
      {/* Out of the flow, the list takes the frame's height rather than that of all its rows. */}
      <View style={StyleSheet.absoluteFill}>
        {matches ? (
          <FlashList
            ref={listRef}
            data={matches}
            keyExtractor={getPhone}
            renderItem={({ item }) => (
              <RecipientRow
                contact={item}
                cooldownEndsAt={cooldownEnds?.get(item.phone)}
                isSelected={selectedPhones.has(item.phone)}
                onToggle={onToggle}
              />
            )}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={searchText ? null : header}
            ListEmptyComponent={
              <PickerMessage
                icon={SearchX}
                tint="gray"
                title="No results"
                message="Try another name or number, or tap Add."
              />
            }
            maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
            nestedScrollEnabled
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        ) : (
          <LoadingState />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: MIN_LIST_HEIGHT },
  notice: { paddingHorizontal: SPACING.card, paddingTop: SPACING.sm },
});
