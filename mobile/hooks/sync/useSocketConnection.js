import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SERVER_PROBE_INTERVAL_MS } from '../../config/timeouts';
import { useSocket } from '../../context/SocketContext';
import { ALL_TAGS, api } from '../../services/api/api';
import { selectIsOffline } from '../../store/connectionSlice';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket connected with the member's token while the app is online. */
export function useSocketConnection() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const isOffline = useSelector(selectIsOffline);
  const hasAttemptedBefore = useRef(false);

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    socket.connect();
    // Socket.IO retries a lost transport by itself, but not a handshake that the server refused.
    const timer = setInterval(() => socket.active || socket.connect(), SERVER_PROBE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      socket.disconnect();
    };
  }, [socket, isOffline]);

  useSocketEvent('connect', () => {
    // Events emitted while the socket was down are lost. The first attempt coincides with the first fetch.
    if (hasAttemptedBefore.current) {
      dispatch(api.util.invalidateTags(ALL_TAGS));
    }
    hasAttemptedBefore.current = true;
  });

  // GET /me tells a revoked token, a suspension and an unreachable server apart.
  const refetchMe = () => dispatch(api.util.invalidateTags(['Me']));
  useSocketEvent('profile:update', refetchMe);
  useSocketEvent('connect_error', () => {
    hasAttemptedBefore.current = true;
    refetchMe();
  });
  useSocketEvent('disconnect', (reason) => reason !== 'io client disconnect' && refetchMe());
}
