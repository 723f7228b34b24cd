import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { PushMessages, PushName } from '@equestrian/core/api/notifications';
import { Server } from 'socket.io';

export interface Pusher {
  send<Name extends PushName>(userIds: readonly string[], name: Name, message: PushMessages[Name]): void;
  disconnect(sessionIds: readonly string[]): void;
}

export interface PushServer extends Pusher {
  /** `roomsOf` gives the user and session ids that a token may listen as, or null to turn it away. */
  attach(server: HttpServer, roomsOf: (token: string) => Promise<string[] | null>): void;
  close(): void;
}

export function socketPush(isServed: (request: IncomingMessage) => boolean): PushServer {
  const io = new Server({
    path: '/api/socket',
    serveClient: false,
    maxHttpBufferSize: 10_000,
    allowRequest: (request, decide) => decide(null, isServed(request)),
  });
  // To socket.io an empty list of rooms means everyone.
  const toRooms = (ids: readonly string[]): ReturnType<typeof io.to> | null =>
    ids.length > 0 ? io.to([...ids]) : null;
  return {
    send: (userIds, name, message) => void toRooms(userIds)?.emit<string>(name, message),
    disconnect: (sessionIds) => toRooms(sessionIds)?.disconnectSockets(true),
    attach(server, roomsOf) {
      io.attach(server).use((socket, next) => {
        roomsOf(String(socket.handshake.auth.token)).then(
          (rooms) => {
            if (!rooms) return next(new Error('signed-out'));
            void socket.join(rooms);
            next();
          },
          () => next(new Error('unavailable')),
        );
      });
    },
    close: () => void io.engine?.close(),
  };
}
