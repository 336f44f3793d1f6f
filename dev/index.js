/**
 * Entry point of the browser preview: the real app and server, with fake device adapters.
 * `?email=ADDRESS` signs in as that rep. Playwright sets `window.adapterOptions`, and reads
 * the fakes' records from `window.adapters`.
 */
import axios from 'axios';
import { AppRegistry, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { name as appName } from '../app.json';
import { createPreviewAdapters } from './fakes';

// BottomSheetTextInput calls this on blur, and react-native-web has only its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;
// Hides inactive tabs, as on a phone.
enableScreens();

async function startPreview() {
  const rootTag = document.getElementById('root');
  const apiUrl = window.apiUrl ?? 'http://localhost:8000';
  const adapters = createPreviewAdapters(window.adapterOptions);
  window.adapters = adapters;

  const email = new URLSearchParams(window.location.search).get('email');
  if (email) {
    const response = await axios.post(`${apiUrl}/dev/sessions`, { email });
    await adapters.keychain.saveSession(response.data);
  }

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag,
    initialProps: { adapters, apiUrl },
  });
}

startPreview();
