import { tmpdir } from 'node:os';
import { createDevServer } from '../server/createDevServer.js';
import { createTemporaryDatabase } from '../server/databases.js';

/** Resolves to the URL of a database with our schema and the job queue's, for test files to copy. */
export async function createTemplateDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const server = await createDevServer({ databaseUrl, port: 0, mediaDirectory: tmpdir() });
  await server.app.ready();
  await server.close();
  return databaseUrl;
}
