import { useEffect, useEffectEvent } from 'react';
import { useSocket } from '../../context/SocketContext';

export function useSocketEvent(eventName, onEvent) {
  const socket = useSocket();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}
