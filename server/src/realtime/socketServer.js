import { createAdapter } from '@socket.io/postgres-adapter';
import { MAX_PAYLOAD_BYTES } from '@stoopside/domain/limits';
import { Server } from 'socket.io';
import { createErrorResponse } from '../http/errorResponse.js';
import { parseInput } from '../http/validation.js';
import { authorizeToken } from '../modules/auth/access.js';
import { chatSocketEvents } from '../modules/chats/socketEvents.js';
import { listHomeFindRooms } from '../modules/finds/rooms.js';
import { findSocketEvents } from '../modules/finds/socketEvents.js';
import { getAuthTokenRoom, getProfileRoom } from './events.js';

/** Each is `{ name, access, schema, handle(context, viewer, payload, socket) }`. */
export const SOCKET_EVENTS = [...chatSocketEvents, ...findSocketEvents];

// The adapter replaces a dropped LISTEN connection without releasing it, which would drain the pool.
function createAdapterPool(pool) {
  return {
    query: (text, values) => pool.query(text, values),
    async connect() {
      const client = await pool.connect();
      client.once('end', () => client.release(true));
      return client;
    },
  };
}

export function createSocketServer(pool, logger) {
  return new Server({
    serveClient: false,
    maxHttpBufferSize: MAX_PAYLOAD_BYTES,
    adapter: createAdapter(createAdapterPool(pool), {
      // NOTIFY refuses 8,000 bytes, which the adapter's default threshold lets through.
      payloadThreshold: 7900,
      errorHandler: (error) => logger.warn({ err: error }, 'Socket.IO adapter error'),
    }),
  });
}

function getErrorBody({ logger }, socket, error) {
  const { statusCode, body } = createErrorResponse(error, {
    languageTag: socket.data.locale,
    logger,
  });
  // `status` tells the client whether to retry. The vouch refusal has no `code`, and stays exact.
  return body.code ? { ...body, status: statusCode } : body;
}

function handleConnection(context, socket) {
  const { profileId, authTokenId, findRooms } = socket.data;
  socket.join([getProfileRoom(profileId), getAuthTokenRoom(authTokenId), ...findRooms]);

  for (const { name, access, schema, handle } of SOCKET_EVENTS) {
    socket.on(name, async (...eventArguments) => {
      const acknowledge = eventArguments.find((argument) => typeof argument === 'function');
      try {
        // Authorized per event, because a vouch or suspension can happen while connected.
        const viewer = await authorizeToken(context, socket.handshake.auth.token, { access });
        socket.data.locale = viewer.locale;
        const result = await handle(context, viewer, parseInput(schema, eventArguments[0]), socket);
        acknowledge?.(result ?? {});
      } catch (error) {
        const body = getErrorBody(context, socket, error);
        acknowledge?.(body);
      }
    });
  }
}

export function attachSocketServer(app, context) {
  const { io } = context;
  io.use(async (socket, next) => {
    try {
      const viewer = await authorizeToken(context, socket.handshake.auth.token, {
        access: 'pending',
      });
      socket.data = {
        profileId: viewer.id,
        authTokenId: viewer.authTokenId,
        locale: viewer.locale,
        findRooms: listHomeFindRooms(viewer),
      };
      next();
    } catch (error) {
      const body = getErrorBody(context, socket, error);
      next(Object.assign(new Error(body.error), { data: body }));
    }
  });
  io.on('connection', (socket) => handleConnection(context, socket));
  io.attach(app.server);

  // Closing the transports, unlike disconnecting the sockets, makes clients reconnect by themselves.
  app.addHook('preClose', async () => {
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    await io.of('/').adapter.close();
  });
}
