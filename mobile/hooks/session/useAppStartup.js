import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { restoreSession } from '../../store/sessionThunks';
import { FONTS } from '../../styles/fonts';

/** Loads the fonts, the persisted state and the token behind the splash screen. Returns true when done. */
export function useAppStartup() {
  const dispatch = useDispatch();
  const { isRehydrated, isTokenRead } = useSelector((state) => state.auth);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = isTokenRead && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // Rehydration replaces the whole state, so nothing may be dispatched before it.
    if (isRehydrated) {
      dispatch(restoreSession());
    }
  }, [dispatch, isRehydrated]);

  useEffect(() => {
    if (isReady) {
      hideAsync();
    }
  }, [isReady]);

  return isReady;
}
