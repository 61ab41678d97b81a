import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to something that is open on the screen in view. */
export function useAndroidBack(isOpen: boolean, close: () => void) {
  const listening = useIsFocused() && isOpen && Platform.OS === 'android';
  const onBack = useEffectEvent(close);
  useEffect(() => {
    if (listening) {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => listener.remove();
    }
  }, [listening]);
}
