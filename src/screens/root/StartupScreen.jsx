import { StatusBar, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import QueryView from '../../components/common/QueryView';
import { COLORS } from '../../theme';

/** Shown until the profile `query` has data, which selects the first screen. */
export default function StartupScreen({ query }) {
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar barStyle="dark-content" />
      <QueryView query={query} skeleton="panel" />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
