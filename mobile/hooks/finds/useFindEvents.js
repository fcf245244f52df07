import { useIsFocused } from '@react-navigation/native';
import { getDistanceM } from '@stoopside/domain/geo';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { useSocket } from '../../context/SocketContext';
import { api } from '../../services/api/api';
import { useSocketEvent } from '../sync/useSocketEvent';

/** Refetches finds when one is pinned or changes inside `area`: `{ lat, lng, radiusM }` or undefined. */
export function useFindEvents(area) {
  const dispatch = useDispatch();
  const socket = useSocket();
  const isFocused = useIsFocused();
  const { lat, lng, radiusM } = area ?? {};

  // The server keeps one area per connection, so only the focused screen sends its own.
  useEffect(() => {
    if (!isFocused || !radiusM) {
      return undefined;
    }
    const watchArea = () => socket.emit('find:watch', { lat, lng, radiusM });
    if (socket.connected) {
      watchArea();
    }
    socket.on('connect', watchArea);
    return () => {
      socket.off('connect', watchArea);
    };
  }, [socket, isFocused, lat, lng, radiusM]);

  function handleEvent(find) {
    if (area && getDistanceM(area, find) <= radiusM) {
      dispatch(api.util.invalidateTags(['Find']));
    }
  }
  useSocketEvent('find:new', handleEvent);
  useSocketEvent('find:update', handleEvent);
}
