import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { SERVER_PROBE_INTERVAL_MS } from '../../config/timeouts';
import { useSocket } from '../../context/SocketContext';
import { ALL_TAGS, api } from '../../services/api/api';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppForeground } from '../useAppForeground';
import { useSocketEvent } from './useSocketEvent';

// Socket.IO's default pingTimeout, after which the server may have closed the connection.
const MAX_INACTIVE_MS = 20_000;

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
    const timer = setInterval(() => {
      if (!socket.active) {
        socket.connect();
      }
    }, SERVER_PROBE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      socket.disconnect();
    };
  }, [socket, isOffline]);

  // Timers pause in the background, so the client would be slow to notice a closed connection.
  useAppForeground(({ inactiveMs }) => {
    if (!isOffline && inactiveMs > MAX_INACTIVE_MS) {
      socket.disconnect().connect();
    }
  });

  useSocketEvent('connect', () => {
    // Events emitted while the socket was down are lost. The first attempt coincides with the first
    // fetch, so it refetches only the profile, which no screen reloads after a missed vouch.
    dispatch(api.util.invalidateTags(hasAttemptedBefore.current ? ALL_TAGS : ['Me']));
    hasAttemptedBefore.current = true;
  });

  // GET /me distinguishes a revoked token, a suspension and an unreachable server.
  const refetchMe = () => dispatch(api.util.invalidateTags(['Me']));
  useSocketEvent('profile:update', refetchMe);
  useSocketEvent('connect_error', () => {
    hasAttemptedBefore.current = true;
    refetchMe();
  });
  useSocketEvent('disconnect', (reason) => {
    if (reason !== 'io client disconnect') {
      refetchMe();
    }
  });
}
