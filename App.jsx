import { ErrorBoundary } from 'react-error-boundary';
import AppProviders from './src/context/AppProviders';
import RootNavigator from './src/routes/RootNavigator';
import RootErrorScreen from './src/screens/root/RootErrorScreen';

export default function App({ adapters, apiUrl }) {
  return (
    <ErrorBoundary FallbackComponent={RootErrorScreen}>
      <AppProviders adapters={adapters} apiUrl={apiUrl}>
        <RootNavigator />
      </AppProviders>
    </ErrorBoundary>
  );
}
