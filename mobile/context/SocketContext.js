import { createContext, use } from 'react';

export const SocketContext = createContext(null);

export const useSocket = () => use(SocketContext);
