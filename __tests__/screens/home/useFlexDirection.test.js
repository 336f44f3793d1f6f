import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useFlexDirection } from '../../../src/screens/home/useFlexDirection';

test.each([
  [320, 1, 'row'],
  [390, 1.15, 'row'],
  [390, 2, 'column'],
])('width=%d and fontScale=%d give "%s"', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  const { result } = renderHook(useFlexDirection);

  expect(result.current).toBe(expected);
});
