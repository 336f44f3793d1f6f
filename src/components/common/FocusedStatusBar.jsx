import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Sets the status bar's style only while its screen is in front; other screens stay mounted. */
export default function FocusedStatusBar({ barStyle = 'dark-content' }) {
  return useIsFocused() ? <StatusBar barStyle={barStyle} /> : null;
}
