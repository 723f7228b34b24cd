import type { PushMessages, PushName } from '@equestrian/core/api/notifications';
import { io, type Socket } from 'socket.io-client';
import { SERVER_URL } from '../platform/serverAddress';
import { onReconnect } from './connection';

export type PushMessage = { [Name in PushName]: { name: Name; data: PushMessages[Name] } }[PushName];

export interface PushGateway {
  /** Starts delivery for a session's token. The returned function stops it. */
  register(token: string): () => void;
  onMessage(handler: (message: PushMessage) => void): () => void;
  /** Delivery has begun or resumed. Messages sent in between are gone, so this is the time to catch up. */
  onConnect(handler: () => void): () => void;
}

function add<Handler>(handlers: Set<Handler>, handler: Handler): () => void {
  handlers.add(handler);
  return () => handlers.delete(handler);
}

const messageHandlers = new Set<(message: PushMessage) => void>();
const connectHandlers = new Set<() => void>();

/** Delivers over socket.io while the app is open. */
export const push: PushGateway = {
  register(token) {
    const socket: Socket = io(SERVER_URL, {
      path: '/api/socket',
      auth: { token },
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
    });
    socket.on('connect', () => connectHandlers.forEach((handler) => handler()));
    socket.onAny((name, data) => messageHandlers.forEach((handler) => handler({ name, data })));
    // socket.io gives up for good after a refusal, even one caused by a passing fault.
    const stopRetrying = onReconnect(() => !socket.active && socket.connect());
    return () => {
      stopRetrying();
      socket.disconnect();
    };
  },
  onMessage: (handler) => add(messageHandlers, handler),
  onConnect: (handler) => add(connectHandlers, handler),
};
