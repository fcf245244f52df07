import { createFind } from '@stoopside/dev/testing/factories/finds';
import { createActiveProfile, offsetFromHome } from '@stoopside/dev/testing/factories/profiles';
import { connectSocket, waitForEvent } from '@stoopside/dev/testing/sockets';
import { setUpTestServer } from '@stoopside/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

const NORTH_POINT = offsetFromHome({ northM: 50_000 });
const SOUTH_POINT = offsetFromHome({ northM: -50_000 });
const server = setUpTestServer();

async function connectWatcher(...centers) {
  const socket = await connectSocket(server, await createActiveProfile(server));
  for (const center of centers) {
    await socket.emitWithAck('find:watch', { ...center, radiusM: 1000 });
  }
  return socket;
}

describe('find events', () => {
  it("emits find:new for the member's browse area without a find:watch", async () => {
    const event = waitForEvent(await connectWatcher(), 'find:new');

    const find = await createFind(server);

    expect((await event).id).toBe(find.id);
  });

  it('emits find:new only for the area watched last', async () => {
    const firstEvent = waitForEvent(await connectWatcher(NORTH_POINT, SOUTH_POINT), 'find:new');

    await createFind(server, NORTH_POINT);
    const southFind = await createFind(server, SOUTH_POINT);

    expect((await firstEvent).id).toBe(southFind.id);
  });

  it("omits the poster's distance from the event", async () => {
    const event = waitForEvent(await connectWatcher(NORTH_POINT), 'find:new');

    await createFind(server, NORTH_POINT);

    expect(await event).not.toHaveProperty('distanceM');
  });

  it('emits find:update when a find is marked gone', async () => {
    const { id, poster } = await createFind(server, NORTH_POINT);
    const event = waitForEvent(await connectWatcher(NORTH_POINT), 'find:update');

    await poster.api.post(`/finds/${id}/gone`);

    expect(await event).toMatchObject({ id, goneAt: server.clock.now().toISOString() });
  });
});
