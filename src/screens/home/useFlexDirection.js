import { useWindowDimensions } from 'react-native';

// The narrowest window in which Home's rows fit, at the default font size.
const MIN_ROW_WINDOW_WIDTH = 320;

/** Returns "column" when large text would not fit a row of Home's controls, and else "row". */
export function useFlexDirection() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WINDOW_WIDTH ? 'column' : 'row';
}
