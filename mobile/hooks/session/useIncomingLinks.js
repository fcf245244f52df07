import { addEventListener, getInitialURL } from 'expo-linking';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { openPath } from '../../store/linkSlice';
import { getPathFromUrl } from '../../utils/links';

/** Records the link that launched the app, and each link that arrives while it runs. */
export function useIncomingLinks(isAppReady) {
  const dispatch = useDispatch();

  useEffect(() => {
    if (!isAppReady) {
      return undefined;
    }
    function handleUrl(url) {
      const path = url && getPathFromUrl(url);
      if (path) {
        dispatch(openPath(path));
      }
    }
    getInitialURL().then(handleUrl);
    const subscription = addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [dispatch, isAppReady]);
}
