import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { createStore } from '../store';
import { AdaptersContext } from './AdaptersContext';
import SessionProvider from './SessionProvider';

export default function AppProviders({ adapters, apiUrl, children }) {
  const [store] = useState(() => createStore(adapters));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AdaptersContext value={adapters}>
            <StoreProvider store={store}>
              <SessionProvider apiUrl={apiUrl}>{children}</SessionProvider>
            </StoreProvider>
          </AdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
