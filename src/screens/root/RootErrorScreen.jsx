import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StatusBar, StyleSheet } from 'react-native';
import StateMessage from '../../components/common/StateMessage';
import { COLORS, SPACING } from '../../theme';

export default function RootErrorScreen({ resetErrorBoundary }) {
  return (
    <ScrollView contentContainerStyle={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <StateMessage
        icon={TriangleAlert}
        tint="red"
        title="Something went wrong"
        message="Everything you saved is safe, including requests that are waiting to send."
        actionLabel="Restart Saakh"
        onAction={resetErrorBoundary}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flexGrow: 1,
    padding: SPACING.screen,
    backgroundColor: COLORS.background,
  },
});
