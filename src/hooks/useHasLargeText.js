import { useWindowDimensions } from 'react-native';

// The narrowest window in which a row's text fits beside a badge, at the default font size.
const MIN_ROW_WINDOW_WIDTH = 270;

/** True if the system font size is too large for text and a control to share a row. */
export function useHasLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WINDOW_WIDTH;
}
