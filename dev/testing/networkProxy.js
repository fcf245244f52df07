import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy in front of a loopback port, which can fail as a phone's network does. */
export async function startNetworkProxy(targetPort) {
  const clientSockets = new Set();
  let isConnected = true;
  let lossPattern = null;

  function disconnect() {
    isConnected = false;
    clientSockets.forEach((socket) => socket.destroy());
  }

  function forwardConnection(clientSocket) {
    const serverSocket = connect(targetPort, '127.0.0.1');
    const closeBoth = () => {
      clientSockets.delete(clientSocket);
      clientSocket.destroySoon();
      serverSocket.destroySoon();
    };
    clientSockets.add(clientSocket);
    clientSocket.on('error', closeBoth).on('close', closeBoth).pipe(serverSocket);
    serverSocket.on('error', closeBoth).on('close', closeBoth);
    serverSocket.on('data', (chunk) => {
      if (lossPattern?.test(chunk.toString())) {
        lossPattern = null;
        disconnect();
      } else {
        clientSocket.write(chunk);
      }
    });
  }

  const proxy = createServer({ noDelay: true }, (socket) =>
    isConnected ? forwardConnection(socket) : socket.resetAndDestroy(),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    disconnect,
    reconnect() {
      isConnected = true;
    },
    /** Disconnects in place of delivering the next response that matches `pattern`. */
    loseResponse(pattern) {
      lossPattern = pattern;
    },
    async close() {
      disconnect();
      await once(proxy.close(), 'close');
    },
  };
}
