import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Grows as the keyboard lifts the screen's footer, so that the newest message stays in view. */
export default function KeyboardSpacer() {
  // The library reports the keyboard's height as a negative translation.
  const { height, progress } = useReanimatedKeyboardAnimation();
  const bottomInset = useSafeAreaInsets().bottom;
  const style = useAnimatedStyle(() => ({
    height: -height.value - progress.value * bottomInset,
  }));
  return <Animated.View style={style} />;
}
