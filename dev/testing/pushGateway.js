import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A loopback stand-in for gorush that accepts every push and passes it to `onPush`. */
export async function startPushGateway(port = 0) {
  const server = createServer(async (request, response) => {
    // The sender can be killed in the middle of its request.
    const { notifications } = await json(request).catch(() => ({ notifications: [] }));
    notifications.forEach((notification) => gateway.onPush?.(notification));
    response.setHeader('content-type', 'application/json');
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs: [] }));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const gateway = {
    url: `http://127.0.0.1:${server.address().port}`,
    onPush: null,
    close: () => server.close().closeAllConnections(),
  };
  return gateway;
}
