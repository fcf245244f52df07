import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropTemplateAndCopies } from '../server/databases.js';
import { createTemplateDatabase } from './createTemplateDatabase.js';

/** A worker's server ends with its process, so the teardown here removes its database and files. */
export default async function setUpServerStorage(project) {
  const templateUrl = await createTemplateDatabase();
  const parentDirectory = await mkdtemp(join(tmpdir(), 'stoopside-tests-'));
  project.provide('serverStorage', { templateUrl, parentDirectory });

  return async () => {
    await dropTemplateAndCopies(templateUrl);
    await rm(parentDirectory, { recursive: true });
  };
}
