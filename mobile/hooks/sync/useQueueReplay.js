import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { QUEUE_RETRY_INTERVAL_MS } from '../../config/timeouts';
import { useToast } from '../../context/ToastContext';
import { selectIsOffline } from '../../store/connectionSlice';
import { replayQueue, reportRefusal } from '../../store/offlineQueueThunks';
import { useAppForeground } from '../useAppForeground';
import { useActionListener } from './useActionListener';
import { useSocketEvent } from './useSocketEvent';

/** Replays the offline queue on reconnect, on foreground and at an interval, and shows each refusal. */
export function useQueueReplay() {
  const dispatch = useDispatch();
  const showToast = useToast();
  const isOffline = useSelector(selectIsOffline);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    dispatch(replayQueue());
    const timer = setInterval(() => dispatch(replayQueue()), QUEUE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOffline]);
  useSocketEvent('connect', () => dispatch(replayQueue()));
  useAppForeground(() => dispatch(replayQueue()));

  useActionListener(reportRefusal.match, ({ payload: error }) => showToast(error.message, 'error'));
}
