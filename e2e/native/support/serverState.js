import { listTitles } from '@stoopside/dev/testing/listTitles';
import { waitFor } from '@testing-library/react-native';

export async function countRows(server, tableName) {
  return (await server.context.pool.query(`SELECT FROM ${tableName}`)).rowCount;
}

export function waitForRowCount(server, tableName, expectedCount) {
  return waitFor(async () => expect(await countRows(server, tableName)).toBe(expectedCount));
}

/** Waits until the body of `GET path`, as `member`, has `expectedFields`. */
export function waitForResponse(member, path, expectedFields) {
  return waitFor(async () =>
    expect((await member.api.get(path)).body).toMatchObject(expectedFields),
  );
}

/** Waits until the first page of the list at `path`, as `member` sees it, has `expectedTitles`. */
export function waitForTitles(member, path, expectedTitles) {
  return waitFor(async () => expect(await listTitles(member, path)).toEqual(expectedTitles));
}

/** Resolves to the server's end of the app's socket, once it has connected. */
export function waitForServerSocket(server) {
  const { sockets } = server.context.io.of('/');
  return waitFor(() => {
    expect(sockets.size).toBe(1);
    return [...sockets.values()][0];
  });
}

/** Delays every socket connection until the returned function is called. */
export function blockSocketHandshakes(server) {
  let releaseSockets;
  const release = new Promise((resolve) => {
    releaseSockets = resolve;
  });
  server.context.io.use((socket, next) => release.then(next));
  return () => releaseSockets();
}
