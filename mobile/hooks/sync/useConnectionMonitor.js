import { addEventListener, configure } from '@react-native-community/netinfo';
import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SERVER_PROBE_INTERVAL_MS } from '../../config/timeouts';
import { ALL_TAGS, api } from '../../services/api/api';
import { useGetHealthQuery } from '../../services/api/system';
import { selectIsOffline, setHasNetwork } from '../../store/connectionSlice';
import { useAppForeground } from '../useAppForeground';

// By default NetInfo polls a Google host. We probe our own server instead.
configure({ reachabilityShouldRun: () => false });

/** Tracks whether the app is offline, and refetches after a reconnection or a return to the foreground. */
export function useConnectionMonitor() {
  const dispatch = useDispatch();
  const hasNetwork = useSelector((state) => state.connection.hasNetwork);
  const isOffline = useSelector(selectIsOffline);
  const wasOffline = useRef(false);

  useEffect(
    () => addEventListener(({ isConnected }) => dispatch(setHasNetwork(isConnected !== false))),
    [dispatch],
  );
  useGetHealthQuery(undefined, {
    skip: !isOffline || !hasNetwork,
    pollingInterval: SERVER_PROBE_INTERVAL_MS,
  });

  useEffect(() => {
    if (wasOffline.current && !isOffline) {
      dispatch(api.util.invalidateTags(ALL_TAGS));
    }
    wasOffline.current = isOffline;
  }, [dispatch, isOffline]);

  useAppForeground(() => {
    // On iOS, NetInfo can miss a network that returned while the app was in the background.
    if (isOffline) {
      dispatch(api.util.prefetch('getHealth', undefined, { force: true }));
    } else {
      dispatch(api.util.invalidateTags(ALL_TAGS));
    }
  });
}
