import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../hooks/usePagedQuery';
import { SPACING } from '../../theme';
import GroupedCell from './GroupedCell';
import NextPageSpinner from './NextPageSpinner';
import PullToRefresh from './PullToRefresh';
import QueryView from './QueryView';

const getItemId = item => item.id;
// FlashList's default would keep a newly arrived first row scrolled out of view.
const SHOW_NEW_ROWS = { disabled: true };

/**
 * A virtualized list of `query.data`, with every state of QueryView, pull-to-refresh, and the
 * next page on scroll. `layout` "rows" joins the items into one card; "cards" spaces them.
 */
export default function QueryList({
  query,
  renderItem,
  layout = 'rows',
  header,
  emptyState,
  onRefresh = query.refetch,
  ...listProps
}) {
  function renderCell({ item, index }) {
    if (layout === 'cards') {
      return <View style={styles.cardCell}>{renderItem(item)}</View>;
    }
    return (
      <GroupedCell
        isFirst={index === 0}
        isLast={index === query.data.length - 1}
      >
        {renderItem(item)}
      </GroupedCell>
    );
  }

  return (
    <QueryView query={query} skeleton={layout} emptyState={emptyState}>
      {items => (
        <FlashList
          data={items}
          keyExtractor={getItemId}
          renderItem={renderCell}
          onEndReached={() => loadNextPage(query)}
          refreshControl={<PullToRefresh onRefresh={onRefresh} />}
          ListHeaderComponent={
            header ? <View style={styles.header}>{header}</View> : null
          }
          ListFooterComponent={
            query.isFetchingNextPage ? <NextPageSpinner /> : null
          }
          maintainVisibleContentPosition={SHOW_NEW_ROWS}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          {...listProps}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xxxl,
  },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  cardCell: { paddingBottom: SPACING.md },
});
