import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBackPress` instead of leaving the screen. */
export function useBackPress(onBackPress, isEnabled = true) {
  useEffect(() => {
    if (isEnabled) {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          onBackPress();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isEnabled, onBackPress]);
}
