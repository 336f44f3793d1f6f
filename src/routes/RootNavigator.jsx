import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import ToastHost from '../components/common/ToastHost';
import { selectRepId } from '../store/sessionSlice';
import { COLORS } from '../theme';
import { LINKING } from './linking';
import SignedInNavigator from './SignedInNavigator';
import SignedOutNavigator from './SignedOutNavigator';

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

export default function RootNavigator(containerProps) {
  const repId = useSelector(selectRepId);

  return (
    <NavigationContainer linking={LINKING} theme={THEME} {...containerProps}>
      <BottomSheetModalProvider>
        {repId ? <SignedInNavigator /> : <SignedOutNavigator />}
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
