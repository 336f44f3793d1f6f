import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

export const Stack = createNativeStackNavigator();

export function useStackOptions() {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
  };
}
