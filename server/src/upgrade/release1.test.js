// Data that release 1.0.0 stored must open whole in every later release. The fixtures are frozen:
// sample rows for each table, and the responses that 1.0.0 gave for them at FIXTURE_TIME.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createTemporaryServer } from '@stoopside/dev/server/createTemporaryServer';
import { createTemporaryDatabase, dropDatabase } from '@stoopside/dev/server/databases';
import { runner } from 'node-pg-migrate';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { connectPool } from '../db/pool.js';

const MIGRATION_COUNT = 14;
const FIXTURE_TIME = '2027-01-06T16:00:00.000Z';
const PUBLIC_URL = 'https://stoopside.example.org';
const AUTH_TOKEN = 'ana-token';
const UNSUBSCRIBE_TOKEN = 'HHYA4QbFhudBTOdMhbefN_ZOL4z0utOT70L3uK3oZME';
const REMOVED_PHOTO_FILE_NAME = '00000000-0000-4000-8000-000000000043.jpg';
const PUSH_JOB_DATA = {
  notificationIds: ['00000000-0000-4000-8000-000000000015'],
  messageId: '00000000-0000-4000-8000-000000000003',
  attemptNumber: 1,
};

const readFixture = (fileName) =>
  readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
const EXPECTED_BODY_BY_PATH = JSON.parse(readFixture('release1Responses.json'));

async function loadRelease1Data(databaseUrl) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    count: MIGRATION_COUNT,
    migrationsTable: 'migrations',
    log: () => {},
  });
  const pool = await connectPool({ databaseUrl });
  try {
    await pool.query(readFixture('release1Rows.sql'));
  } finally {
    await pool.end();
  }
}

/** The server applies the later migrations as it starts. */
async function startUpgradedServer() {
  const templateUrl = await createTemporaryDatabase();
  try {
    await loadRelease1Data(templateUrl);
    return await createTemporaryServer({ templateUrl, publicUrl: PUBLIC_URL });
  } finally {
    await dropDatabase(templateUrl);
  }
}

// The tests share one upgraded database, so none may change what another reads.
let server;

beforeAll(async () => {
  server = await startUpgradedServer();
  server.clock.freezeAt(FIXTURE_TIME);
});
afterAll(() => server?.close());

describe('a database of release 1.0.0, after the later migrations', () => {
  it.each(Object.keys(EXPECTED_BODY_BY_PATH))('returns the same data for GET %s', async (path) => {
    const { body } = await server.createApiClient(AUTH_TOKEN).get(path);

    expect(body).toMatchObject(EXPECTED_BODY_BY_PATH[path]);
  });

  it('lists a stored chat with its last message', async () => {
    const { body } = await server.createApiClient(AUTH_TOKEN).get('/chats');

    expect(body.items).toMatchObject([
      { isUnread: true, requestState: 'accepted', lastMessage: { body: '¿El viernes?' } },
    ]);
  });

  it('finds a stored listing by search', async () => {
    const { body } = await server.createApiClient(AUTH_TOKEN).get('/search?q=lamps');

    expect(body.items).toMatchObject([{ title: 'Desk lamp' }]);
  });

  it('accepts a stored sign-in code', async () => {
    const credentials = { email: 'ben@example.org', code: '123456' };

    const { body } = await server.createApiClient().post('/auth/verify', credentials);

    expect(body.isNew).toBe(false);
  });

  it('accepts a stored unsubscribe token', async () => {
    const { status } = await server.createApiClient().get(`/unsubscribe/${UNSUBSCRIBE_TOKEN}`);

    expect(status).toBe(200);
  });

  it('sends a queued push to a stored device token', async () => {
    await server.context.jobQueue.send('send-pushes', PUSH_JOB_DATA);

    await server.runQueuedJobs();

    expect(server.pushSender.pushes).toMatchObject([
      { token: 'ana-phone', payload: { body: '¿El viernes?' } },
    ]);
  });

  it('quarantines the photo of a listing that was already removed', async () => {
    await server.context.mediaStore.saveFile(REMOVED_PHOTO_FILE_NAME, Buffer.from('photo'));

    await server.runScheduledJob('sync-photo-quarantine');

    const { status } = await server.createApiClient().get(`/media/${REMOVED_PHOTO_FILE_NAME}`);
    expect(status).toBe(404);
  });
});
