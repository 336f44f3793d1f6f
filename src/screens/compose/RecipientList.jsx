import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Divider from '../../components/common/Divider';
import LoadingState from '../../components/common/LoadingState';
import { useCooldownEnds } from '../../hooks/useRequests';
import { SPACING } from '../../theme';
import { filterContacts } from '../../utils/contactSearch';
import PickerMessage from './PickerMessage';
import RecipientRow from './RecipientRow';
import SelectAllButton from './SelectAllButton';

// Two and a half rows, so that the list visibly scrolls.
const MIN_LIST_HEIGHT = 160;
// A keystroke can replace every mounted row, so few are mounted outside the viewport.
const DRAW_DISTANCE = 80;
// FlashList lays out every item of `data`, so it receives the matches one page at a time.
const PAGE_SIZE = 200;
const NO_SCROLL_ANCHORING = { disabled: true };

const getPhone = contact => contact.phone;

function NoResults() {
  return (
    <PickerMessage
      icon={SearchX}
      tint="gray"
      title="No results"
      message="Try another name or number, or tap Add."
    />
  );
}

/** The `contacts` that match `searchText`. They are undefined while they load. */
export default function RecipientList({
  contacts,
  draft,
  searchText,
  notice,
  emptyMessage,
}) {
  const listRef = useRef(null);
  const cooldownEnds = useCooldownEnds(draft.type).data;
  const matches = useMemo(
    () =>
      contacts && searchText ? filterContacts(contacts, searchText) : contacts,
    [contacts, searchText],
  );
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const rows = useMemo(() => matches?.slice(0, rowLimit), [matches, rowLimit]);
  const framedNotice = notice ? (
    <View style={styles.notice}>{notice}</View>
  ) : null;

  const renderRow = useCallback(
    ({ item }) => (
      <RecipientRow
        contact={item}
        cooldownEndsAt={cooldownEnds?.get(item.phone)}
        isSelected={draft.recipients.some(({ phone }) => phone === item.phone)}
        onAdd={draft.addRecipients}
        onRemove={draft.removeRecipient}
      />
    ),
    [cooldownEnds, draft],
  );

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  if (contacts?.length === 0) {
    return (
      <>
        {framedNotice}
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
            data={rows}
            onEndReached={() =>
              rows.length === rowLimit && setRowLimit(rowLimit + PAGE_SIZE)
            }
            keyExtractor={getPhone}
            renderItem={renderRow}
            drawDistance={DRAW_DISTANCE}
            ItemSeparatorComponent={Divider}
            ListHeaderComponent={
              searchText ? (
                <SelectAllButton
                  contacts={matches}
                  onSelect={draft.addRecipients}
                />
              ) : (
                framedNotice
              )
            }
            ListEmptyComponent={NoResults}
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
