import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '../../hooks/useConnectivity';
import { COLORS, SPACING } from '../../theme';
import LoadingState from './LoadingState';
import Notice from './Notice';
import ScrollContent from './ScrollContent';
import StateMessage from './StateMessage';
import TextButton from './TextButton';

const OFFLINE_STATE = {
  icon: WifiOff,
  tint: 'gray',
  title: 'No connection',
  message: "This will load as soon as you're back online.",
};

function buildErrorState(query) {
  return {
    icon: CloudAlert,
    tint: 'red',
    title: "This didn't load",
    message: query.error.message,
    actionLabel: 'Try again',
    onAction: query.refetch,
  };
}

/**
 * Renders the loading, error, offline and empty states of `query`, and otherwise
 * `children(data)`. Cached data stays on screen when a refetch fails.
 *
 * @param {object} props
 * @param {'rows' | 'cards' | 'panel' | 'bubbles'} [props.skeleton]
 * @param {object} [props.emptyState] StateMessage props, for when the data is an empty list.
 */
export default function QueryView({ query, skeleton, emptyState, children }) {
  const isOnline = useIsOnline();
  const hasFailed = isOnline && query.isError && !query.isFetching;

  function renderState(state) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <StateMessage {...state} />
      </ScrollContent>
    );
  }

  if (query.data === undefined) {
    if (!isOnline) {
      return renderState(OFFLINE_STATE);
    }
    return hasFailed ? (
      renderState(buildErrorState(query))
    ) : (
      <LoadingState shape={skeleton} />
    );
  }
  return (
    <>
      {hasFailed && (
        <Notice
          icon={CloudAlert}
          tint="amber"
          message="We couldn't refresh this."
          action={
            <TextButton
              label="Try again"
              color={COLORS.warning}
              onPress={query.refetch}
            />
          }
          style={styles.notice}
        />
      )}
      {emptyState && query.data.length === 0
        ? renderState(emptyState)
        : children(query.data)}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.screen, marginTop: SPACING.md },
});
